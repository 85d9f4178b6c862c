import { randomUUID } from 'node:crypto'
import type { IRoute, Request, RequestHandler, Response } from 'express'
import type { Logger } from 'pino'
import { pinoHttp } from 'pino-http'

function assignRequestId(_request: Request, response: Response): string {
  const requestId = randomUUID()
  response.setHeader('X-Request-Id', requestId)
  return requestId
}

/** Logs the matched route instead of the URL and no header, because both are client input. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: assignRequestId,
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ id: request.id, method: request.method }),
      res: (response: Response) => ({
        route: (response.req.route as IRoute | undefined)?.path,
        statusCode: response.headersSent ? response.statusCode : undefined,
      }),
    },
  })
}
