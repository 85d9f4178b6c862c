import type { ErrorRequestHandler } from 'express'
import type { Pool } from 'pg'
import { ApiError } from '../http/api-error.js'
import { ResponseClosedError } from '../http/error-handlers.js'

export async function assertDatabaseAvailable(pool: Pool): Promise<void> {
  try {
    await pool.query('SELECT 1')
  } catch (error) {
    throw new ApiError('database_unavailable', 'The database is unreachable', { cause: error })
  }
}

/**
 * Replaces an unexpected error with `database_unavailable` during an outage. It queries the
 * database because several of pg's connection errors have neither a class nor a code.
 */
export function createDatabaseOutageHandler(pool: Pool): ErrorRequestHandler {
  return async (error: unknown, _request, _response, next) => {
    const isExpected = error instanceof ApiError || error instanceof ResponseClosedError
    if (!isExpected) {
      await assertDatabaseAvailable(pool)
    }
    next(error)
  }
}
