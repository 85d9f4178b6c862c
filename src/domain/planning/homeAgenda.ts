import type { VideoCard } from '@/domain/cards/card'

import {
  getOverdueCards,
  getOverdueCutoff,
  getReadyToPostCards,
  getUnscheduledCards,
  getUpcomingCards,
  type DatedCard,
} from './agenda'

export type NextStep =
  | { kind: 'upcoming' | 'due' | 'overdue'; card: DatedCard }
  | { kind: 'schedule' | 'write'; card: VideoCard }
  | { kind: 'createFirst' | 'createMore'; card?: undefined }

interface HomeAgenda {
  nextStep: NextStep
  /** Includes the card of `nextStep`, so that it can be rescheduled. The other lists omit it. */
  overdueCards: DatedCard[]
  upcomingCards: DatedCard[]
  unscheduledCards: VideoCard[]
  readyToPostCards: VideoCard[]
}

export function getHomeAgenda(cards: readonly VideoCard[], now: Date): HomeAgenda {
  const upcomingCards = getUpcomingCards(cards, getOverdueCutoff(now))
  const overdueCards = getOverdueCards(cards, now)
  const unscheduledCards = getUnscheduledCards(cards)

  /** In order of priority: due or upcoming, overdue, scripted, and then without a script. */
  function getNextStep(): NextStep {
    const [nextCard] = upcomingCards
    if (nextCard) {
      return { kind: new Date(nextCard.scheduledAt) > now ? 'upcoming' : 'due', card: nextCard }
    }
    if (overdueCards[0]) return { kind: 'overdue', card: overdueCards[0] }

    const scriptedCard = unscheduledCards.find((card) => card.script.trim() !== '')
    if (scriptedCard) return { kind: 'schedule', card: scriptedCard }
    if (unscheduledCards[0]) return { kind: 'write', card: unscheduledCards[0] }

    return { kind: cards.length === 0 ? 'createFirst' : 'createMore' }
  }

  const nextStep = getNextStep()
  return {
    nextStep,
    overdueCards,
    upcomingCards: upcomingCards.filter((card) => card !== nextStep.card),
    unscheduledCards: unscheduledCards.filter((card) => card !== nextStep.card),
    readyToPostCards: getReadyToPostCards(cards),
  }
}
