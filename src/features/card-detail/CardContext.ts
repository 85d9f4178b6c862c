import { createContext, use } from 'react'

import type { VideoCard } from '@/domain/cards/card'
import { useCardStore } from '@/store/state/cardStore'

/** A snapshot of the open card. It supplies the id, and the content once the card is deleted. */
export const CardContext = createContext<VideoCard | null>(null)

/** Subscribes to one value of the open card, so that an edit renders only the parts that show it. */
export function useCardSelector<T>(select: (card: VideoCard) => T): T {
  const snapshot = use(CardContext)
  if (snapshot === null) throw new Error('useCardSelector requires a CardContext provider')
  return useCardStore((cards) => select(cards.get(snapshot.id) ?? snapshot))
}

export function useCardField<Name extends keyof VideoCard>(name: Name): VideoCard[Name] {
  return useCardSelector((card) => card[name])
}

/** Returns the whole card while a sheet that needs it is open, and otherwise `null`. */
export function useSheetCard(isSheetOpen: boolean): VideoCard | null {
  return useCardSelector((card) => (isSheetOpen ? card : null))
}
