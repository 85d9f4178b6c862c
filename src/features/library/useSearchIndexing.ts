import { useEffect } from 'react'

import type { VideoCard } from '@/domain/cards/card'
import { cacheSearchText, isSearchTextCached } from '@/domain/cards/search'

const BATCH_SIZE = 50

/** Prepares the cards for search in batches between frames, so the first keystroke is fast. */
export function useSearchIndexing(cards: readonly VideoCard[]): void {
  useEffect(() => {
    const pendingCards = cards.filter((card) => !isSearchTextCached(card))
    let timer: ReturnType<typeof setTimeout> | undefined

    function scheduleNextBatch(): void {
      if (pendingCards.length === 0) return
      timer = setTimeout(() => {
        pendingCards.splice(0, BATCH_SIZE).forEach(cacheSearchText)
        scheduleNextBatch()
      })
    }

    scheduleNextBatch()
    return () => clearTimeout(timer)
  }, [cards])
}
