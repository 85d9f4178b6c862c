import type { PaidPlan } from './entitlement'

const MONTHS_PER_YEAR = 12

export interface PlanPrice {
  plan: PaidPlan
  /** The price for one billing period, in whole millionths of the currency unit: 7.99 is 7,990,000. */
  priceMicros: number
  /** An ISO 4217 code. */
  currencyCode: string
}

/**
 * Returns how much less the annual plan costs than twelve monthly payments, rounded down.
 * Returns `null` when that is under 1% or the prices cannot be compared.
 */
export function calculateAnnualSavingPercent(prices: readonly PlanPrice[]): number | null {
  const monthly = prices.find(({ plan }) => plan === 'monthly')
  const annual = prices.find(({ plan }) => plan === 'annual')
  if (!monthly || !annual || monthly.currencyCode !== annual.currencyCode) return null

  const twelveMonthsMicros = monthly.priceMicros * MONTHS_PER_YEAR
  const savingMicros = twelveMonthsMicros - annual.priceMicros
  const percent = Math.floor((savingMicros * 100) / twelveMonthsMicros)
  return percent > 0 ? percent : null
}
