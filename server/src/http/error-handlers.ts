import type { ErrorRequestHandler, Response } from 'express'
import type { Logger } from 'pino'
import { ApiError, STATUS_BY_ERROR_CODE, type ErrorResponse } from './api-error.js'
import { getCorrelationId } from './request-logger.js'

/** Stops a handler whose client has disconnected. It is neither sent nor logged as a failure. */
export class ResponseClosedError extends Error {}

export function handleUnknownRoute(): never {
  throw new ApiError('not_found', 'No route matches the request method and path')
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response: Response<ErrorResponse>, _next) => {
    if (error instanceof ResponseClosedError) {
      return
    }

    const apiError =
      error instanceof ApiError
        ? error
        : new ApiError('internal_error', 'Internal server error', { cause: error })
    const { code, message, retryAfterSec, isAccountDeleted } = apiError
    const status = STATUS_BY_ERROR_CODE[code]

    if (status >= 500) {
      logger.error({ correlationId: getCorrelationId(response), err: apiError }, 'request failed')
    }
    if (retryAfterSec !== undefined) {
      response.set('Retry-After', String(retryAfterSec))
    }
    if (code === 'unauthorized') {
      response.set('WWW-Authenticate', 'Bearer')
    }
    response.status(status).json({ error: { code, message, isAccountDeleted } })
  }
}
