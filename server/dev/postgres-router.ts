import { Router } from 'express'
import { createApiRouter } from '../src/api-router.js'
import { verifyRequestSchema } from '../src/auth/schemas.js'
import { createSession } from '../src/auth/sessions.js'
import type { DatabasePool } from '../src/database/pool.js'
import type { CardWriter } from '../src/generation/card-writer.js'
import { parseRequest } from '../src/http/validation.js'
import { DEV_SETTINGS, TEST_LOGIN_CODE } from './config.js'
import { consoleMailer } from './console-mailer.js'
import { disabledRateLimiter } from './disabled-rate-limiter.js'
import { devLogger } from './logger.js'

/** The production routes, preceded by the test login. Other codes get the real verification. */
export function createPostgresRouter(pool: DatabasePool, cardWriter: CardWriter): Router {
  const router = Router()

  router.post('/auth/verify', async (request, response, next) => {
    const { email, code } = parseRequest(verifyRequestSchema, request.body)
    if (code === TEST_LOGIN_CODE) {
      response.json(await createSession(pool, email))
    } else {
      next()
    }
  })

  return router.use(
    createApiRouter({
      pool,
      logger: devLogger,
      cardWriter,
      mailer: consoleMailer,
      rateLimiter: disabledRateLimiter,
      ...DEV_SETTINGS,
    }),
  )
}
