import { describe, expect, vi } from 'vitest'
import { getUsedCount } from './helpers/api-client.js'
import { it } from './helpers/fixtures.js'

const TRIAL = { plan: 'monthly', purchasedAt: '2027-03-01T09:00:00Z' }
const SUBSCRIPTION = { plan: 'monthly', purchasedAt: '2027-03-12T09:00:00Z' }

describe('after a trial with usage', () => {
  it.beforeEach(() => {
    vi.setSystemTime('2027-03-01T10:00:00Z')
  })

  it.beforeEach(async ({ signedInApi }) => {
    await signedInApi.generateCards({ ...TRIAL, cardCount: 3 }).expect(200)
    vi.setSystemTime('2027-03-12T10:00:00Z')
  })

  it('a new subscription has a full quota from its purchase date', async ({ signedInApi }) => {
    const { body } = await signedInApi.getQuota(SUBSCRIPTION)

    expect(body).toMatchObject({ periodStart: '2027-03-12', periodEnd: '2027-04-12', used: 0 })
  })

  it('a new subscription counts its own charges', async ({ signedInApi }) => {
    await signedInApi.generateCards(SUBSCRIPTION)
    await signedInApi.generateCards(SUBSCRIPTION)

    expect(await getUsedCount(signedInApi, SUBSCRIPTION)).toBe(2)
  })

  it('a new subscription excludes earlier charges of the same date', async ({ signedInApi }) => {
    const { body } = await signedInApi.generateCards({
      ...SUBSCRIPTION,
      purchasedAt: '2027-03-01T11:00:00Z',
    })

    expect(body.quota.used).toBe(1)
  })

  it('a converted trial keeps its period', async ({ signedInApi }) => {
    const { body } = await signedInApi.getQuota(TRIAL)

    expect(body).toMatchObject({ periodStart: '2027-03-01', used: 3 })
  })

  it.for([
    ['before the last paid charge', '2027-03-01T09:59:59Z'],
    ['in the future', '2027-03-12T10:00:01Z'],
  ])('a purchasedAt %s keeps the period', async ([, purchasedAt], { signedInApi }) => {
    const { body } = await signedInApi.getQuota({ ...SUBSCRIPTION, purchasedAt })

    expect(body).toMatchObject({ periodStart: '2027-03-01', used: 3 })
  })

  it.for([
    [
      'keeps the period just before',
      '2027-04-09T09:59:59Z',
      { periodStart: '2027-03-12', used: 1 },
    ],
    ['starts a period once', '2027-04-09T10:00:00Z', { periodStart: '2027-04-09', used: 0 }],
  ])(
    'a further purchase %s 28 days have passed',
    async ([, purchasedAt, expected], { signedInApi }) => {
      await signedInApi.generateCards(SUBSCRIPTION)
      vi.setSystemTime(purchasedAt)

      const { body } = await signedInApi.getQuota({ ...SUBSCRIPTION, purchasedAt })

      expect(body).toMatchObject(expected)
    },
  )

  it('any purchasedAt sets the billing day in a period without usage', async ({ signedInApi }) => {
    vi.setSystemTime('2027-04-20T12:00:00Z')

    const { body } = await signedInApi.getQuota({
      ...SUBSCRIPTION,
      purchasedAt: '2026-12-20T00:00:00Z',
    })

    expect(body).toMatchObject({ periodStart: '2027-04-20', used: 0 })
  })
})
