import type { NextFunction, Request, Response } from 'express'
import { ApiError, STATUS_BY_ERROR_CODE, type ErrorResponse } from './api-error.js'

export function handleUnknownRoute(): never {
  throw new ApiError('not_found', 'No route matches the request method and path')
}

export function handleError(
  error: unknown,
  _request: Request,
  response: Response<ErrorResponse>,
  _next: NextFunction,
): void {
  const apiError =
    error instanceof ApiError
      ? error
      : new ApiError('internal_error', 'Internal server error', { cause: error })
  const { code, message, retryAfterSec } = apiError
  const status = STATUS_BY_ERROR_CODE[code]

  if (status >= 500) {
    // pino-http adds `err` to the log entry of this request.
    response.err = apiError
  }
  if (retryAfterSec !== undefined) {
    response.set('Retry-After', String(retryAfterSec))
  }
  if (code === 'unauthorized') {
    response.set('WWW-Authenticate', 'Bearer')
  }
  response.status(status).json({ error: { code, message } })
}
