import type { Response, Router } from 'express'
import { authenticateUser } from '../auth/sessions.js'
import type { Dependencies } from '../dependencies.js'
import { parseRequest } from '../http/validation.js'
import { createGenerationSignal } from './abort-signal.js'
import { generateRequestSchema, type GenerateResponse } from './schemas.js'
import { generateCards } from './service.js'

export function addGenerationRoutes(router: Router, dependencies: Dependencies): void {
  const { pool, rateLimiter, modelTimeoutMs } = dependencies

  router.post('/generate', async (request, response: Response<GenerateResponse>) => {
    // Created before the first await, so that an early disconnect is not missed.
    const signal = createGenerationSignal(response, modelTimeoutMs)
    const userId = await authenticateUser(pool, request)
    await rateLimiter.enforceLimit('generatePerUser', userId)
    const body = parseRequest(generateRequestSchema, request.body)
    response.json(await generateCards(dependencies, userId, body, signal))
  })
}
