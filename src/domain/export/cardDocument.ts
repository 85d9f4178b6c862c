import type { VideoCard } from '@/domain/cards/card'
import { formatDuration, type DateFormatter } from '@/domain/dates'
import { estimateCardDurationSec } from '@/domain/script/speechDuration'

/** What the PDF and the plain text are built from. */
export interface CardDocument {
  card: VideoCard
  brandName: string
  formatAbsoluteDateTime: DateFormatter['formatAbsoluteDateTime']
}

interface DocumentDetail {
  label: string
  value: string
}

/** Returns the shoot date and the speaking time, where the card has them. */
export function getDocumentDetails({
  card,
  formatAbsoluteDateTime,
}: CardDocument): DocumentDetail[] {
  const details: DocumentDetail[] = []
  if (card.scheduledAt !== null) {
    details.push({ label: 'Shoot on', value: formatAbsoluteDateTime(new Date(card.scheduledAt)) })
  }
  const durationSec = estimateCardDurationSec(card)
  if (durationSec > 0) details.push({ label: 'Speaking time', value: formatDuration(durationSec) })
  return details
}
