import type { Router } from 'express'
import { getTokenHash } from '../auth/sessions.js'
import type { Dependencies } from '../dependencies.js'
import { deleteAccount } from './service.js'

export function addAccountRoutes(router: Router, { pool }: Dependencies): void {
  router.delete('/account', async (request, response) => {
    await deleteAccount(pool, getTokenHash(request))
    response.sendStatus(204)
  })
}
