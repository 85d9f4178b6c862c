import { pino, type DestinationStream, type Logger } from 'pino'
import { ApiError } from './http/api-error.js'

/**
 * Logs an allow-list of fields. Errors from the model, SMTP and database clients quote their input
 * in `message` and other fields, so only an `ApiError` keeps its message.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error }
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    status: 'status' in error ? error.status : undefined,
    message: error instanceof ApiError ? error.message : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4})at .*/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  }
}

export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError } }, destination)
}
