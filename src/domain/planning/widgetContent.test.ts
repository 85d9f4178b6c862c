import { addDays } from 'date-fns/addDays'
import { addHours } from 'date-fns/addHours'
import fc from 'fast-check'

import { FREE_ENTITLEMENT } from '@/domain/billing/entitlement'
import { CARD_STATUSES, type VideoCard } from '@/domain/cards/card'
import { NOW } from '@test/clock'
import {
  buildBrand,
  buildCard,
  buildProEntitlement,
  buildScheduledCard,
  buildWidgetCardContent,
  toTimestamp,
  WIDGET_CARD_ID,
} from '@test/factories'

import {
  buildWidgetTimeline,
  findTimelineContent,
  getWidgetContent,
  MAX_TIMELINE_CARDS,
} from './widgetContent'

function buildSource(cards: VideoCard[], entitlement = buildProEntitlement({ expiresAt: null })) {
  return { cards, brands: [buildBrand()], entitlement }
}

describe('getWidgetContent', () => {
  it('returns the earliest future card that is not shot', () => {
    const cards = [
      buildScheduledCard('2027-01-08T09:00'),
      buildScheduledCard('2027-01-10T09:00', { status: 'shot' }),
      buildScheduledCard('2027-01-13T09:00'),
      buildScheduledCard('2027-01-12T09:00', { id: WIDGET_CARD_ID }),
    ]

    expect(getWidgetContent(buildSource(cards), NOW)).toEqual(
      buildWidgetCardContent('2027-01-12T09:00'),
    )
  })

  it('returns the first card of a shoot in the planned order', () => {
    const cards = [3, 2, 1, 0].map((shootOrder) =>
      buildScheduledCard('2027-01-12T09:00', { shootOrder, title: `Video ${shootOrder + 1}` }),
    )

    expect(getWidgetContent(buildSource(cards), NOW)).toMatchObject({ title: 'Video 1' })
  })

  it('returns the empty state when no card is scheduled', () => {
    expect(getWidgetContent(buildSource([buildCard()]), NOW)).toEqual({ kind: 'empty' })
  })

  it('returns the upgrade message for a free user', () => {
    const source = buildSource([buildScheduledCard('2027-01-12T09:00')], FREE_ENTITLEMENT)

    expect(getWidgetContent(source, NOW)).toEqual({ kind: 'upgrade' })
  })
})

describe('buildWidgetTimeline', () => {
  it('equals getWidgetContent at any later time when the subscription does not renew', () => {
    const timeArbitrary = fc.integer({ min: 0, max: 96 }).map((hours) => addHours(NOW, hours))
    const timestampArbitrary = timeArbitrary.map((time) => time.toISOString())
    const cardArbitrary = fc
      .record({ status: fc.constantFrom(...CARD_STATUSES), scheduledAt: timestampArbitrary })
      .map(buildCard)

    fc.assert(
      fc.property(
        fc.array(cardArbitrary),
        timestampArbitrary,
        timeArbitrary,
        (cards, expiresAt, time) => {
          const source = buildSource(cards, buildProEntitlement({ expiresAt, willRenew: false }))

          const timeline = buildWidgetTimeline(source, NOW)

          expect(findTimelineContent(timeline, time)).toEqual(getWidgetContent(source, time))
        },
      ),
    )
  })

  it.each([
    ['2027-01-19T09:59', 'card'],
    ['2027-01-19T10:00', 'stale'],
    ['2027-02-19T10:00', 'stale'],
  ])('at %s has the kind %s when a renewal was due on 16 January', (localTime, kind) => {
    const source = buildSource(
      [buildScheduledCard('2027-02-20T09:00')],
      buildProEntitlement({ willRenew: true }),
    )

    const timeline = buildWidgetTimeline(source, NOW)

    expect(findTimelineContent(timeline, new Date(localTime)).kind).toBe(kind)
  })

  it('has an entry at each local midnight that changes the relative day', () => {
    const timeline = buildWidgetTimeline(buildSource([buildScheduledCard('2027-01-14T09:00')]), NOW)

    expect(timeline.map((entry) => entry.startsAt)).toEqual(
      ['2027-01-09T10:00', '2027-01-13T00:00', '2027-01-14T00:00', '2027-01-14T09:00'].map(
        toTimestamp,
      ),
    )
  })

  it('ends as stale, not empty, when more cards are scheduled than it holds', () => {
    const cards = Array.from({ length: MAX_TIMELINE_CARDS + 1 }, (_, index) =>
      buildCard({ status: 'scheduled', scheduledAt: addDays(NOW, index + 1).toISOString() }),
    )

    const timeline = buildWidgetTimeline(buildSource(cards), NOW)

    expect(timeline.at(-1)?.content).toEqual({ kind: 'stale' })
  })
})

describe('findTimelineContent', () => {
  it('returns the first entry when the clock was set back', () => {
    const timeline = buildWidgetTimeline(buildSource([]), NOW)

    expect(findTimelineContent(timeline, addHours(NOW, -1))).toEqual({ kind: 'empty' })
  })
})
