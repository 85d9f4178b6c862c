import fc from 'fast-check'
import { DateTime } from 'luxon'
import { describe, expect, it } from 'vitest'
import { computeQuotaStatus } from '../src/quota/rules.js'

fc.configureGlobal({ seed: 20270109, numRuns: 500 })

const EMPTY_HISTORY = { billingDay: null, purchasedAt: null, periodRestartedAt: null, entries: [] }

function getPeriodAt(instant, params) {
  const { quota } = computeQuotaStatus(EMPTY_HISTORY, params, new Date(instant))
  return { start: quota.periodStart, end: quota.periodEnd }
}

/** Searches in steps of 15 minutes, since daylight saving can skip or repeat midnight. */
function findFirstInstant(isoDate, timeZone) {
  let instant = DateTime.fromISO(`${isoDate}T02:00`, { zone: timeZone })
  while (instant.minus({ minutes: 15 }).toISODate() === isoDate) {
    instant = instant.minus({ minutes: 15 })
  }
  return instant.toMillis()
}

const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2036, 0) })

const timeZones = fc.oneof(
  fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
  // These change their clocks at midnight or by 30 minutes, or have the extreme offsets.
  fc.constantFrom(
    'America/Santiago',
    'America/Havana',
    'Asia/Beirut',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Etc/GMT+12',
  ),
)

const purchaseDates = fc
  .oneof(instants, fc.integer({ min: Date.UTC(2020, 0, 29), max: Date.UTC(2020, 1, 1) }))
  .map((instant) => new Date(instant).toISOString())

const quotaParams = fc.record({
  plan: fc.constantFrom('none', 'monthly', 'annual'),
  purchasedAt: purchaseDates,
  timeZone: timeZones,
})

function assertForEveryPeriod(assertion) {
  fc.assert(
    fc.property(instants, quotaParams, (now, params) => {
      assertion({ period: getPeriodAt(now, params), params, now })
    }),
  )
}

describe('every quota period', () => {
  it('contains the current instant', () => {
    assertForEveryPeriod(({ period, params, now }) => {
      expect(now).toBeGreaterThanOrEqual(findFirstInstant(period.start, params.timeZone))
      expect(now).toBeLessThan(findFirstInstant(period.end, params.timeZone))
    })
  })

  it('applies from its first to its last millisecond', () => {
    assertForEveryPeriod(({ period, params }) => {
      expect(getPeriodAt(findFirstInstant(period.start, params.timeZone), params)).toEqual(period)
      expect(getPeriodAt(findFirstInstant(period.end, params.timeZone) - 1, params)).toEqual(period)
    })
  })

  it('is followed by the next without a gap or overlap', () => {
    assertForEveryPeriod(({ period, params }) => {
      const nextPeriod = getPeriodAt(findFirstInstant(period.end, params.timeZone), params)

      expect(nextPeriod.start).toBe(period.end)
    })
  })

  it('lasts 28 to 31 days', () => {
    assertForEveryPeriod(({ period }) => {
      const { days } = DateTime.fromISO(period.end).diff(DateTime.fromISO(period.start), 'days')

      expect([28, 29, 30, 31]).toContain(Math.round(days))
    })
  })
})

describe('a billing day that a month lacks', () => {
  it.for([
    [31, '2027-02-27', '2027-01-31', '2027-02-28'],
    [31, '2027-02-28', '2027-02-28', '2027-03-31'],
    [31, '2027-04-30', '2027-04-30', '2027-05-31'],
    [30, '2028-02-29', '2028-02-29', '2028-03-30'],
    [29, '2027-03-01', '2027-02-28', '2027-03-29'],
  ])('day %i on %s gives the period from %s to %s', ([billingDay, today, start, end]) => {
    const params = { plan: 'monthly', purchasedAt: `2026-01-${billingDay}T12:00:00Z` }

    expect(getPeriodAt(today, params)).toEqual({ start, end })
  })
})
