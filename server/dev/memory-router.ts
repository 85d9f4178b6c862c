import { Router, type Request } from 'express'
import { requestCodeRequestSchema, verifyRequestSchema } from '../src/auth/schemas.js'
import { getTokenHash } from '../src/auth/sessions.js'
import { createGenerationSignals } from '../src/generation/abort-signal.js'
import type { CardWriter } from '../src/generation/card-writer.js'
import { generateRequestSchema } from '../src/generation/schemas.js'
import { generateReply } from '../src/generation/service.js'
import { ApiError } from '../src/http/api-error.js'
import { parseRequest } from '../src/http/validation.js'
import { quotaParamsSchema } from '../src/quota/schemas.js'
import { buildReportEmail } from '../src/reports/report-email.js'
import { reportRequestSchema } from '../src/reports/schemas.js'
import { DEV_SETTINGS, TEST_LOGIN_CODE } from './config.js'
import { consoleMailer } from './console-mailer.js'
import { disabledRateLimiter } from './disabled-rate-limiter.js'
import { devLogger } from './logger.js'
import type { MemoryStore } from './memory-store.js'

/** Serves the whole API without a database. */
export function createMemoryRouter(store: MemoryStore, cardWriter: CardWriter): Router {
  const router = Router()

  function authenticateUser(request: Request): string {
    return store.getSessionUserId(getTokenHash(request))
  }

  router.post('/auth/request-code', (request, response) => {
    parseRequest(requestCodeRequestSchema, request.body)
    response.sendStatus(204)
  })

  router.post('/auth/verify', (request, response) => {
    const { email, code } = parseRequest(verifyRequestSchema, request.body)
    if (code !== TEST_LOGIN_CODE) {
      throw new ApiError('invalid_code', `code must be ${TEST_LOGIN_CODE}`)
    }
    response.json(store.createSession(email))
  })

  router.post('/auth/sign-out', (request, response) => {
    authenticateUser(request)
    store.deleteSession(getTokenHash(request))
    response.sendStatus(204)
  })

  router.post('/generate', async (request, response) => {
    const signals = createGenerationSignals(response, DEV_SETTINGS.modelTimeoutMs)
    const userId = authenticateUser(request)
    const body = parseRequest(generateRequestSchema, request.body)
    const context = {
      ...DEV_SETTINGS,
      ...signals,
      cardWriter,
      quotaService: store,
      rateLimiter: disabledRateLimiter,
      logger: devLogger,
    }
    response.json(await generateReply(context, userId, body))
  })

  router.get('/quota', async (request, response) => {
    const userId = authenticateUser(request)
    response.json(await store.getQuota(userId, parseRequest(quotaParamsSchema, request.query)))
  })

  router.delete('/account', (request, response) => {
    store.deleteAccount(getTokenHash(request))
    response.sendStatus(204)
  })

  router.post('/reports', async (request, response) => {
    const userId = authenticateUser(request)
    const report = parseRequest(reportRequestSchema, request.body)
    await consoleMailer.sendMail(buildReportEmail(DEV_SETTINGS.supportEmail, userId, report))
    response.sendStatus(204)
  })

  router.get('/health', (_request, response) => {
    response.json({ status: 'ok' })
  })

  return router
}
