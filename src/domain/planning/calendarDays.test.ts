import type { VideoCard } from '@/domain/cards/card'
import { buildCard, buildScheduledCard, toTimestamp } from '@test/factories'

import { getCalendarDays } from './calendarDays'

function getDaysOf2027(cards: VideoCard[]) {
  return getCalendarDays(cards, new Date('2027-01-01T00:00'), new Date('2027-12-31T23:59'))
}

describe('getCalendarDays', () => {
  it.each([
    ['just after local midnight', '2027-01-11T23:10:00.000Z', '2027-01-12'],
    ['in the last minute of a month', '2027-01-31T22:59:00.000Z', '2027-01-31'],
    ['in the first minute of a month', '2027-01-31T23:00:00.000Z', '2027-02-01'],
    ['after the clocks go forward', '2027-03-28T22:30:00.000Z', '2027-03-29'],
    ['after the clocks go back', '2027-10-31T22:30:00.000Z', '2027-10-31'],
  ])('uses the local day of a card %s', (_description, scheduledAt, dayKey) => {
    const card = buildCard({ status: 'scheduled', scheduledAt })

    expect(getDaysOf2027([card])).toMatchObject([{ dayKey }])
  })

  it('orders the shoots of a day by time', () => {
    const afternoonCard = buildScheduledCard('2027-01-12T15:00')
    const morningCard = buildScheduledCard('2027-01-12T09:00', { status: 'shot' })

    expect(getDaysOf2027([afternoonCard, morningCard])).toMatchObject([
      { shoots: [{ cards: [morningCard] }, { cards: [afternoonCard] }] },
    ])
  })

  it('lists a card on the day of its shoot and on the day of its post', () => {
    const card = buildScheduledCard('2027-01-12T09:00', { postAt: toTimestamp('2027-01-15T18:00') })

    expect(getDaysOf2027([card])).toMatchObject([
      { dayKey: '2027-01-12', shoots: [{ cards: [card] }], posts: [] },
      { dayKey: '2027-01-15', shoots: [], posts: [{ card }] },
    ])
  })

  it('lists a published card on its publication date, not its posting date', () => {
    const card = buildCard({
      status: 'published',
      postAt: toTimestamp('2027-01-15T18:00'),
      publishedAt: toTimestamp('2027-01-08T12:00'),
    })

    expect(getDaysOf2027([card])).toMatchObject([{ dayKey: '2027-01-08' }])
  })

  it('excludes the cards outside the range', () => {
    const cards = [buildScheduledCard('2026-12-31T23:59'), buildScheduledCard('2028-01-01T00:00')]

    expect(getDaysOf2027(cards)).toEqual([])
  })

  it('excludes an archived card', () => {
    const card = buildScheduledCard('2027-01-12T09:00', {
      status: 'archived',
      postAt: toTimestamp('2027-01-15T18:00'),
    })

    expect(getDaysOf2027([card])).toEqual([])
  })
})
