import { Router } from 'express'
import type { Pool } from 'pg'
import { createApiRouter } from '../src/api-router.js'
import { verifyRequestSchema } from '../src/auth/schemas.js'
import { createSession } from '../src/auth/sessions.js'
import type { CardWriter } from '../src/generation/card-writer.js'
import { parseRequest } from '../src/http/validation.js'
import type { RateLimiter } from '../src/rate-limits/rate-limiter.js'
import { DEV_SETTINGS, TEST_LOGIN_CODE } from './config.js'
import { consoleMailer } from './console-mailer.js'

/** End-to-end tests sign in hundreds of times from one address. */
export const disabledRateLimiter: RateLimiter = { enforceLimit: () => Promise.resolve() }

/** The production routes, preceded by the test login. Other codes get the real verification. */
export function createPostgresRouter(pool: Pool, cardWriter: CardWriter): Router {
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
      cardWriter,
      mailer: consoleMailer,
      rateLimiter: disabledRateLimiter,
      ...DEV_SETTINGS,
    }),
  )
}
