import type { Response } from 'express'
import { ApiError } from '../http/api-error.js'
import { ResponseClosedError } from '../http/error-handlers.js'

/** Shorter than the app's request timeout of 30 s, so that the app receives the error. */
export const MODEL_TIMEOUT_MS = 25_000

/** The time for the charge after the model timeout. A proxy can hide that the client has gone. */
const CHARGE_GRACE_PERIOD_MS = 3_000

/** Both signals also abort when the client disconnects. */
export interface GenerationSignals {
  /** Ends the model calls. The cards that are finished by then are delivered. */
  modelSignal: AbortSignal
  /** Prevents the charge, because the response would not reach the client. */
  chargeSignal: AbortSignal
}

/**
 * Aborts after `timeoutMs` or when the client disconnects. `AbortSignal.any` does not suit: on
 * Node 20, garbage collection of an `AbortSignal.timeout` passed to it cancels the timeout.
 */
function createResponseSignal(response: Response, timeoutMs: number): AbortSignal {
  const controller = new AbortController()
  const timer = setTimeout(() => {
    controller.abort(new ApiError('model_timeout', `The generation exceeded ${timeoutMs} ms`))
  }, timeoutMs)

  response.once('close', () => {
    clearTimeout(timer)
    controller.abort(new ResponseClosedError())
  })
  return controller.signal
}

export function createGenerationSignals(
  response: Response,
  modelTimeoutMs: number,
): GenerationSignals {
  return {
    modelSignal: createResponseSignal(response, modelTimeoutMs),
    chargeSignal: createResponseSignal(response, modelTimeoutMs + CHARGE_GRACE_PERIOD_MS),
  }
}
