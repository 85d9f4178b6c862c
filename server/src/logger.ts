import { pino, type DestinationStream, type Logger } from 'pino'
import { ApiError } from './http/api-error.js'

const LOGGED_ERROR_FIELDS = new Set([
  'code',
  // ProviderError
  'status',
  'providerType',
  'param',
  // nodemailer
  'command',
  'responseCode',
  'originalCode',
])

/**
 * Logs an allow-list of fields. Errors from the model, SMTP and database clients quote their input
 * in `message` and other fields, so only an `ApiError` keeps its message.
 */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error }
  }
  return {
    type: error.constructor.name,
    ...Object.fromEntries(Object.entries(error).filter(([name]) => LOGGED_ERROR_FIELDS.has(name))),
    message: error instanceof ApiError ? error.message : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4})at .*/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  }
}

export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError } }, destination)
}
