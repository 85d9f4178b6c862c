import { isProActive, MONTHLY_CARD_LIMITS, type Entitlement, type Plan } from './entitlement'

export const PLAN_LABELS: Record<Plan, string> = {
  none: 'Free',
  monthly: 'Monthly',
  annual: 'Annual',
}

export function formatPlanQuota(plan: Plan): string {
  return `${MONTHLY_CARD_LIMITS[plan]} AI cards a month`
}

/** Returns one line on the subscription, such as "Monthly · renews on 16 February". */
export function formatSubscriptionStatus(
  entitlement: Entitlement,
  now: Date,
  formatDate: (date: Date, now: Date) => string,
): string {
  const { plan, inTrial, willRenew } = entitlement
  const expiresAt = entitlement.expiresAt === null ? null : new Date(entitlement.expiresAt)

  if (!isProActive(entitlement, now)) {
    const hasExpired = expiresAt !== null && expiresAt <= now
    return hasExpired ? `Pro ended on ${formatDate(expiresAt, now)}` : formatPlanQuota('none')
  }

  const label = inTrial ? 'Free trial' : PLAN_LABELS[plan]
  if (expiresAt === null) return label
  if (expiresAt <= now) return `${label} · waiting for the store to confirm renewal`
  if (!willRenew) return `${label} · ends on ${formatDate(expiresAt, now)}`
  return `${label} · ${inTrial ? 'first payment' : 'renews'} on ${formatDate(expiresAt, now)}`
}
