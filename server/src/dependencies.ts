import type { Pool } from 'pg'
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
  pool: Pool
  mailer: Mailer
  cardWriter: CardWriter
  rateLimiter: RateLimiter
}
