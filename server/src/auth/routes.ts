import type { Response, Router } from 'express'
import type { Dependencies } from '../dependencies.js'
import { parseRequest } from '../http/validation.js'
import { getIpKey } from '../rate-limits/ip-key.js'
import { sendLoginCode, verifyLoginCode } from './login-codes.js'
import { deleteSession } from './queries.js'
import { requestCodeRequestSchema, verifyRequestSchema, type Session } from './schemas.js'
import { authenticateUser, getTokenHash } from './sessions.js'

export function addAuthRoutes(router: Router, dependencies: Dependencies): void {
  const { pool, rateLimiter } = dependencies

  router.post('/auth/request-code', async (request, response) => {
    const { email } = parseRequest(requestCodeRequestSchema, request.body)
    await rateLimiter.enforceLimit('requestCodePerIp', getIpKey(request.ip))
    await rateLimiter.enforceLimit('requestCodePerEmail', email)
    await sendLoginCode(dependencies, email)
    response.sendStatus(204)
  })

  router.post('/auth/verify', async (request, response: Response<Session>) => {
    const body = parseRequest(verifyRequestSchema, request.body)
    await rateLimiter.enforceLimit('verifyPerIp', getIpKey(request.ip))
    await rateLimiter.enforceLimit('verifyPerEmail', body.email)
    response.json(await verifyLoginCode(dependencies, body))
  })

  router.post('/auth/sign-out', async (request, response) => {
    await authenticateUser(pool, request)
    await deleteSession(pool, getTokenHash(request))
    response.sendStatus(204)
  })
}
