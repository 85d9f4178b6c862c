import { ApiError } from '../http/api-error.js'
import { resolveBillingState } from './billing.js'
import { formatIsoDate, getPeriod } from './period.js'
import type { Plan, Quota, QuotaParams } from './schemas.js'
import { getLocalDate } from './time-zone.js'
import { sumUsage, type BillingState, type Tier, type UsageHistory } from './usage.js'

const LIMIT_BY_PLAN: Record<Plan, number> = { none: 3, monthly: 50, annual: 100 }
const FIRST_DAY_OF_MONTH = 1
const MAX_DELIVERY_COUNT = 3

/** Identifies the content of a request, which a retry must repeat. */
export interface RequestHmacs {
  promptHmac: string
  optionsHmac: string
}

/** What a request id has already been charged for. */
export interface Charge {
  promptHmac: string
  /** Null in a charge that was stored without it. */
  optionsHmac: string | null
  cardCount: number
  deliveryCount: number
}

/** The quota, with the values that a charge made at the same instant stores. */
export interface QuotaStatus {
  quota: Quota
  billingState: BillingState
  tier: Tier
  chargedOn: string
  chargedAt: string
}

export interface CardAllowance {
  /** At least 1. */
  maxCardCount: number
  /** Whether the request has been charged before. */
  isRedelivery: boolean
}

export function getTier({ plan = 'none' }: QuotaParams): Tier {
  return plan === 'none' ? 'free' : 'pro'
}

export function applyPlanPolicy(params: QuotaParams, trustClientPlan: boolean): QuotaParams {
  return trustClientPlan ? params : { ...params, plan: 'none' }
}

export function computeQuotaStatus(
  history: UsageHistory,
  params: QuotaParams,
  now: Date,
): QuotaStatus {
  const { plan = 'none', timeZone } = params
  const tier = getTier(params)
  const today = getLocalDate(now, timeZone)
  const billingState = resolveBillingState(history, params, now)
  const billingDay = tier === 'pro' ? billingState.billingDay : null
  const period = getPeriod(today, billingDay ?? FIRST_DAY_OF_MONTH)
  const limit = LIMIT_BY_PLAN[plan]

  const quota = {
    periodStart: period.start,
    periodEnd: period.end,
    limit,
    // Usage can exceed the limit after a change from the annual to the monthly plan.
    used: Math.min(sumUsage({ ...history, ...billingState }, tier, period), limit),
    syncedAt: now.toISOString(),
  }
  return { quota, billingState, tier, chargedOn: formatIsoDate(today), chargedAt: quota.syncedAt }
}

function isSameRequest(charge: Charge, { promptHmac, optionsHmac }: RequestHmacs): boolean {
  const hasSameOptions = charge.optionsHmac === null || charge.optionsHmac === optionsHmac
  return charge.promptHmac === promptHmac && hasSameOptions
}

/** Returns how many cards a request may receive, or throws the reason for none. */
export function computeCardAllowance(
  quota: Quota,
  existingCharge: Charge | undefined,
  hmacs: RequestHmacs,
): CardAllowance {
  if (!existingCharge) {
    if (quota.used === quota.limit) {
      throw new ApiError('quota_exhausted', `All ${quota.limit} cards of the period are used`)
    }
    return { maxCardCount: quota.limit - quota.used, isRedelivery: false }
  }
  if (!isSameRequest(existingCharge, hmacs)) {
    throw new ApiError('request_id_conflict', 'requestId was charged for a different request')
  }
  if (existingCharge.deliveryCount >= MAX_DELIVERY_COUNT) {
    throw new ApiError('request_id_conflict', `requestId was delivered ${MAX_DELIVERY_COUNT} times`)
  }
  return { maxCardCount: existingCharge.cardCount, isRedelivery: true }
}
