import type { QueryConfig } from 'pg'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import type { Queryable } from '../database/pool.js'
import { computeHmac } from '../hashing.js'
import { ApiError, type ErrorCode } from '../http/api-error.js'

interface RateLimit {
  requestCount: number
  windowSec: number
  errorCode: ErrorCode
}

const HOURLY = { windowSec: 60 * 60, errorCode: 'rate_limited' } as const
const DAILY_REPLIES = { windowSec: 24 * 60 * 60, errorCode: 'reply_limit_reached' } as const

const RATE_LIMITS = {
  requestCodePerEmail: { ...HOURLY, requestCount: 5 },
  requestCodePerIp: { ...HOURLY, requestCount: 60 },
  verifyPerEmail: { ...HOURLY, requestCount: 20 },
  verifyPerIp: { ...HOURLY, requestCount: 120 },
  generatePerUser: { ...HOURLY, requestCount: 60 },
  reportPerUser: { ...HOURLY, requestCount: 10 },
  replyWithoutCardsPerFreeUser: { ...DAILY_REPLIES, requestCount: 20 },
  replyWithoutCardsPerPaidUser: { ...DAILY_REPLIES, requestCount: 200 },
} satisfies Record<string, RateLimit>

export type RateLimitName = keyof typeof RATE_LIMITS

export interface RateLimiter {
  /** Counts one request for `key`, and throws when it exceeds the limit. */
  enforceLimit(name: RateLimitName, key: string): Promise<void>
  /** Throws when one more request for `key` would exceed the limit. Counts nothing. */
  assertBelowLimit(name: RateLimitName, key: string): Promise<void>
}

function createLimitError(name: RateLimitName, { msBeforeNext }: RateLimiterRes): ApiError {
  const retryAfterSec = Math.max(1, Math.ceil(msBeforeNext / 1000))
  return new ApiError(RATE_LIMITS[name].errorCode, `Rate limit ${name} exceeded`, { retryAfterSec })
}

/** The counters are in the table, so an instance holds nothing but these options. */
function createCounter(pool: Queryable, name: RateLimitName): RateLimiterPostgres {
  return new RateLimiterPostgres({
    // Omits the statement's name, because PgBouncer's transaction mode loses prepared statements.
    storeClient: { query: ({ text, values }: QueryConfig) => pool.query(text, values) },
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: RATE_LIMITS[name].requestCount,
    duration: RATE_LIMITS[name].windowSec,
  })
}

export function createRateLimiter(pool: Queryable, hmacSecret: string): RateLimiter {
  // A counter outlives account deletion, so its key must not reveal an address.
  const hashKey = (key: string): string => computeHmac(hmacSecret, key)

  return {
    async enforceLimit(name, key) {
      try {
        await createCounter(pool, name).consume(hashKey(key))
      } catch (error) {
        throw error instanceof RateLimiterRes ? createLimitError(name, error) : error
      }
    },

    async assertBelowLimit(name, key) {
      const status = await createCounter(pool, name).get(hashKey(key))
      if (status?.remainingPoints === 0) {
        throw createLimitError(name, status)
      }
    },
  }
}
