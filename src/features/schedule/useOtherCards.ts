import type { VideoCard } from '@/domain/cards/card'
import { useAllCards } from '@/hooks/useCards'

export function useOtherCards(cardIds: readonly string[]): VideoCard[] {
  const cards = useAllCards()
  const excludedIds = new Set(cardIds)
  return cards.filter((card) => !excludedIds.has(card.id))
}
