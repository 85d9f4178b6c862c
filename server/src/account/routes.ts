import type { Router } from 'express'
import { authenticateUser } from '../auth/sessions.js'
import type { Dependencies } from '../dependencies.js'
import { deleteUser } from './queries.js'

export function addAccountRoutes(router: Router, { pool }: Dependencies): void {
  router.delete('/account', async (request, response) => {
    const userId = await authenticateUser(pool, request)
    await deleteUser(pool, userId)
    response.sendStatus(204)
  })
}
