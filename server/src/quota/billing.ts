import { getPeriod } from './period.js'
import type { QuotaParams } from './schemas.js'
import { getLocalDate } from './time-zone.js'
import { sumUsage, type BillingState, type UsageHistory } from './usage.js'

const MIN_RESTART_INTERVAL_MS = 28 * 24 * 60 * 60 * 1000

/** Whether `purchasedAt` is a new subscription that follows the paid usage in `history`. */
function canRestartPeriod(history: UsageHistory, purchasedAt: Date, now: Date): boolean {
  const paidEntries = history.entries.filter((entry) => entry.tier === 'pro')
  const lastRestartTimeMs = history.periodRestartedAt?.getTime() ?? -Infinity
  return (
    purchasedAt.getTime() !== history.purchasedAt?.getTime() &&
    purchasedAt <= now &&
    // A first purchase is not a restart, so a subscription can follow a trial within the interval.
    paidEntries.length > 0 &&
    paidEntries.every((entry) => new Date(entry.chargedAt) <= purchasedAt) &&
    now.getTime() - lastRestartTimeMs >= MIN_RESTART_INTERVAL_MS
  )
}

function hasUsageInStoredPeriod(history: UsageHistory, now: Date, timeZone?: string): boolean {
  if (history.billingDay === null) {
    return false
  }
  return sumUsage(history, 'pro', getPeriod(getLocalDate(now, timeZone), history.billingDay)) > 0
}

/** Returns the state that applies to a request with `params`. A paid charge stores it. */
export function resolveBillingState(
  history: UsageHistory,
  params: QuotaParams,
  now: Date,
): BillingState {
  if (!params.purchasedAt) {
    return history
  }
  const purchasedAt = new Date(params.purchasedAt)
  const isRestart = canRestartPeriod(history, purchasedAt, now)
  // Otherwise a client could renew its quota by moving its billing day.
  if (!isRestart && hasUsageInStoredPeriod(history, now, params.timeZone)) {
    return history
  }
  return {
    billingDay: getLocalDate(purchasedAt, params.timeZone).day,
    purchasedAt,
    periodRestartedAt: isRestart ? now : history.periodRestartedAt,
  }
}
