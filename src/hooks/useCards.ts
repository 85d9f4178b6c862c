import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'

import type { VideoCard } from '@/domain/cards/card'
import { getCards, useCardStore } from '@/store/state/cardStore'

export function useCard(cardId: string): VideoCard | undefined {
  return useCardStore((cards) => cards.get(cardId))
}

/**
 * Returns every card, in no particular order. The result stays the same while the screen is not
 * focused, so a keystroke in Card detail does not render the lists lower in the stack.
 */
export function useAllCards(): VideoCard[] {
  const isFocused = useIsFocused()
  const [lastFocusedCards, setLastFocusedCards] = useState(getCards)
  const cards = useCardStore((currentCards) => (isFocused ? currentCards : lastFocusedCards))
  if (cards !== lastFocusedCards) setLastFocusedCards(cards)
  return Array.from(cards.values())
}
