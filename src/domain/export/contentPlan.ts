import { CARD_STATUS_LABELS, getCardTitle, type VideoCard } from '@/domain/cards/card'
import type { DateFormatter } from '@/domain/dates'
import { compareStrings, truncateText } from '@/domain/text'

import { getPosting, type CardDocument } from './cardDocument'

export const MAX_EXPORT_CARD_COUNT = 100

const MAX_ROW_TITLE_LENGTH = 120
/** Sorts after every timestamp. */
const NO_DATE_SORT_KEY = '~'

/** One document of several cards: a table, then each card. */
export interface ContentPlan {
  documents: readonly CardDocument[]
  formatShortAbsoluteDateTime: DateFormatter['formatShortAbsoluteDateTime']
}

/** A date that the card does not have is an empty string. */
export interface ContentPlanRow {
  title: string
  brandName: string
  status: string
  shootDate: string
  /** The publication date, or else the posting date. */
  postDate: string
}

/** Sorts by publication or posting date, then in shooting order. Undated cards come last. */
export function sortForContentPlan(cards: readonly VideoCard[]): VideoCard[] {
  return [...cards].sort(
    (a, b) =>
      compareTimes(getPosting(a)?.time, getPosting(b)?.time) ||
      compareTimes(a.scheduledAt, b.scheduledAt) ||
      a.shootOrder - b.shootOrder,
  )
}

export function listBrandNames({ documents }: ContentPlan): string[] {
  return [...new Set(documents.map(({ brandName }) => brandName))]
}

export function getContentPlanRows({
  documents,
  formatShortAbsoluteDateTime,
}: ContentPlan): ContentPlanRow[] {
  function formatTime(time?: string | null): string {
    return time ? formatShortAbsoluteDateTime(new Date(time)) : ''
  }

  return documents.map(({ card, brandName }) => ({
    title: truncateText(getCardTitle(card).replace(/\s+/g, ' '), MAX_ROW_TITLE_LENGTH),
    brandName,
    status: CARD_STATUS_LABELS[card.status],
    shootDate: formatTime(card.scheduledAt),
    postDate: formatTime(getPosting(card)?.time),
  }))
}

function compareTimes(a?: string | null, b?: string | null): number {
  return compareStrings(a ?? NO_DATE_SORT_KEY, b ?? NO_DATE_SORT_KEY)
}
