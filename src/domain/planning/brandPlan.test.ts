import type { VideoCard } from '@/domain/cards/card'
import { NOW } from '@test/clock'
import {
  BRAND_ID,
  buildBrand,
  buildCard,
  buildScheduledCard,
  buildSecondBrand,
  toTimestamp,
} from '@test/factories'

import {
  applyBrandPlan,
  createBrandPlans,
  moveCardId,
  type BrandPlan,
  type PlanSource,
} from './brandPlan'

function getIds(cards: VideoCard[]) {
  return cards.map((card) => card.id)
}

function buildSource(allCards: VideoCard[], overrides: Partial<PlanSource> = {}) {
  const brands = [buildBrand(), buildSecondBrand()]
  return { allCards, brands, clipCounts: new Map(), defaultReminderOffsetMin: 60, ...overrides }
}

describe('createBrandPlans', () => {
  function getPlans(cards: VideoCard[], overrides?: Partial<PlanSource>) {
    return createBrandPlans(getIds(cards), buildSource(cards, overrides), NOW)
  }

  it('defaults to a shoot tomorrow and three posting days a week', () => {
    expect(getPlans([buildCard()])).toMatchObject([
      {
        shootAt: new Date('2027-01-10T10:00'),
        reminderOffsetMin: 60,
        postingSchedule: { weekdays: [1, 3, 5], hours: 18, minutes: 0 },
      },
    ])
  })

  it('gives each brand its own plan on its own day', () => {
    const cards = [buildCard(), buildCard({ brandId: buildSecondBrand().id })]

    expect(getPlans(cards)).toMatchObject([
      { cardIds: [cards[0]?.id], shootAt: new Date('2027-01-10T10:00') },
      { cardIds: [cards[1]?.id], shootAt: new Date('2027-01-11T10:00') },
    ])
  })

  it.each(['published', 'archived'] as const)('skips a %s card', (status) => {
    expect(getPlans([buildCard({ status })])).toEqual([])
  })

  it('defaults to the one upcoming shoot of the selection', () => {
    const cards = [buildCard(), buildScheduledCard('2027-01-20T15:00', { reminderOffsetMin: 0 })]

    expect(getPlans(cards)).toMatchObject([
      { shootAt: new Date('2027-01-20T15:00'), reminderOffsetMin: 0 },
    ])
  })

  it('keeps the date of a shoot that started minutes ago', () => {
    const cards = [buildScheduledCard('2027-01-09T09:45')]

    expect(getPlans(cards)).toMatchObject([{ shootAt: new Date('2027-01-09T09:45') }])
  })

  it('does not add other cards to a shoot that has started', () => {
    const cards = [buildCard(), buildScheduledCard('2027-01-09T09:45')]

    expect(getPlans(cards)).toMatchObject([{ shootAt: new Date('2027-01-10T10:00') }])
  })

  it('does not merge several upcoming shoots', () => {
    const cards = [buildScheduledCard('2027-01-12T15:00'), buildScheduledCard('2027-01-20T15:00')]

    expect(getPlans(cards)).toMatchObject([{ shootAt: null }])
  })

  it('keeps the reminder of an overdue shoot', () => {
    const card = buildScheduledCard('2027-01-05T15:00', { reminderOffsetMin: 0 })

    expect(getPlans([card])).toMatchObject([{ reminderOffsetMin: 0 }])
  })

  it('keeps the start day of an earlier plan', () => {
    const card = buildCard({ postAt: toTimestamp('2027-02-01T18:00') })

    expect(getPlans([card])).toMatchObject([{ startDay: new Date('2027-02-01T00:00') }])
  })

  it('has no start day when a card has no posting date', () => {
    const cards = [buildCard({ postAt: toTimestamp('2027-02-01T18:00') }), buildCard()]

    expect(getPlans(cards)).toMatchObject([{ startDay: null }])
  })

  it('has no shoot when every card is filmed', () => {
    expect(getPlans([buildCard({ status: 'shot' })])).toMatchObject([{ shootAt: null }])
  })

  it('keeps the order of an earlier plan', () => {
    const firstCard = buildScheduledCard('2027-01-12T15:00', { shootOrder: 0 })
    const secondCard = buildScheduledCard('2027-01-12T15:00', { shootOrder: 1 })

    expect(getPlans([secondCard, firstCard])).toMatchObject([
      { cardIds: [firstCard.id, secondCard.id] },
    ])
  })
})

