import type { Response, Router } from 'express'
import type { Dependencies } from '../dependencies.js'
import { ApiError } from '../http/api-error.js'
import type { Health } from './schemas.js'

export function addHealthRoutes(router: Router, { pool }: Dependencies): void {
  router.get('/health', async (_request, response: Response<Health>) => {
    try {
      await pool.query('SELECT 1')
    } catch (error) {
      throw new ApiError('database_unavailable', 'The database is unreachable', { cause: error })
    }
    response.json({ status: 'ok' })
  })
}
