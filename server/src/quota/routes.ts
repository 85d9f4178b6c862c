import type { Response, Router } from 'express'
import { getTokenHash, throwUnauthorized } from '../auth/sessions.js'
import type { Dependencies } from '../dependencies.js'
import { parseRequest } from '../http/validation.js'
import { findUsageHistoryBySession } from './queries.js'
import { applyPlanPolicy, computeQuotaStatus } from './rules.js'
import { quotaParamsSchema, type Quota } from './schemas.js'

export function addQuotaRoutes(router: Router, { pool, trustClientPlan }: Dependencies): void {
  router.get('/quota', async (request, response: Response<Quota>) => {
    const now = new Date()
    const history = await findUsageHistoryBySession(pool, getTokenHash(request), now)
    if (!history) {
      throwUnauthorized()
    }
    const params = parseRequest(quotaParamsSchema, request.query)
    const { quota } = computeQuotaStatus(history, applyPlanPolicy(params, trustClientPlan), now)
    response.set('Cache-Control', 'no-store').json(quota)
  })
}
