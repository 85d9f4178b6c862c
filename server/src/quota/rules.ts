import { ApiError } from '../http/api-error.js'
import { formatIsoDate, getPeriod, type Period } from './period.js'
import type { Plan, Quota, QuotaParams } from './schemas.js'
import { getLocalDate, type CalendarDate } from './time-zone.js'

const LIMIT_BY_PLAN: Record<Plan, number> = { none: 3, monthly: 50, annual: 100 }
const FIRST_DAY_OF_MONTH = 1
const MAX_DELIVERY_COUNT = 3

type Tier = 'free' | 'pro'

export interface UsageEntry {
  tier: Tier
  chargedOn: string
  cardCount: number
}

export interface UsageHistory {
  billingDay: number | null
  /** Covers at least the current period. */
  entries: UsageEntry[]
}

/** What a request id has already been charged for. */
export interface Charge {
  promptHmac: string
  cardCount: number
  deliveryCount: number
}

/** The quota, with the values that a charge made at the same instant stores. */
export interface QuotaStatus {
  quota: Quota
  tier: Tier
  localDate: string
  periodStartDay: number
}

function sumUsage(history: UsageHistory, tier: Tier, { start, end }: Period): number {
  return history.entries
    .filter((entry) => entry.tier === tier && entry.chargedOn >= start && entry.chargedOn < end)
    .reduce((total, entry) => total + entry.cardCount, 0)
}

/** The stored day applies while its period has usage. Otherwise a client could reset its quota. */
function resolveBillingDay(
  history: UsageHistory,
  today: CalendarDate,
  { purchasedAt, timeZone }: QuotaParams,
): number {
  const { billingDay } = history
  if (billingDay !== null && sumUsage(history, 'pro', getPeriod(today, billingDay)) > 0) {
    return billingDay
  }
  if (purchasedAt) {
    return getLocalDate(new Date(purchasedAt), timeZone).day
  }
  return billingDay ?? FIRST_DAY_OF_MONTH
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
  const tier = plan === 'none' ? 'free' : 'pro'
  const today = getLocalDate(now, timeZone)
  const periodStartDay =
    tier === 'free' ? FIRST_DAY_OF_MONTH : resolveBillingDay(history, today, params)
  const period = getPeriod(today, periodStartDay)
  const limit = LIMIT_BY_PLAN[plan]

  const quota = {
    periodStart: period.start,
    periodEnd: period.end,
    limit,
    // Usage can exceed the limit after a change from the annual to the monthly plan.
    used: Math.min(sumUsage(history, tier, period), limit),
    syncedAt: now.toISOString(),
  }
  return { quota, tier, localDate: formatIsoDate(today), periodStartDay }
}

/** Returns how many cards a request may receive (at least 1), or throws the reason for none. */
export function computeCardAllowance(
  quota: Quota,
  existingCharge: Charge | undefined,
  promptHmac: string,
): number {
  if (!existingCharge) {
    if (quota.used === quota.limit) {
      throw new ApiError('quota_exhausted', `All ${quota.limit} cards of the period are used`)
    }
    return quota.limit - quota.used
  }
  if (existingCharge.promptHmac !== promptHmac) {
    throw new ApiError('request_id_conflict', 'requestId was charged for a different prompt')
  }
  if (existingCharge.deliveryCount >= MAX_DELIVERY_COUNT) {
    throw new ApiError('request_id_conflict', `requestId was delivered ${MAX_DELIVERY_COUNT} times`)
  }
  return existingCharge.cardCount
}
