import cors from 'cors'
import express, { type Express, type Router } from 'express'
import helmet from 'helmet'
import type { Logger } from 'pino'
import { createErrorHandler, handleUnknownRoute } from './http/error-handlers.js'
import { parseJsonBody } from './http/json-body.js'
import { createRequestLogger, CORRELATION_ID_HEADER } from './http/request-logger.js'

interface AppOptions {
  logger: Logger
  corsOrigins: (string | RegExp)[]
  trustProxyHops: number
}

/** Wraps `router` in the middleware that every route shares. */
export function createApp(router: Router, options: AppOptions): Express {
  const app = express()
  app.set('trust proxy', options.trustProxyHops)
  // No response is cacheable, so hashing each body for an ETag would be wasted work.
  app.disable('etag')

  app.use(createRequestLogger(options.logger))
  app.use(helmet())
  app.use(
    cors({ origin: options.corsOrigins, exposedHeaders: ['Retry-After', CORRELATION_ID_HEADER] }),
  )
  app.use(parseJsonBody)
  app.use(router)
  app.use(handleUnknownRoute)
  app.use(createErrorHandler(options.logger))
  return app
}
