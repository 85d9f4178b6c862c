import { Pool, type PoolClient } from 'pg'
import type { Logger } from 'pino'

export const CONNECTION_TIMEOUT_MS = 10_000
const QUERY_TIMEOUT_MS = 10_000

/** The pool, or the client of a transaction. */
export type Queryable = Pool | PoolClient

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  })
  // An 'error' event without a listener ends the process. The pool emits it only for idle clients,
  // so a client that is checked out needs its own listener.
  pool.on('error', (error) => logger.warn({ err: error }, 'idle database client removed'))
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'))
  })
  return pool
}

export async function runInTransaction<Result>(
  pool: Pool,
  callback: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect()
  let isTransactionOpen = true
  try {
    await client.query('BEGIN')
    const result = await callback(client)
    await client.query('COMMIT')
    isTransactionOpen = false
    return result
  } catch (error) {
    await client.query('ROLLBACK')
    isTransactionOpen = false
    throw error
  } finally {
    // release(true) destroys a client whose rollback failed instead of returning it to the pool.
    client.release(isTransactionOpen)
  }
}