describe('applyBrandPlan', () => {
  /** The default is a shoot on Monday 11 January, with posts on Mondays and Wednesdays. */
  function planCards(
    cards: VideoCard[],
    plan: Partial<BrandPlan> = {},
    source = buildSource(cards),
  ) {
    const defaultPlan = {
      brandId: BRAND_ID,
      cardIds: getIds(cards),
      shootAt: new Date('2027-01-11T10:00'),
      reminderOffsetMin: 60,
      postingSchedule: { weekdays: [1, 3], hours: 18, minutes: 0 },
      startDay: null,
    }
    return applyBrandPlan({ ...defaultPlan, ...plan }, source, NOW)
  }

  it('schedules the cards in the order of the plan', () => {
    const shoot = { status: 'scheduled', scheduledAt: toTimestamp('2027-01-11T10:00') }

    expect(planCards([buildCard(), buildCard()])).toMatchObject([
      { ...shoot, shootOrder: 0 },
      { ...shoot, shootOrder: 1 },
    ])
  })

  it('starts posting after the day of the shoot', () => {
    expect(planCards([buildCard(), buildCard()]).map((card) => card.postAt)).toEqual(
      ['2027-01-13T18:00', '2027-01-18T18:00'].map(toTimestamp),
    )
  })

  it.each([
    ['skips the day of a planned post', { postAt: toTimestamp('2027-01-13T09:00') }, '18'],
    [
      'skips the day of a publication',
      { status: 'published', publishedAt: toTimestamp('2027-01-13T09:00') },
      '18',
    ],
    [
      'uses the day of an archived post',
      { status: 'archived', postAt: toTimestamp('2027-01-13T09:00') },
      '13',
    ],
    [
      'uses the day of another brand’s post',
      { brandId: buildSecondBrand().id, postAt: toTimestamp('2027-01-13T09:00') },
      '13',
    ],
  ] as const)('%s', (_title, otherCardFields, expectedDay) => {
    const card = buildCard()
    const source = buildSource([card, buildCard(otherCardFields)])

    expect(planCards([card], {}, source)).toMatchObject([
      { postAt: toTimestamp(`2027-01-${expectedDay}T18:00`) },
    ])
  })

  it('posts only filmed cards before the shoot when startDay is earlier', () => {
    const cards = [buildCard({ status: 'shot' }), buildCard()]
    const plan = { shootAt: new Date('2027-01-19T10:00'), startDay: new Date('2027-01-10T00:00') }

    expect(planCards(cards, plan).map((card) => card.postAt)).toEqual(
      ['2027-01-11T18:00', '2027-01-20T18:00'].map(toTimestamp),
    )
  })

  it('keeps the shoot date of a fully filmed card', () => {
    const card = buildScheduledCard('2027-01-05T10:00', { status: 'shot' })

    expect(planCards([card])).toMatchObject([{ scheduledAt: card.scheduledAt }])
  })

  it('gives a partly filmed card the new shoot and keeps its status', () => {
    const card = buildScheduledCard('2027-01-05T10:00', { status: 'shot' })
    const source = buildSource([card], { clipCounts: new Map([[card.id, 1]]) })

    expect(planCards([card], {}, source)).toMatchObject([
      { status: 'shot', scheduledAt: toTimestamp('2027-01-11T10:00'), reminderOffsetMin: 60 },
    ])
  })

  it('changes no status with posting days only', () => {
    expect(planCards([buildCard()], { shootAt: null })).toMatchObject([
      { status: 'scripted', scheduledAt: null, postAt: toTimestamp('2027-01-11T18:00') },
    ])
  })

  it('keeps a posting date when no weekday is chosen', () => {
    const card = buildCard({ postAt: toTimestamp('2027-01-30T09:00') })
    const postingSchedule = { weekdays: [], hours: 18, minutes: 0 }

    expect(planCards([card], { postingSchedule })).toMatchObject([{ postAt: card.postAt }])
  })
})

describe('moveCardId', () => {
  it.each([
    [0, ['b', 'a', 'c']],
    [2, ['a', 'c', 'b']],
    [-1, ['a', 'b', 'c']],
    [3, ['a', 'b', 'c']],
  ])('with toIndex %i returns %j', (toIndex, expected) => {
    expect(moveCardId(['a', 'b', 'c'], 'b', toIndex)).toEqual(expected)
  })
})
