import type { Period } from './period.js'

export type Tier = 'free' | 'pro'

export interface UsageEntry {
  tier: Tier
  /** An ISO date in the user's time zone. */
  chargedOn: string
  /** An ISO timestamp. */
  chargedAt: string
  cardCount: number
}

/** What the latest paid charge stored about the subscription. */
export interface BillingState {
  billingDay: number | null
  purchasedAt: Date | null
  /** Paid usage before this instant belongs to an earlier subscription. */
  periodRestartedAt: Date | null
}

export interface UsageHistory extends BillingState {
  /** Covers at least the current period. */
  entries: UsageEntry[]
}

export function sumUsage(
  { entries, periodRestartedAt }: UsageHistory,
  tier: Tier,
  { start, end }: Period,
): number {
  const restartedAt = tier === 'pro' ? periodRestartedAt : null
  return entries
    .filter((entry) => entry.tier === tier && entry.chargedOn >= start && entry.chargedOn < end)
    .filter((entry) => !restartedAt || new Date(entry.chargedAt) >= restartedAt)
    .reduce((total, entry) => total + entry.cardCount, 0)
}
