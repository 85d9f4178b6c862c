import type { VideoCard } from '@/domain/cards/card'

import { getOverdueCards, getUnscheduledCards, getUpcomingCards, type DatedCard } from './agenda'

export type NextStep =
  | { kind: 'shoot'; card: DatedCard }
  | { kind: 'schedule' | 'write'; card: VideoCard }
  | { kind: 'createFirst' | 'createMore' }

/** Returns the most useful thing to do with `cards`: the one that is closest to a shoot. */
export function getNextStep(cards: readonly VideoCard[], now: Date): NextStep {
  const datedCard = getUpcomingCards(cards, now)[0] ?? getOverdueCards(cards, now)[0]
  if (datedCard) return { kind: 'shoot', card: datedCard }

  const unscheduledCards = getUnscheduledCards(cards)
  const scriptedCard = unscheduledCards.find((card) => card.script.trim() !== '')
  if (scriptedCard) return { kind: 'schedule', card: scriptedCard }

  const [ideaCard] = unscheduledCards
  if (ideaCard) return { kind: 'write', card: ideaCard }

  return { kind: cards.length === 0 ? 'createFirst' : 'createMore' }
}
