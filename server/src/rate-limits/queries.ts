import type { Queryable } from '../database/pool.js'

export async function deleteExpiredRateLimits(database: Queryable, now: Date): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()])
}
