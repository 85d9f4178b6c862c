import { toDayKey } from '@/domain/dates'
import { NOW } from '@test/clock'
import { buildCard, buildClip } from '@test/factories'

import { countAiCardsPerMonth, countShotsPerWeek, type PeriodCount } from './timeSeries'

const SUNDAY = 0
const MONDAY = 1

function indexByDay(periods: PeriodCount[]) {
  return Object.fromEntries(periods.map(({ start, count }) => [toDayKey(start), count]))
}

describe('countAiCardsPerMonth', () => {
  it('returns the last six months, with zero for an empty one', () => {
    const cards = ['2026-07-20', '2026-10-05', '2026-10-25', '2027-01-04'].map((day) =>
      buildCard({ createdAt: `${day}T09:00:00.000Z` }),
    )

    expect(indexByDay(countAiCardsPerMonth(cards, NOW))).toEqual({
      '2026-08-01': 0,
      '2026-09-01': 0,
      '2026-10-01': 2,
      '2026-11-01': 0,
      '2026-12-01': 0,
      '2027-01-01': 1,
    })
  })

  it('starts a month at local midnight', () => {
    const cards = [buildCard({ createdAt: '2026-12-31T23:00:00.000Z' })]

    expect(indexByDay(countAiCardsPerMonth(cards, NOW))).toMatchObject({
      '2026-12-01': 0,
      '2027-01-01': 1,
    })
  })

  it('excludes manual cards and duplicates', () => {
    const cards = [buildCard({ source: 'manual' }), buildCard({ source: 'duplicate' })]

    expect(indexByDay(countAiCardsPerMonth(cards, NOW))).toMatchObject({ '2027-01-01': 0 })
  })
})

describe('countShotsPerWeek', () => {
  it('returns the last eight weeks, with zero for an empty one', () => {
    const cards = [
      buildCard({ status: 'shot', shotAt: '2026-12-23T09:00:00.000Z' }),
      buildCard({ shotAt: null }),
    ]

    const counts = countShotsPerWeek({ cards, clips: [] }, NOW, MONDAY).map(({ count }) => count)

    expect(counts).toEqual([0, 0, 0, 0, 0, 1, 0, 0])
  })

  it.each([
    [MONDAY, '2026-12-28'],
    [SUNDAY, '2027-01-03'],
  ] as const)(
    'with firstWeekday %i, counts Sunday 3 January in the week of %s',
    (firstWeekday, day) => {
      const cards = [buildCard({ status: 'shot', shotAt: '2027-01-03T09:00:00.000Z' })]

      expect(indexByDay(countShotsPerWeek({ cards, clips: [] }, NOW, firstWeekday))).toMatchObject({
        [day]: 1,
      })
    },
  )

  it.each(['shot', 'scheduled'])('counts a %s card once in each week with a clip', (status) => {
    const card = buildCard({ status, shotAt: '2026-12-01T09:00:00.000Z' })
    const clips = ['2026-12-22', '2026-12-23', '2027-01-09'].map((day) =>
      buildClip(card.id, { recordedAt: `${day}T08:00:00.000Z` }),
    )

    const weeks = countShotsPerWeek({ cards: [card], clips }, NOW, MONDAY)

    expect(weeks.map(({ count }) => count)).toEqual([0, 0, 0, 0, 0, 1, 0, 1])
  })

  it.each([
    ['kept', 1],
    ['recording', 0],
  ])('counts a clip in the state %s %i times', (state, expectedCount) => {
    const card = buildCard()
    const clips = [buildClip(card.id, { state, recordedAt: NOW.toISOString() })]

    const weeks = countShotsPerWeek({ cards: [card], clips }, NOW, MONDAY)

    expect(weeks.at(-1)?.count).toBe(expectedCount)
  })

  it.each([
    ['scheduled', 1],
    ['scripted', 0],
  ])('counts the shotAt of a card that was set back to %s %i times', (status, expectedCount) => {
    const cards = [buildCard({ status, shotAt: NOW.toISOString() })]

    expect(countShotsPerWeek({ cards, clips: [] }, NOW, MONDAY).at(-1)?.count).toBe(expectedCount)
  })

  it('starts a week at local midnight before a daylight saving change', () => {
    const cards = [buildCard({ status: 'shot', shotAt: '2027-03-21T22:30:00.000Z' })]

    const weeks = countShotsPerWeek(
      { cards, clips: [] },
      new Date('2027-04-02T09:00:00.000Z'),
      MONDAY,
    )

    expect(indexByDay(weeks)).toMatchObject({ '2027-03-15': 1, '2027-03-22': 0 })
  })
})
