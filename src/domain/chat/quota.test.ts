import { FREE_ENTITLEMENT } from '@/domain/billing/entitlement'
import { toDayKey } from '@/domain/dates'
import { NOW } from '@test/clock'
import { buildProEntitlement, buildQuota } from '@test/factories'

import { isClockBehind, summarizeQuota } from './quota'

describe('summarizeQuota', () => {
  it('gives the full free quota until the 1st when nothing is cached', () => {
    expect(summarizeQuota(null, FREE_ENTITLEMENT, NOW)).toEqual({
      plan: 'none',
      limit: 3,
      remainingCount: 3,
      renewsAt: new Date(2027, 1, 1),
    })
  })

  it('keeps the cached usage until the last second of the period', () => {
    const now = new Date(2027, 0, 31, 23, 59, 59)

    expect(summarizeQuota(buildQuota({ used: 3 }), FREE_ENTITLEMENT, now).remainingCount).toBe(0)
  })

  it('ignores the cached usage from local midnight on periodEnd', () => {
    const now = new Date(2027, 1, 1)

    expect(summarizeQuota(buildQuota({ used: 3 }), FREE_ENTITLEMENT, now)).toMatchObject({
      remainingCount: 3,
      renewsAt: new Date(2027, 2, 1),
    })
  })

  it('starts an upgrade at the full paid limit', () => {
    const summary = summarizeQuota(buildQuota({ used: 3 }), buildProEntitlement(), NOW)

    expect(summary).toMatchObject({ limit: 50, remainingCount: 50 })
  })

  it('carries usage from the monthly to the annual plan', () => {
    const cachedQuota = buildQuota({ plan: 'monthly', used: 40 })

    const summary = summarizeQuota(cachedQuota, buildProEntitlement({ plan: 'annual' }), NOW)

    expect(summary).toMatchObject({ limit: 100, remainingCount: 60 })
  })

  it('returns to the free limit when the subscription has expired', () => {
    const entitlement = buildProEntitlement({ expiresAt: NOW.toISOString(), willRenew: false })

    const summary = summarizeQuota(buildQuota({ plan: 'monthly', used: 40 }), entitlement, NOW)

    expect(summary).toMatchObject({ plan: 'none', limit: 3, remainingCount: 3 })
  })

  it('prefers the limit that the server returned for the active plan', () => {
    const cachedQuota = buildQuota({ plan: 'monthly', limit: 3 })

    expect(summarizeQuota(cachedQuota, buildProEntitlement(), NOW).limit).toBe(3)
  })

  it.each([
    ['2027-01-31', '2027-02-28'],
    ['2027-02-27', '2027-02-28'],
    ['2027-02-28', '2027-03-31'],
  ])('on %s, renews a plan purchased on 31 January on %s', (today, expectedDay) => {
    const purchasedAt = '2027-01-31T09:00:00.000Z'
    const entitlement = buildProEntitlement({ plan: 'annual', purchasedAt, expiresAt: null })

    const { renewsAt } = summarizeQuota(null, entitlement, new Date(`${today}T12:00:00`))

    expect(toDayKey(renewsAt)).toBe(expectedDay)
  })
})

describe('isClockBehind', () => {
  it('is true when the clock is an hour before syncedAt', () => {
    expect(isClockBehind(buildQuota(), new Date('2027-01-09T08:00:00Z'))).toBe(true)
  })

  it('tolerates a few seconds of clock skew', () => {
    expect(isClockBehind(buildQuota(), new Date('2027-01-09T08:59:50Z'))).toBe(false)
  })
})
