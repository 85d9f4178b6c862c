import { beforeEach, describe, expect, vi } from 'vitest'
import { createSession } from '../src/auth/sessions.js'
import { expectError, getUsedCount, sendConcurrently } from './helpers/api-client.js'
import { OTHER_EMAIL } from './helpers/factories.js'
import { it } from './helpers/fixtures.js'

const MONTHLY = { plan: 'monthly', purchasedAt: '2026-11-05T09:00:00Z' }
const ANNUAL = { ...MONTHLY, plan: 'annual' }

beforeEach(() => {
  vi.setSystemTime('2027-03-10T12:00:00Z')
})

describe('the free quota', () => {
  it('is 3 cards in the calendar month', async ({ signedInApi }) => {
    const { body } = await signedInApi.getQuota()

    expect(body).toEqual({
      periodStart: '2027-03-01',
      periodEnd: '2027-04-01',
      limit: 3,
      used: 0,
      syncedAt: '2027-03-10T12:00:00.000Z',
    })
  })

  it('counts a charge until the last second of the local month', async ({ signedInApi }) => {
    const timeZone = 'Pacific/Pago_Pago'
    vi.setSystemTime('2027-03-01T00:00:00-11:00')
    await signedInApi.generateCards({ timeZone })

    vi.setSystemTime('2027-03-31T23:59:59-11:00')

    expect(await getUsedCount(signedInApi, { timeZone })).toBe(1)
  })

  it('renews at local midnight without rollover', async ({ signedInApi }) => {
    const timeZone = 'Asia/Kolkata'
    await signedInApi.generateCards({ timeZone })

    vi.setSystemTime('2027-04-01T00:00:00+05:30')

    const { body } = await signedInApi.getQuota({ timeZone })
    expect(body).toMatchObject({ periodStart: '2027-04-01', limit: 3, used: 0 })
  })

  it('charges the next month when a time zone change starts it early', async ({ signedInApi }) => {
    vi.setSystemTime('2027-03-31T12:00:00Z')
    await signedInApi.generateCards({ timeZone: 'Pacific/Kiritimati', cardCount: 3 }).expect(200)

    vi.setSystemTime('2027-04-02T12:00:00Z')

    expectError(await signedInApi.generateCards({ timeZone: 'UTC' }), 402, 'quota_exhausted')
  })

  it('excludes the usage of other users', async ({ api, signedInApi, pool }) => {
    const { sessionToken } = await createSession(pool, OTHER_EMAIL)
    await api.withToken(sessionToken).generateCards().expect(200)

    expect(await getUsedCount(signedInApi)).toBe(0)
  })

  it('excludes paid usage after a downgrade', async ({ signedInApi }) => {
    await signedInApi.generateCards({ ...MONTHLY, cardCount: 3 }).expect(200)

    expect(await getUsedCount(signedInApi)).toBe(0)
  })
})

describe('a paid quota', () => {
  it.for([
    [50, 'monthly'],
    [100, 'annual'],
  ])('is %i cards from the billing day on the %s plan', async ([limit, plan], { signedInApi }) => {
    const { body } = await signedInApi.getQuota({ ...MONTHLY, plan })

    expect(body).toMatchObject({ periodStart: '2027-03-05', periodEnd: '2027-04-05', limit })
  })

  it('reads the billing day in the time zone of the user', async ({ signedInApi }) => {
    const { body } = await signedInApi.getQuota({ ...MONTHLY, timeZone: 'Pacific/Honolulu' })

    expect(body.periodStart).toBe('2027-03-04')
  })

  it('follows the calendar month without purchasedAt', async ({ signedInApi }) => {
    const { body } = await signedInApi.getQuota({ plan: 'monthly' })

    expect(body.periodStart).toBe('2027-03-01')
  })

  it('excludes free usage after an upgrade', async ({ signedInApi }) => {
    await signedInApi.generateCards({ cardCount: 3 }).expect(200)

    expect(await getUsedCount(signedInApi, MONTHLY)).toBe(0)
  })

  it('renews on the billing day', async ({ signedInApi }) => {
    await signedInApi.generateCards(MONTHLY).expect(200)

    vi.setSystemTime('2027-04-05T00:00:00Z')

    expect(await getUsedCount(signedInApi, MONTHLY)).toBe(0)
  })

  it('reports no more than the limit after a change to a smaller plan', async ({ signedInApi }) => {
    await sendConcurrently(17, () => signedInApi.generateCards({ ...ANNUAL, cardCount: 3 }))

    expect(await getUsedCount(signedInApi, MONTHLY)).toBe(50)
  })
})

describe('when TRUST_CLIENT_PLAN is false', () => {
  it('GET /quota returns the free limit for a paid plan', async ({ startApp, session }) => {
    const api = await startApp({ trustClientPlan: false })

    const { body } = await api.withToken(session.sessionToken).getQuota(ANNUAL)

    expect(body.limit).toBe(3)
  })

  it('POST /generate applies the free limit to a paid plan', async ({ startApp, session }) => {
    const api = await startApp({ trustClientPlan: false })

    const { body } = await api.withToken(session.sessionToken).generateCards(ANNUAL)

    expect(body.quota).toMatchObject({ limit: 3, used: 1 })
  })
})
