import type { Response, Router } from 'express'
import { authenticateUser } from '../auth/sessions.js'
import type { Dependencies } from '../dependencies.js'
import { parseRequest } from '../http/validation.js'
import { applyPlanPolicy } from './rules.js'
import { quotaParamsSchema, type Quota } from './schemas.js'
import { createQuotaService } from './service.js'

export function addQuotaRoutes(router: Router, { pool, trustClientPlan }: Dependencies): void {
  const quotaService = createQuotaService(pool)

  router.get('/quota', async (request, response: Response<Quota>) => {
    const userId = await authenticateUser(pool, request)
    const params = parseRequest(quotaParamsSchema, request.query)
    const quota = await quotaService.getQuota(userId, applyPlanPolicy(params, trustClientPlan))
    response.set('Cache-Control', 'no-store').json(quota)
  })
}
