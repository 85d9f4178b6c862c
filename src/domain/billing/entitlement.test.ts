import { NOW } from '@test/clock'
import { buildProEntitlement } from '@test/factories'

import { getActivePlan, isProActive } from './entitlement'

const expiresAt = '2027-01-16T09:00:00.000Z'

describe('isProActive', () => {
  it.each([
    { willRenew: false, now: '2027-01-16T08:59:59.999Z', expected: true },
    { willRenew: false, now: '2027-01-16T09:00:00.000Z', expected: false },
    { willRenew: true, now: '2027-01-19T08:59:59.999Z', expected: true },
    { willRenew: true, now: '2027-01-19T09:00:00.000Z', expected: false },
  ])('returns $expected at $now when willRenew is $willRenew', ({ willRenew, now, expected }) => {
    const entitlement = buildProEntitlement({ expiresAt, willRenew })

    expect(isProActive(entitlement, new Date(now))).toBe(expected)
  })

  it('returns true for Pro without expiresAt', () => {
    expect(isProActive(buildProEntitlement({ expiresAt: null }), NOW)).toBe(true)
  })

  it('returns false for the free tier even when expiresAt is in the future', () => {
    expect(isProActive(buildProEntitlement({ tier: 'free', expiresAt }), NOW)).toBe(false)
  })
})

describe('getActivePlan', () => {
  it('returns the plan of an active subscription', () => {
    expect(getActivePlan(buildProEntitlement({ plan: 'annual' }), NOW)).toBe('annual')
  })

  it('returns none after expiry', () => {
    const entitlement = buildProEntitlement({ expiresAt, willRenew: false })

    expect(getActivePlan(entitlement, new Date(expiresAt))).toBe('none')
  })
})
