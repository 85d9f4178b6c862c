import { NOW } from '@test/clock'
import { buildCard, buildScheduledCard, buildSecondBrand } from '@test/factories'

import { groupShoots, scheduleShoot } from './shoots'

const SHOOT_TIME = '2027-01-12T09:00'
const SETTINGS = { scheduledAt: new Date(SHOOT_TIME) }

describe('groupShoots', () => {
  it('lists the cards of a shoot in the planned order', () => {
    const cards = [0, 1, 2, 3].map((shootOrder) => buildScheduledCard(SHOOT_TIME, { shootOrder }))

    expect(groupShoots([...cards].reverse())).toMatchObject([{ cards }])
  })

  it('separates two brands at the same time', () => {
    const salonCard = buildScheduledCard(SHOOT_TIME)
    const bakeryCard = buildScheduledCard(SHOOT_TIME, { brandId: buildSecondBrand().id })

    expect(groupShoots([bakeryCard, salonCard])).toMatchObject([
      { cards: [salonCard] },
      { cards: [bakeryCard] },
    ])
  })

  it('separates two times of one day', () => {
    const cards = [buildScheduledCard(SHOOT_TIME), buildScheduledCard('2027-01-12T09:30')]

    expect(groupShoots(cards)).toHaveLength(2)
  })

  it('excludes an archived card', () => {
    expect(groupShoots([buildScheduledCard(SHOOT_TIME, { status: 'archived' })])).toEqual([])
  })
})

describe('scheduleShoot', () => {
  it('appends cards to an existing shoot', () => {
    const allCards = [buildScheduledCard(SHOOT_TIME, { shootOrder: 4 })]

    const cards = scheduleShoot([buildCard(), buildCard()], SETTINGS, allCards, NOW)

    expect(cards.map((card) => card.shootOrder)).toEqual([5, 6])
  })

  it('keeps the position of a card that stays in its shoot', () => {
    const card = buildScheduledCard(SHOOT_TIME, { shootOrder: 1 })
    const allCards = [card, buildScheduledCard(SHOOT_TIME, { shootOrder: 2 })]

    expect(scheduleShoot([card], SETTINGS, allCards, NOW)).toMatchObject([{ shootOrder: 1 }])
  })

  it('reorders part of a shoot within the positions that it has', () => {
    const cards = [0, 1, 2].map((shootOrder) => buildScheduledCard(SHOOT_TIME, { shootOrder }))

    expect(scheduleShoot(cards.slice(0, 2).reverse(), SETTINGS, cards, NOW)).toMatchObject([
      { id: cards[1]?.id, shootOrder: 0 },
      { id: cards[0]?.id, shootOrder: 1 },
    ])
  })

  it('gives distinct positions to cards with equal shootOrder', () => {
    const cards = [buildScheduledCard(SHOOT_TIME), buildScheduledCard(SHOOT_TIME)]

    const scheduledCards = scheduleShoot(cards, SETTINGS, cards, NOW)

    expect(scheduledCards.map((card) => card.shootOrder)).toEqual([0, 1])
  })

  it('keeps each card’s reminder when reminderOffsetMin is undefined', () => {
    const cards = [0, 1440].map((reminderOffsetMin) => buildCard({ reminderOffsetMin }))

    const scheduledCards = scheduleShoot(cards, SETTINGS, cards, NOW)

    expect(scheduledCards.map((card) => card.reminderOffsetMin)).toEqual([0, 1440])
  })
})
