import type { VideoCard } from '@/domain/cards/card'
import { NOW } from '@test/clock'
import { buildCard, buildScheduledCard } from '@test/factories'

import { getHomeAgenda } from './homeAgenda'

const upcomingCard = buildScheduledCard('2027-01-12T09:00')
const dueCard = buildScheduledCard('2027-01-09T09:30')
const overdueCard = buildScheduledCard('2027-01-08T09:00')
const scriptedCard = buildCard()
const ideaCard = buildCard({ status: 'idea', script: '' })

describe('nextStep of getHomeAgenda', () => {
  function getNextStep(cards: VideoCard[]) {
    return getHomeAgenda(cards, NOW).nextStep
  }

  it('prefers a card that became due in the last hour to an upcoming one', () => {
    expect(getNextStep([upcomingCard, dueCard])).toEqual({ kind: 'due', card: dueCard })
  })

  it('prefers an upcoming card to an overdue one', () => {
    expect(getNextStep([overdueCard, upcomingCard])).toEqual({
      kind: 'upcoming',
      card: upcomingCard,
    })
  })

  it('prefers an overdue card to an unscheduled one', () => {
    expect(getNextStep([scriptedCard, overdueCard])).toEqual({ kind: 'overdue', card: overdueCard })
  })

  it('prefers scheduling a script to writing one', () => {
    expect(getNextStep([ideaCard, scriptedCard])).toEqual({ kind: 'schedule', card: scriptedCard })
  })

  it('is writing a script when only ideas are left', () => {
    expect(getNextStep([ideaCard])).toEqual({ kind: 'write', card: ideaCard })
  })

  it('is creating more cards when every card is shot', () => {
    expect(getNextStep([buildCard({ status: 'shot' })])).toEqual({ kind: 'createMore' })
  })

  it('is creating a first card when there are none', () => {
    expect(getNextStep([])).toEqual({ kind: 'createFirst' })
  })
})

describe('the card of nextStep', () => {
  it('is omitted from upcomingCards', () => {
    expect(getHomeAgenda([upcomingCard, dueCard], NOW).upcomingCards).toEqual([upcomingCard])
  })

  it('is omitted from unscheduledCards', () => {
    expect(getHomeAgenda([ideaCard, scriptedCard], NOW).unscheduledCards).toEqual([ideaCard])
  })

  it('is included in overdueCards', () => {
    expect(getHomeAgenda([overdueCard], NOW).overdueCards).toEqual([overdueCard])
  })
})
