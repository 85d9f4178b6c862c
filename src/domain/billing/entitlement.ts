import { addDays } from 'date-fns/addDays'
import * as z from 'zod'

import { timestampSchema } from '@/domain/fields'

/** A subscription that is set to renew stays active this long past `expiresAt` without a refresh. */
const RENEWAL_GRACE_PERIOD_DAYS = 3

export const entitlementSchema = z.object({
  tier: z.enum(['free', 'pro']),
  plan: z.enum(['none', 'monthly', 'annual']),
  inTrial: z.boolean(),
  /** Unchanged by a renewal or a trial's conversion, because a new value restarts the quota. */
  purchasedAt: timestampSchema.nullable(),
  expiresAt: timestampSchema.nullable(),
  willRenew: z.boolean(),
})

export type Entitlement = z.infer<typeof entitlementSchema>
export type Plan = Entitlement['plan']
export type PaidPlan = Exclude<Plan, 'none'>

export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  plan: 'none',
  inTrial: false,
  purchasedAt: null,
  expiresAt: null,
  willRenew: false,
}

export const MONTHLY_CARD_LIMITS: Record<Plan, number> = { none: 3, monthly: 50, annual: 100 }

/** Returns when Pro ends unless the store confirms a renewal, or `null` if it has no end. */
export function getProEndDate({ expiresAt, willRenew }: Entitlement): Date | null {
  return expiresAt === null ? null : addDays(expiresAt, willRenew ? RENEWAL_GRACE_PERIOD_DAYS : 0)
}

export function isProActive(entitlement: Entitlement, now: Date): boolean {
  const endDate = getProEndDate(entitlement)
  return entitlement.tier === 'pro' && (endDate === null || now < endDate)
}

export function getActivePlan(entitlement: Entitlement, now: Date): Plan {
  return isProActive(entitlement, now) ? entitlement.plan : 'none'
}
