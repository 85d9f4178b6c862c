import type { Pool } from 'pg'
import type { Logger } from 'pino'
import { deleteExpiredLoginCodes, deleteExpiredSessions } from './auth/queries.js'
import { deleteExpiredRateLimits } from './rate-limits/queries.js'

const PURGE_INTERVAL_MS = 15 * 60 * 1000

export async function purgeExpiredRows(pool: Pool, now: Date): Promise<void> {
  await deleteExpiredLoginCodes(pool, now)
  await deleteExpiredSessions(pool, now)
  await deleteExpiredRateLimits(pool, now)
}

/** The deletes are idempotent, so every process runs them without coordination. */
export function schedulePurge(pool: Pool, logger: Logger): NodeJS.Timeout {
  return setInterval(() => {
    purgeExpiredRows(pool, new Date()).catch((error: unknown) => {
      logger.error({ err: error }, 'purge failed')
    })
  }, PURGE_INTERVAL_MS)
}
