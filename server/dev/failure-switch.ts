import { Router, type RequestHandler } from 'express'
import { ApiError, type ErrorCode } from '../src/http/api-error.js'

const HEADER_NAME = 'X-Failure-Mode'
const RETRY_AFTER_SEC = 120

/** Long enough to see the app's pending state, without waiting for the real model timeout. */
const SIMULATED_TIMEOUT_MS = 2_000

interface FailureOptions {
  delayMs?: number
  retryAfterSec?: number
}

function createFailingHandler(
  code: ErrorCode,
  { delayMs = 0, retryAfterSec }: FailureOptions = {},
): RequestHandler {
  const error = new ApiError(code, `Simulated by the ${HEADER_NAME} header`, { retryAfterSec })
  return (_request, _response, next) => {
    setTimeout(() => next(error), delayMs)
  }
}

/**
 * Fails a `POST /generate` that has the `X-Failure-Mode` header. `malformedJsonRouter` serves the
 * API with a `CardWriter` that returns malformed JSON, so that mode exercises the real validation.
 */
export function createFailureSwitch(malformedJsonRouter: Router): Router {
  const handlersByMode = new Map<string, RequestHandler>([
    ['malformed_json', malformedJsonRouter],
    ['server_error', createFailingHandler('internal_error')],
    ['timeout', createFailingHandler('model_timeout', { delayMs: SIMULATED_TIMEOUT_MS })],
    ['unauthorized', createFailingHandler('unauthorized')],
    ['quota_exhausted', createFailingHandler('quota_exhausted')],
    ['rate_limited', createFailingHandler('rate_limited', { retryAfterSec: RETRY_AFTER_SEC })],
  ])

  return Router().post('/generate', (request, response, next) => {
    const mode = request.get(HEADER_NAME)
    if (!mode) {
      return next()
    }
    const handler = handlersByMode.get(mode)
    if (!handler) {
      const modeList = [...handlersByMode.keys()].join(', ')
      throw new ApiError('invalid_request', `${HEADER_NAME}: Must be one of ${modeList}`)
    }
    return handler(request, response, next)
  })
}
