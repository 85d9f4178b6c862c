import type { VideoCard } from '@/domain/cards/card'
import { formatDuration } from '@/domain/dates'
import { estimateCardDurationSec } from '@/domain/script/speechDuration'
import { formatCount } from '@/domain/text'
import { formatDateTime, formatShortDate } from '@/services/locale'

const MAX_EXCERPT_LENGTH = 120

interface CardSummaryFields extends Pick<VideoCard, 'title' | 'hook' | 'script'> {
  steps: readonly unknown[]
}

/** Returns "Why your colour fades · 0:32 · 3 steps", without the parts that are empty. */
export function formatCardSummary(card: CardSummaryFields): string {
  const durationSec = estimateCardDurationSec(card)
  const parts = [
    card.title.trim(),
    durationSec > 0 && formatDuration(durationSec),
    card.steps.length > 0 && formatCount(card.steps.length, 'step'),
  ]
  return parts.filter(Boolean).join(' · ')
}

/** Returns the one fact that a list row shows beside the card's status. */
export function formatStatusDetail(card: VideoCard, clipCount: number, now: Date): string {
  if (card.status === 'published') {
    return formatShortDate(new Date(card.publishedAt ?? card.updatedAt), now)
  }
  if (card.status === 'shot') {
    return clipCount > 0
      ? formatCount(clipCount, 'take')
      : formatShortDate(new Date(card.shotAt ?? card.updatedAt), now)
  }
  if (card.scheduledAt && card.status !== 'archived') {
    return formatDateTime(new Date(card.scheduledAt), now)
  }
  return card.steps.length > 0 ? formatCount(card.steps.length, 'step') : ''
}

/** Returns a row's second line: the hook, or the script when the hook already serves as title. */
export function getExcerpt({ title, hook, script }: VideoCard): string {
  if (hook.trim() === '') return 'No hook yet'
  const text = title.trim() === '' ? script : hook
  return text.trim().slice(0, MAX_EXCERPT_LENGTH) || 'No script yet'
}
