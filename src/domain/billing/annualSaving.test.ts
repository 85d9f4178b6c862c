import { calculateAnnualSavingPercent, type PlanPrice } from './annualSaving'

function buildPrice(plan: PlanPrice['plan'], amount: number, currencyCode = 'USD') {
  return { plan, priceMicros: Math.round(amount * 1_000_000), currencyCode }
}

describe('calculateAnnualSavingPercent', () => {
  it('rounds 49.96% down', () => {
    const prices = [buildPrice('monthly', 9.99), buildPrice('annual', 59.99)]

    expect(calculateAnnualSavingPercent(prices)).toBe(49)
  })

  it('returns an exact percentage without floating-point error', () => {
    const prices = [buildPrice('monthly', 10), buildPrice('annual', 85.2)]

    expect(calculateAnnualSavingPercent(prices)).toBe(29)
  })

  it.each([119, 120, 130])('returns null for 10 a month and %d a year', (annualAmount) => {
    const prices = [buildPrice('monthly', 10), buildPrice('annual', annualAmount)]

    expect(calculateAnnualSavingPercent(prices)).toBeNull()
  })

  it('returns null when the currencies differ', () => {
    const prices = [buildPrice('monthly', 1200, 'JPY'), buildPrice('annual', 59.99)]

    expect(calculateAnnualSavingPercent(prices)).toBeNull()
  })

  it.each(['monthly', 'annual'] as const)('returns null when only %s is on sale', (plan) => {
    expect(calculateAnnualSavingPercent([buildPrice(plan, 10)])).toBeNull()
  })
})
