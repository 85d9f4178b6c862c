import { addMonths } from 'date-fns/addMonths'
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths'
import { startOfDay } from 'date-fns/startOfDay'
import { startOfMonth } from 'date-fns/startOfMonth'
import * as z from 'zod'

import {
  entitlementSchema,
  getActivePlan,
  MONTHLY_CARD_LIMITS,
  type Entitlement,
  type Plan,
} from '@/domain/billing/entitlement'
import { parseDayKey } from '@/domain/dates'
import { timestampSchema } from '@/domain/fields'

export const quotaSchema = z.object({
  /** The cache persists after sign-out. It is discarded when another `userId` signs in. */
  userId: z.string(),
  /** The plan that the app reported in the request. */
  plan: entitlementSchema.shape.plan,
  periodStart: z.iso.date(),
  /** Exclusive: the day on which the quota renews. */
  periodEnd: z.iso.date(),
  limit: z.int().positive(),
  used: z.int().nonnegative(),
  syncedAt: timestampSchema,
})

export type QuotaState = z.infer<typeof quotaSchema>

export interface QuotaSummary {
  plan: Plan
  limit: number
  remainingCount: number
  renewsAt: Date
}

/**
 * Returns the quota at `now`. When `cachedQuota` is missing, has ended or belongs to another plan,
 * the result is an estimate from the entitlement until the next response of the server.
 */
export function summarizeQuota(
  cachedQuota: QuotaState | null,
  entitlement: Entitlement,
  now: Date,
): QuotaSummary {
  const plan = getActivePlan(entitlement, now)
  const planLimit = MONTHLY_CARD_LIMITS[plan]

  if (cachedQuota === null || !isUsageCurrent(cachedQuota, plan, now)) {
    const purchasedAt = plan === 'none' ? null : entitlement.purchasedAt
    const renewsAt = estimateRenewalDate(purchasedAt, now)
    return { plan, limit: planLimit, remainingCount: planLimit, renewsAt }
  }

  const limit = cachedQuota.plan === plan ? cachedQuota.limit : planLimit
  const remainingCount = Math.max(0, limit - cachedQuota.used)
  return { plan, limit, remainingCount, renewsAt: parseDayKey(cachedQuota.periodEnd) }
}

/** The server counts free and paid usage separately, and both paid plans together. */
export function isUsageCurrent(cachedQuota: QuotaState, plan: Plan, now: Date): boolean {
  const isSameTier = (cachedQuota.plan === 'none') === (plan === 'none')
  return isSameTier && now < parseDayKey(cachedQuota.periodEnd)
}

/** A paid period starts on the day of the month of `purchasedAt`, and a free one on the 1st. */
function estimateRenewalDate(purchasedAt: string | null, now: Date): Date {
  const firstPeriodStart = purchasedAt === null ? startOfMonth(now) : startOfDay(purchasedAt)
  const monthCount = differenceInCalendarMonths(now, firstPeriodStart)
  const anniversary = addMonths(firstPeriodStart, monthCount)
  return anniversary > now ? anniversary : addMonths(firstPeriodStart, monthCount + 1)
}

/** Covers clock skew between phone and server, and a `now` that updates once a minute. */
const CLOCK_TOLERANCE_MS = 120_000

export function isClockBehind({ syncedAt }: QuotaState, now: Date): boolean {
  return Date.parse(syncedAt) - now.getTime() > CLOCK_TOLERANCE_MS
}
