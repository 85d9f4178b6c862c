import type { VideoCard } from '@/domain/cards/card'
import { filterCards, type CardFilters } from '@/domain/cards/filters'
import { sortByStatusDate, sortNewestFirst } from '@/domain/cards/sorting'
import { useAllCards } from '@/hooks/useCards'
import { useSearchIndexing } from '@/hooks/useSearchIndexing'

interface LibraryCards {
  cards: VideoCard[]
  /** The cards that pass the filters, in display order. */
  matches: VideoCard[]
  /** Without a status filter, the number of archived cards that pass the other filters. */
  archivedMatchCount: number
}

/** Sorts before filtering, so that a keystroke in the search field does not sort every card again. */
export function useLibraryCards(filters: CardFilters): LibraryCards {
  const unsortedCards = useAllCards()
  const cards = sortNewestFirst(unsortedCards)
  useSearchIndexing(cards)

  return {
    cards,
    matches: sortByStatusDate(filterCards(cards, filters), filters.status),
    archivedMatchCount:
      filters.status === null ? filterCards(cards, { ...filters, status: 'archived' }).length : 0,
  }
}
