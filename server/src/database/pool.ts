import { DatabaseError, Pool, type QueryResult, type QueryResultRow } from 'pg'
import type { Logger } from 'pino'
import { ApiError } from '../http/api-error.js'

// Their sum is the longest that a request waits for a database that has stopped responding.
export const CONNECTION_TIMEOUT_MS = 5_000
const QUERY_TIMEOUT_MS = 4_000

/** SQLSTATE classes: connection, authorization, unknown database, resources and shutdown. */
const OUTAGE_CODE_PATTERN = /^(08|28|3D|53|57)/

/** The pool, or the connection of a transaction. An outage rejects with `database_unavailable`. */
export interface Queryable {
  query<Row extends QueryResultRow>(text: string, values?: unknown[]): Promise<QueryResult<Row>>
}

export interface DatabasePool extends Queryable {
  runInTransaction<Result>(callback: (transaction: Queryable) => Promise<Result>): Promise<Result>
  end(): Promise<void>
}

/** pg's socket errors and timeouts have no common class, so only a failed statement is recognised. */
function rethrowDatabaseError(error: unknown): never {
  if (error instanceof DatabaseError && !OUTAGE_CODE_PATTERN.test(error.code ?? '')) {
    throw error
  }
  throw new ApiError('database_unavailable', 'The database is unreachable', { cause: error })
}

function createQueryable(connection: Queryable): Queryable {
  return {
    query: <Row extends QueryResultRow>(text: string, values?: unknown[]) =>
      connection.query<Row>(text, values).catch(rethrowDatabaseError),
  }
}

async function runInTransaction<Result>(
  pool: Pool,
  callback: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(rethrowDatabaseError)
  const transaction = createQueryable(client)
  try {
    await transaction.query('BEGIN')
    const result = await callback(transaction)
    await transaction.query('COMMIT')
    client.release()
    return result
  } catch (error) {
    // Closes the connection, which rolls back. Unlike ROLLBACK, this can neither fail nor block.
    client.release(true)
    throw error
  }
}

export function createPool(databaseUrl: string, logger: Logger): DatabasePool {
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

  return {
    ...createQueryable(pool),
    runInTransaction: (callback) => runInTransaction(pool, callback),
    end: () => pool.end(),
  }
}
