import type { CardStatus, VideoCard } from './card'
import { searchCards } from './search'

/** A filter that is `null` is off. */
export interface CardFilters {
  query: string
  status: CardStatus | null
  brandId: string | null
  hasDate: boolean | null
  favouritesOnly: boolean
}

export const DEFAULT_FILTERS: CardFilters = {
  query: '',
  status: null,
  brandId: null,
  hasDate: null,
  favouritesOnly: false,
}

export function hasActiveFilters(filters: CardFilters): boolean {
  return (
    filters.query.trim() !== '' ||
    filters.status !== null ||
    filters.brandId !== null ||
    filters.hasDate !== null ||
    filters.favouritesOnly
  )
}

/** Returns the cards that pass every filter. Archived cards pass only under their own status. */
export function filterCards(cards: readonly VideoCard[], filters: CardFilters): VideoCard[] {
  const { query, status, brandId, hasDate, favouritesOnly } = filters
  const candidates = cards.filter(
    (card) =>
      (status === null ? card.status !== 'archived' : card.status === status) &&
      (brandId === null || card.brandId === brandId) &&
      (hasDate === null || hasDate === (card.scheduledAt !== null)) &&
      (!favouritesOnly || card.favourite),
  )
  return searchCards(candidates, query)
}
