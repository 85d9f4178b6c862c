import type { Response } from 'express'
import { ApiError } from '../http/api-error.js'
import { ResponseClosedError } from '../http/error-handlers.js'

/** Shorter than the app's request timeout of 30 s, so that the app receives the error. */
export const MODEL_TIMEOUT_MS = 25_000

/**
 * Aborts after `timeoutMs` or when the client disconnects. `AbortSignal.any` does not suit: on
 * Node 20, garbage collection of an `AbortSignal.timeout` passed to it cancels the timeout.
 */
export function createGenerationSignal(response: Response, timeoutMs: number): AbortSignal {
  const controller = new AbortController()
  const timer = setTimeout(() => {
    controller.abort(new ApiError('model_timeout', `The model did not reply in ${timeoutMs} ms`))
  }, timeoutMs)

  response.once('close', () => {
    clearTimeout(timer)
    controller.abort(new ResponseClosedError())
  })
  return controller.signal
}
