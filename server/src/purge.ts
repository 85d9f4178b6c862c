import type { Logger } from 'pino'
import { deleteExpiredAccountDeletions } from './account/queries.js'
import { deleteExpiredLoginCodes, deleteExpiredSessions } from './auth/queries.js'
import type { Queryable } from './database/pool.js'
import { deleteExpiredRateLimits } from './rate-limits/queries.js'

const PURGE_INTERVAL_MS = 15 * 60 * 1000

export async function purgeExpiredRows(pool: Queryable, now: Date): Promise<void> {
  await deleteExpiredLoginCodes(pool, now)
  await deleteExpiredSessions(pool, now)
  await deleteExpiredRateLimits(pool, now)
  await deleteExpiredAccountDeletions(pool, now)
}

/** The deletes are idempotent, so every process runs them without coordination. */
export function schedulePurge(pool: Queryable, logger: Logger): NodeJS.Timeout {
  return setInterval(() => {
    purgeExpiredRows(pool, new Date()).catch((error: unknown) => {
      logger.error({ err: error }, 'purge failed')
    })
  }, PURGE_INTERVAL_MS)
}
