import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'

import type { VideoCard } from '@/domain/cards/card'
import { getCards, useCardStore } from '@/store/cardStore'
import { useClipStore } from '@/store/clipStore'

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

/** Returns the number of clips by card id. */
export function useClipCounts(): ReadonlyMap<string, number> {
  const clips = useClipStore()
  const clipCounts = new Map<string, number>()
  for (const { cardId } of clips.values()) {
    clipCounts.set(cardId, (clipCounts.get(cardId) ?? 0) + 1)
  }
  return clipCounts
}
