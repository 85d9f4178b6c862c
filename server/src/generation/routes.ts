import type { Response, Router } from 'express'
import { authenticateUser } from '../auth/sessions.js'
import type { Dependencies } from '../dependencies.js'
import { getCorrelationId } from '../http/request-logger.js'
import { parseRequest } from '../http/validation.js'
import { createQuotaService } from '../quota/service.js'
import { createGenerationSignals } from './abort-signal.js'
import { generateRequestSchema, type GenerateResponse } from './schemas.js'
import { generateReply } from './service.js'

export function addGenerationRoutes(router: Router, dependencies: Dependencies): void {
  const { pool, rateLimiter, modelTimeoutMs } = dependencies
  const quotaService = createQuotaService(pool)

  router.post('/generate', async (request, response: Response<GenerateResponse>) => {
    // Created before the first await, so that an early disconnect is not missed.
    const signals = createGenerationSignals(response, modelTimeoutMs)
    const userId = await authenticateUser(pool, request)
    await rateLimiter.enforceLimit('generatePerUser', userId)
    const body = parseRequest(generateRequestSchema, request.body)

    const logger = dependencies.logger.child({ correlationId: getCorrelationId(response) })
    const context = { ...dependencies, ...signals, quotaService, logger }
    response.json(await generateReply(context, userId, body))
  })
}
