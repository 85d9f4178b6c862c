import type { Router } from 'express'
import { authenticateUser } from '../auth/sessions.js'
import type { Dependencies } from '../dependencies.js'
import { parseRequest } from '../http/validation.js'
import { buildReportEmail } from './report-email.js'
import { reportRequestSchema } from './schemas.js'

export function addReportRoutes(router: Router, dependencies: Dependencies): void {
  const { pool, rateLimiter, mailer, supportEmail } = dependencies

  router.post('/reports', async (request, response) => {
    const userId = await authenticateUser(pool, request)
    await rateLimiter.enforceLimit('reportPerUser', userId)
    const report = parseRequest(reportRequestSchema, request.body)
    await mailer.sendMail(buildReportEmail(supportEmail, userId, report))
    response.sendStatus(204)
  })
}
