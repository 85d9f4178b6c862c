import type { Pool } from 'pg'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import { computeHmac } from '../hashing.js'
import { ApiError } from '../http/api-error.js'

const WINDOW_SEC = 60 * 60

const REQUESTS_PER_WINDOW = {
  requestCodePerEmail: 5,
  requestCodePerIp: 60,
  verifyPerEmail: 20,
  verifyPerIp: 120,
  generatePerUser: 60,
  reportPerUser: 10,
}

type RateLimitName = keyof typeof REQUESTS_PER_WINDOW

export interface RateLimiter {
  /** Counts one request for `key`, and throws `rate_limited` when it exceeds the limit. */
  enforceLimit(name: RateLimitName, key: string): Promise<void>
}

export function createRateLimiter(pool: Pool, hmacSecret: string): RateLimiter {
  return {
    async enforceLimit(name, key) {
      // The counters are in the table, so an instance holds nothing but these options.
      const limiter = new RateLimiterPostgres({
        storeClient: pool,
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: REQUESTS_PER_WINDOW[name],
        duration: WINDOW_SEC,
      })
      try {
        // A counter outlives account deletion, so its key must not reveal an address.
        await limiter.consume(computeHmac(hmacSecret, key))
      } catch (error) {
        if (error instanceof RateLimiterRes) {
          const retryAfterSec = Math.max(1, Math.ceil(error.msBeforeNext / 1000))
          throw new ApiError('rate_limited', `Rate limit ${name} exceeded`, { retryAfterSec })
        }
        throw error
      }
    },
  }
}
