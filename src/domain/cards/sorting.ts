import { compareStrings } from '@/domain/text'

import type { CardStatus, VideoCard } from './card'

/** The id breaks ties, because storage returns cards in any order. */
export function sortNewestFirst(cards: readonly VideoCard[]): VideoCard[] {
  return [...cards].sort(
    (a, b) => compareStrings(b.createdAt, a.createdAt) || compareStrings(a.id, b.id),
  )
}

/** Orders cards of one status by the date of that status. Other lists keep their order. */
export function sortByStatusDate(cards: VideoCard[], status: CardStatus | null): VideoCard[] {
  switch (status) {
    case 'scheduled':
      return [...cards].sort(
        (a, b) => compareStrings(a.scheduledAt, b.scheduledAt) || a.shootOrder - b.shootOrder,
      )
    case 'shot':
      return [...cards].sort((a, b) => compareStrings(b.shotAt, a.shotAt))
    case 'published':
      return [...cards].sort((a, b) => compareStrings(b.publishedAt, a.publishedAt))
    default:
      return cards
  }
}
