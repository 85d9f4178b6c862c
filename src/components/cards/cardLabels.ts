import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'

import type { VideoCard } from '@/domain/cards/card'
import { getPublicationTime } from '@/domain/cards/stage'
import { formatDuration } from '@/domain/dates'
import { estimateCardDurationSec } from '@/domain/script/speechDuration'
import { formatCount } from '@/domain/text'
import { formatDateTime, formatDay, formatShortDate, formatTime } from '@/services/locale'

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

interface StatusDetailOptions {
  clipCount: number
  now: Date
  /** Omits the weekday, which leaves room for a brand name. */
  isCompact: boolean
}

/** Returns the one fact that a list row shows beside the card's status. */
export function formatStatusDetail(
  card: VideoCard,
  { clipCount, now, isCompact }: StatusDetailOptions,
): string {
  if (card.status === 'published') {
    return formatShortDate(new Date(card.publishedAt ?? card.updatedAt), now)
  }
  if (card.status === 'archived') {
    const publishedAt = getPublicationTime(card)
    return publishedAt === null ? '' : `Published ${formatShortDate(new Date(publishedAt), now)}`
  }
  if (card.status === 'scheduled' && card.scheduledAt !== null) {
    const date = new Date(card.scheduledAt)
    return isCompact ? formatCompactDateTime(date, now) : formatDateTime(date, now)
  }
  if (card.postAt !== null) return `Post ${formatInlineDay(new Date(card.postAt), now)}`
  if (card.status === 'shot') {
    return clipCount > 0
      ? formatCount(clipCount, 'take')
      : formatShortDate(new Date(card.shotAt ?? card.updatedAt), now)
  }
  return card.steps.length > 0 ? formatCount(card.steps.length, 'step') : ''
}

function formatCompactDateTime(date: Date, now: Date): string {
  return hasRelativeLabel(date, now)
    ? formatDateTime(date, now)
    : `${formatShortDate(date, now)}, ${formatTime(date)}`
}

/** Returns a day to follow a verb: "today" or "Wed 13 Jan". */
export function formatInlineDay(date: Date, now: Date): string {
  const day = formatDay(date, now)
  return hasRelativeLabel(date, now) ? day.toLowerCase() : day
}

function hasRelativeLabel(date: Date, now: Date): boolean {
  return Math.abs(differenceInCalendarDays(date, now)) <= 1
}

/** Returns a row's second line: the hook, or the script when the hook already serves as title. */
export function getExcerpt({ title, hook, script }: VideoCard): string {
  if (hook.trim() === '') return 'No hook yet'
  const text = title.trim() === '' ? script : hook
  return text.trim().slice(0, MAX_EXCERPT_LENGTH) || 'No script yet'
}
