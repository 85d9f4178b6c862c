import { randomUUID } from 'node:crypto'
import type { IRoute, RequestHandler } from 'express'
import type { Logger } from 'pino'

export const REQUEST_ID_HEADER = 'X-Request-Id'

/** Logs one entry per request. It names the matched route, because the URL is client input. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID()
    const startTime = performance.now()
    response.setHeader(REQUEST_ID_HEADER, requestId)

    response.on('close', () => {
      const isCompleted = response.writableFinished
      const entry = {
        requestId,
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
