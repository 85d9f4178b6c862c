import type { Logger } from 'pino'
import type { DatabasePool } from './database/pool.js'
import type { CardWriter } from './generation/card-writer.js'
import type { Mailer } from './mail/mailer.js'
import type { RateLimiter } from './rate-limits/rate-limiter.js'

export interface Settings {
  hmacSecret: string
  supportEmail: string
  trustClientPlan: boolean
  modelTimeoutMs: number
}

/** Everything that an entry point passes to the routes. */
export interface Dependencies extends Settings {
  pool: DatabasePool
  logger: Logger
  mailer: Mailer
  cardWriter: CardWriter
  rateLimiter: RateLimiter
}
