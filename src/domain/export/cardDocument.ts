import type { VideoCard } from '@/domain/cards/card'
import { getPublicationTime } from '@/domain/cards/stage'
import { formatTakeName, type Take } from '@/domain/clips/takes'
import { formatDuration, type DateFormatter } from '@/domain/dates'
import { isPendingPost } from '@/domain/planning/postingDates'
import { estimateCardDurationSec } from '@/domain/script/speechDuration'

/** What the PDF and the plain text are built from. */
export interface CardDocument {
  card: VideoCard
  brandName: string
  takes?: readonly Take[]
  formatAbsoluteDateTime: DateFormatter['formatAbsoluteDateTime']
}

interface DocumentDetail {
  label: string
  value: string
}

/** Returns the shoot date, the posting date and the speaking time, where the card has them. */
export function getDocumentDetails({
  card,
  formatAbsoluteDateTime,
}: CardDocument): DocumentDetail[] {
  const details: DocumentDetail[] = []
  if (card.scheduledAt !== null) {
    details.push({ label: 'Shoot on', value: formatAbsoluteDateTime(new Date(card.scheduledAt)) })
  }
  const posting = getPosting(card)
  if (posting !== null) {
    details.push({ label: posting.label, value: formatAbsoluteDateTime(new Date(posting.time)) })
  }
  const durationSec = estimateCardDurationSec(card)
  if (durationSec > 0) details.push({ label: 'Speaking time', value: formatDuration(durationSec) })
  return details
}

/** Returns when the card was published, also if it is archived, or else when it is to be posted. */
export function getPosting(card: VideoCard): { label: string; time: string } | null {
  const publishedAt = getPublicationTime(card)
  if (publishedAt !== null) return { label: 'Published on', time: publishedAt }
  return isPendingPost(card) ? { label: 'Post on', time: card.postAt } : null
}

/** Returns a line such as "Step 2 · Take 3 · 0:09" for each starred take, in the steps' order. */
export function formatStarredTakes({ takes = [] }: CardDocument): string {
  return takes
    .filter((take) => take.isStarred)
    .sort((a, b) => (a.stepNumber ?? 0) - (b.stepNumber ?? 0))
    .map((take) => {
      const line = `${formatTakeName(take)} · ${formatDuration(take.clip.durationSec)}`
      return take.stepId === null ? `Whole video · ${line}` : line
    })
    .join('\n')
}
