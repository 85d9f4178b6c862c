import { endOfMonth } from 'date-fns/endOfMonth'
import { format } from 'date-fns/format'
import { startOfMonth } from 'date-fns/startOfMonth'

import type { VideoCard } from '@/domain/cards/card'
import type { ClipCounts } from '@/domain/clips/filmingProgress'
import { formatNumber } from '@/domain/text'

import { isOverdue } from './agenda'
import { getCalendarDays, type CalendarDay } from './calendarDays'
import { needsFilming } from './shoots'

const COUNT_LABELS = {
  overdue: 'overdue',
  toShoot: 'to shoot',
  shot: 'shot',
  toPost: 'to post',
  published: 'published',
}

type CountName = keyof typeof COUNT_LABELS

/** A card counts once for its shoot and once for its post. */
export type VideoCounts = Record<CountName, number>

export function countVideos(
  days: readonly CalendarDay[],
  clipCounts: ClipCounts,
  now: Date,
): VideoCounts {
  const counts = { overdue: 0, toShoot: 0, shot: 0, toPost: 0, published: 0 }
  for (const { shoots, posts } of days) {
    for (const card of shoots.flatMap((shoot) => shoot.cards)) {
      if (isOverdue(card, now)) counts.overdue += 1
      else if (needsFilming(card, clipCounts)) counts.toShoot += 1
      else counts.shot += 1
    }
    for (const { card } of posts) counts[card.status === 'published' ? 'published' : 'toPost'] += 1
  }
  return counts
}

/** Returns "4 to shoot, 1 to post", without the counts that are zero. */
export function formatVideoCounts(
  counts: VideoCounts,
  names: readonly CountName[] = ['overdue', 'toShoot', 'shot', 'toPost', 'published'],
): string {
  return names
    .filter((name) => counts[name] > 0)
    .map((name) => `${formatNumber(counts[name])} ${COUNT_LABELS[name]}`)
    .join(', ')
}

/** Returns what is left, as "January: 6 to shoot, 9 to post", or else what was done. */
export function formatMonthSummary(
  cards: readonly VideoCard[],
  month: Date,
  clipCounts: ClipCounts,
  now: Date,
): string {
  const days = getCalendarDays(cards, startOfMonth(month), endOfMonth(month))
  const counts = countVideos(days, clipCounts, now)
  const summary =
    formatVideoCounts({ ...counts, toShoot: counts.toShoot + counts.overdue }, [
      'toShoot',
      'toPost',
    ]) ||
    formatVideoCounts(counts, ['shot', 'published']) ||
    'nothing planned'
  return `${format(month, 'MMMM')}: ${summary}`
}
