import type { ApiSchemas } from './apiTypes'

/** The server's error codes, and those of a request that got no usable response. */
export type ApiErrorCode =
  ApiSchemas['ErrorCode'] | 'invalid_response' | 'network_error' | 'request_timeout'

interface ApiErrorOptions extends ErrorOptions {
  retryAt?: Date
}

/** The rejection of every failed API request. */
export class ApiError extends Error {
  override readonly name = 'ApiError'
  readonly code: ApiErrorCode
  /** The end of a rate limit, from the Retry-After header. */
  readonly retryAt: Date | undefined

  constructor(code: ApiErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options)
    this.code = code
    this.retryAt = options.retryAt
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code
}
