import type { VideoCard } from '@/domain/cards/card'
import { NOW } from '@test/clock'
import { buildCard, buildScheduledCard, toTimestamp } from '@test/factories'

import { getHomeAgenda } from './homeAgenda'

const upcomingCard = buildScheduledCard('2027-01-12T09:00')
const dueCard = buildScheduledCard('2027-01-09T09:30')
const overdueCard = buildScheduledCard('2027-01-08T09:00')
const scriptedCard = buildCard()
const ideaCard = buildCard({ status: 'idea', script: '' })
const partlyFilmedCard = buildScheduledCard('2027-01-05T09:00', { status: 'shot' })

function getAgenda(cards: VideoCard[]) {
  return getHomeAgenda(cards, new Map([[partlyFilmedCard.id, 1]]), NOW)
}

function buildPost(localTime: string) {
  return buildCard({ status: 'shot', postAt: toTimestamp(localTime) })
}

describe('nextStep of getHomeAgenda', () => {
  function getNextStep(cards: VideoCard[]) {
    return getAgenda(cards).nextStep
  }

  it('prefers a card that became due in the last hour to an upcoming one', () => {
    expect(getNextStep([upcomingCard, dueCard])).toMatchObject({ kind: 'due', card: dueCard })
  })

  it('prefers an upcoming card to an overdue one', () => {
    expect(getNextStep([overdueCard, upcomingCard])).toMatchObject({
      kind: 'upcoming',
      card: upcomingCard,
    })
  })

  it('prefers an overdue card to an unscheduled one', () => {
    expect(getNextStep([scriptedCard, overdueCard])).toMatchObject({
      kind: 'overdue',
      card: overdueCard,
    })
  })

  it('prefers scheduling a script to writing one', () => {
    expect(getNextStep([ideaCard, scriptedCard])).toMatchObject({
      kind: 'schedule',
      card: scriptedCard,
    })
  })

  it('is writing a script when only ideas are left', () => {
    expect(getNextStep([ideaCard])).toMatchObject({ kind: 'write', card: ideaCard })
  })

  it('is the first card of a shoot in the planned order', () => {
    const secondCard = buildScheduledCard('2027-01-12T09:00', { shootOrder: 1 })

    expect(getNextStep([secondCard, upcomingCard])).toMatchObject({
      card: upcomingCard,
      laterCards: [secondCard],
    })
  })

  it('is finishing a partly filmed card when no other needs filming', () => {
    expect(getNextStep([partlyFilmedCard])).toEqual({ kind: 'finish', card: partlyFilmedCard })
  })

  it('is creating more cards when every card is shot', () => {
    expect(getNextStep([buildCard({ status: 'shot' })])).toMatchObject({ kind: 'createMore' })
  })

  it('is creating a first card when there are none', () => {
    expect(getNextStep([])).toMatchObject({ kind: 'createFirst' })
  })
})

describe('the card of nextStep', () => {
  it('is omitted from upcomingCards', () => {
    expect(getAgenda([upcomingCard, dueCard]).upcomingCards).toEqual([upcomingCard])
  })

  it('is omitted from unscheduledCards', () => {
    expect(getAgenda([ideaCard, scriptedCard]).unscheduledCards).toEqual([ideaCard])
  })

  it('is included in overdueShoots', () => {
    expect(getAgenda([overdueCard]).overdueShoots).toMatchObject([{ cards: [overdueCard] }])
  })
})

describe('the lists of getHomeAgenda', () => {
  it('orders overdue shoots from latest to earliest', () => {
    const earlierCard = buildScheduledCard('2027-01-05T09:00')

    expect(getAgenda([earlierCard, overdueCard]).overdueShoots).toMatchObject([
      { cards: [overdueCard] },
      { cards: [earlierCard] },
    ])
  })

  it('has a partly filmed card in partlyFilmedCards only', () => {
    expect(getAgenda([upcomingCard, partlyFilmedCard])).toMatchObject({
      partlyFilmedCards: [partlyFilmedCard],
      readyToPostCards: [],
      overdueShoots: [],
    })
  })

  it('has today’s posts and then the late ones in duePosts', () => {
    const latePost = buildPost('2027-01-08T18:00')
    const todayPost = buildPost('2027-01-09T23:59')

    expect(getAgenda([latePost, todayPost, buildPost('2027-01-10T00:00')]).duePosts).toEqual([
      todayPost,
      latePost,
    ])
  })

  it('has later posts and then undated shot cards in readyToPostCards', () => {
    const undatedCard = buildCard({ status: 'shot' })
    const laterPost = buildPost('2027-01-13T18:00')
    const cards = [undatedCard, buildPost('2027-01-09T18:00'), laterPost]

    expect(getAgenda(cards).readyToPostCards).toEqual([laterPost, undatedCard])
  })
})
