import type { RateLimiter } from '../src/rate-limits/rate-limiter.js'

/** End-to-end tests sign in hundreds of times from one address. */
export const disabledRateLimiter: RateLimiter = {
  enforceLimit: () => Promise.resolve(),
  assertBelowLimit: () => Promise.resolve(),
}
