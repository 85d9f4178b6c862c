import { NOW } from '@test/clock'
import { buildCard, buildScheduledCard, toTimestamp } from '@test/factories'

import {
  getOverdueCards,
  getReadyToPostCards,
  getUnscheduledCards,
  getUpcomingCards,
  groupCardsByDay,
} from './agenda'

describe('getUpcomingCards', () => {
  it('orders future cards from earliest to latest', () => {
    const laterCard = buildScheduledCard('2027-01-12T09:00')
    const earlierCard = buildScheduledCard('2027-01-09T16:30')

    expect(getUpcomingCards([laterCard, earlierCard], NOW)).toEqual([earlierCard, laterCard])
  })

  it.each(['shot', 'published', 'archived'] as const)('excludes a %s card', (status) => {
    expect(getUpcomingCards([buildScheduledCard('2027-01-12T09:00', { status })], NOW)).toEqual([])
  })

  it('orders cards with the same time independently of the input order', () => {
    const first = buildScheduledCard('2027-01-12T09:00')
    const second = buildScheduledCard('2027-01-12T09:00')

    expect(getUpcomingCards([first, second], NOW)).toEqual(getUpcomingCards([second, first], NOW))
  })
})

describe('getOverdueCards', () => {
  it('orders past cards from latest to earliest', () => {
    const earlierCard = buildScheduledCard('2027-01-05T09:00')
    const laterCard = buildScheduledCard('2027-01-08T09:00')

    expect(getOverdueCards([earlierCard, laterCard], NOW)).toEqual([laterCard, earlierCard])
  })

  it('includes a card from exactly one hour after its time', () => {
    const overdueCard = buildScheduledCard('2027-01-09T09:00')
    const dueCard = buildScheduledCard('2027-01-09T09:01')

    expect(getOverdueCards([overdueCard, dueCard], NOW)).toEqual([overdueCard])
  })

  it('excludes a shot card', () => {
    expect(
      getOverdueCards([buildScheduledCard('2027-01-08T09:00', { status: 'shot' })], NOW),
    ).toEqual([])
  })
})

describe('groupCardsByDay', () => {
  it.each([
    ['just after local midnight', '2027-01-11T23:10:00.000Z', '2027-01-12'],
    ['in the last minute of a month', '2027-01-31T22:59:00.000Z', '2027-01-31'],
    ['in the first minute of a month', '2027-01-31T23:00:00.000Z', '2027-02-01'],
    ['after the clocks go forward', '2027-03-28T22:30:00.000Z', '2027-03-29'],
    ['after the clocks go back', '2027-10-31T22:30:00.000Z', '2027-10-31'],
  ])('uses the local day of a card %s', (_description, scheduledAt, dayKey) => {
    const card = buildCard({ status: 'scheduled', scheduledAt })

    const cardsByDay = groupCardsByDay([card], new Date(scheduledAt))

    expect([...cardsByDay.keys()]).toEqual([dayKey])
  })

  it('orders the cards of a day by time', () => {
    const afternoonCard = buildScheduledCard('2027-01-12T15:00')
    const morningCard = buildScheduledCard('2027-01-12T09:00', { status: 'shot' })

    const cardsByDay = groupCardsByDay([afternoonCard, morningCard], NOW)

    expect(cardsByDay.get('2027-01-12')).toEqual([morningCard, afternoonCard])
  })

  it('excludes the cards of other months', () => {
    const cards = [buildScheduledCard('2026-12-31T23:59'), buildScheduledCard('2027-02-01T00:00')]

    expect(groupCardsByDay(cards, NOW).size).toBe(0)
  })

  it('excludes an archived card', () => {
    expect(
      groupCardsByDay([buildScheduledCard('2027-01-12T09:00', { status: 'archived' })], NOW).size,
    ).toBe(0)
  })
})

describe('getUnscheduledCards', () => {
  it('returns the unshot cards without a date, most recently edited first', () => {
    const olderCard = buildCard({ updatedAt: toTimestamp('2027-01-01T09:00') })
    const newerCard = buildCard({ status: 'idea', updatedAt: toTimestamp('2027-01-08T09:00') })
    const cards = [
      olderCard,
      buildCard({ status: 'shot' }),
      buildScheduledCard('2027-01-12T09:00'),
      newerCard,
    ]

    expect(getUnscheduledCards(cards)).toEqual([newerCard, olderCard])
  })
})

describe('getReadyToPostCards', () => {
  it('returns only the cards that are shot and not published', () => {
    const shotCard = buildCard({ status: 'shot' })

    expect(
      getReadyToPostCards([buildCard(), shotCard, buildCard({ status: 'published' })]),
    ).toEqual([shotCard])
  })
})
