import { randomUUID } from 'node:crypto'
import type { IRoute, RequestHandler, Response } from 'express'
import type { Logger } from 'pino'

export const CORRELATION_ID_HEADER = 'X-Request-Id'

/** Links a response to its log entries. It is unrelated to `requestId`, the idempotency key. */
export function getCorrelationId(response: Response): string | undefined {
  return response.get(CORRELATION_ID_HEADER)
}

/** Logs one entry per request. It names the matched route, because the URL is client input. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const correlationId = randomUUID()
    const startTime = performance.now()
    response.setHeader(CORRELATION_ID_HEADER, correlationId)

    response.on('close', () => {
      const isCompleted = response.writableFinished
      const entry = {
        correlationId,
        method: request.method,
        route: (request.route as IRoute | undefined)?.path,
        status: isCompleted ? response.statusCode : undefined,
        durationMs: Math.round(performance.now() - startTime),
      }
      logger.info(entry, isCompleted ? 'request completed' : 'request aborted')
    })
    next()
  }
}
