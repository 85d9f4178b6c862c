import { NOW } from '@test/clock'
import { buildCard, buildScheduledCard, toTimestamp } from '@test/factories'

import { getSchedulableCards, getUpcomingCards, isOverdue } from './agenda'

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

describe('isOverdue', () => {
  it.each([
    ['2027-01-09T09:00', true],
    ['2027-01-09T09:01', false],
  ])('at 10:00 for a shoot at %s is %s', (localTime, expected) => {
    expect(isOverdue(buildScheduledCard(localTime), NOW)).toBe(expected)
  })

  it('is false for a shot card', () => {
    expect(isOverdue(buildScheduledCard('2027-01-08T09:00', { status: 'shot' }), NOW)).toBe(false)
  })
})

describe('getSchedulableCards', () => {
  it('returns the undated and overdue cards, most recently edited first', () => {
    const overdueCard = buildScheduledCard('2027-01-05T09:00')
    const ideaCard = buildCard({ status: 'idea', updatedAt: toTimestamp('2027-01-08T09:00') })
    const cards = [overdueCard, buildScheduledCard('2027-01-12T09:00'), ideaCard]

    expect(getSchedulableCards(cards, new Map(), NOW)).toEqual([ideaCard, overdueCard])
  })

  it('includes a shot card only when it is partly filmed', () => {
    const partlyFilmedCard = buildCard({ status: 'shot' })
    const cards = [partlyFilmedCard, buildCard({ status: 'shot' })]

    expect(getSchedulableCards(cards, new Map([[partlyFilmedCard.id, 1]]), NOW)).toEqual([
      partlyFilmedCard,
    ])
  })
})
