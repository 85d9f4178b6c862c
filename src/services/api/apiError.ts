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

/** A proxy's own 5xx response is an `internal_error`, and a database can fail after a commit. */
const UNKNOWN_OUTCOME_CODES: readonly ApiErrorCode[] = [
  'database_unavailable',
  'internal_error',
  'invalid_response',
  'network_error',
  'request_timeout',
]

/** Whether the server may have completed the request although it failed here. */
export function hasUnknownOutcome(error: unknown): boolean {
  return error instanceof ApiError && UNKNOWN_OUTCOME_CODES.includes(error.code)
}
