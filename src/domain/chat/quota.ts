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

/** The quota as the server returns it. */
export const usageSchema = z.object({
  periodStart: z.iso.date(),
  /** Exclusive: the day on which the quota renews. */
  periodEnd: z.iso.date(),
  limit: z.int().positive(),
  used: z.int().nonnegative(),
  syncedAt: timestampSchema,
})

const planQuotaSchema = usageSchema.extend({
  userId: z.string(),
  /** The plan that the app reported in the request. */
  plan: entitlementSchema.shape.plan,
})

export const quotaSchema = planQuotaSchema.extend({
  /** On a paid plan: the last free quota, which applies again when Pro ends. */
  freeQuota: planQuotaSchema.optional(),
})

export type QuotaState = z.infer<typeof quotaSchema>

export interface QuotaSummary {
  plan: Plan
  limit: number
  remainingCount: number
  renewsAt: Date
  /** Set when the subscription ends instead of renewing at `renewsAt`. */
  proEndsAt?: Date
}

export function mergeQuota(cachedQuota: QuotaState | null, quota: QuotaState): QuotaState {
  return quota.plan === 'none' ? quota : { ...quota, freeQuota: getFreeQuota(cachedQuota) }
}

function getFreeQuota(cachedQuota: QuotaState | null): QuotaState | undefined {
  return cachedQuota?.plan === 'none' ? cachedQuota : cachedQuota?.freeQuota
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
  const quota = findCurrentQuota(cachedQuota, plan, now)
  const limit = quota?.plan === plan ? quota.limit : MONTHLY_CARD_LIMITS[plan]
  const remainingCount = Math.max(0, limit - (quota?.used ?? 0))
  const purchasedAt = plan === 'none' ? null : entitlement.purchasedAt
  const renewsAt = quota ? parseDayKey(quota.periodEnd) : estimateRenewalDate(purchasedAt, now)

  const { willRenew, expiresAt } = entitlement
  const isLastPeriod =
    plan !== 'none' && !willRenew && expiresAt !== null && startOfDay(expiresAt) <= renewsAt
  const proEndsAt = isLastPeriod ? new Date(expiresAt) : undefined
  return { plan, limit, remainingCount, renewsAt, proEndsAt }
}

/** The server counts free and paid usage separately, and both paid plans together. */
export function findCurrentQuota(
  cachedQuota: QuotaState | null,
  plan: Plan,
  now: Date,
): QuotaState | null {
  const paidQuota = cachedQuota?.plan === 'none' ? null : cachedQuota
  const quota = plan === 'none' ? getFreeQuota(cachedQuota) : paidQuota
  return quota && now < parseDayKey(quota.periodEnd) ? quota : null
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
