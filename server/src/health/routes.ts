import type { Response, Router } from 'express'
import type { Dependencies } from '../dependencies.js'
import type { Health } from './schemas.js'

export function addHealthRoutes(router: Router, { pool }: Dependencies): void {
  router.get('/health', async (_request, response: Response<Health>) => {
    await pool.query('SELECT 1')
    response.json({ status: 'ok' })
  })
}
