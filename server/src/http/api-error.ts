import { z } from 'zod'

export const errorCodeSchema = z
  .enum([
    'invalid_request',
    'invalid_code',
    'code_expired',
    'too_many_attempts',
    'unauthorized',
    'quota_exhausted',
    'not_found',
    'request_id_conflict',
    'payload_too_large',
    'rate_limited',
    'reply_limit_reached',
    'internal_error',
    'invalid_model_output',
    'model_unavailable',
    'mail_unavailable',
    'database_unavailable',
    'model_timeout',
  ])
  .meta({ id: 'ErrorCode' })

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: errorCodeSchema,
      message: z.string().meta({ description: 'For developers. Clients branch on `code`.' }),
      isAccountDeleted: z.boolean().optional().meta({
        description: 'Only with `unauthorized`: `DELETE /account` succeeded with this token.',
      }),
    }),
  })
  .meta({ id: 'ErrorResponse' })

export type ErrorCode = z.infer<typeof errorCodeSchema>
export type ErrorResponse = z.infer<typeof errorResponseSchema>

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  code_expired: 400,
  too_many_attempts: 400,
  unauthorized: 401,
  quota_exhausted: 402,
  not_found: 404,
  request_id_conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  reply_limit_reached: 429,
  internal_error: 500,
  invalid_model_output: 502,
  model_unavailable: 503,
  mail_unavailable: 503,
  database_unavailable: 503,
  model_timeout: 504,
}

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSec?: number
  isAccountDeleted?: boolean
}

/** `message` is sent to the client and logged, so it must not contain user input. */
export class ApiError extends Error {
  readonly code: ErrorCode
  readonly retryAfterSec: number | undefined
  readonly isAccountDeleted: boolean | undefined

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options)
    this.code = code
    this.retryAfterSec = options.retryAfterSec
    this.isAccountDeleted = options.isAccountDeleted
  }
}
