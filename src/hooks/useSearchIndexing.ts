import { useEffect } from 'react'

import type { VideoCard } from '@/domain/cards/card'
import { indexCard, isCardIndexed } from '@/domain/cards/search'

const BATCH_SIZE = 40

/** Indexes the cards in batches between frames, so the first keystroke is fast. */
export function useSearchIndexing(cards: readonly VideoCard[]): void {
  useEffect(() => {
    const pendingCards = cards.filter((card) => !isCardIndexed(card))
    let timer: ReturnType<typeof setTimeout> | undefined

    function scheduleNextBatch(): void {
      if (pendingCards.length === 0) return
      timer = setTimeout(() => {
        pendingCards.splice(0, BATCH_SIZE).forEach(indexCard)
        scheduleNextBatch()
      })
    }

    scheduleNextBatch()
    return () => clearTimeout(timer)
  }, [cards])
}
