import type { VideoCard } from '@/domain/cards/card'
import { toDayKey } from '@/domain/dates'
import { compareStrings } from '@/domain/text'

import { getPostTime } from './postingDates'
import { groupShoots, type Shoot } from './shoots'

export interface CalendarPost {
  card: VideoCard
  /** The posting time, or the publication time of a published card. */
  time: string
}

/** A local day that has a shoot or a post. Both lists are ordered by time. */
export interface CalendarDay {
  dayKey: string
  shoots: Shoot[]
  posts: CalendarPost[]
}

/** Returns the days with a shoot or a post from `start` to `end` inclusive, earliest first. */
export function getCalendarDays(
  cards: readonly VideoCard[],
  start: Date,
  end: Date,
): CalendarDay[] {
  const startTimestamp = start.toISOString()
  const endTimestamp = end.toISOString()
  const daysByKey = new Map<string, CalendarDay>()

  function isInRange(timestamp: string | null): timestamp is string {
    return timestamp !== null && timestamp >= startTimestamp && timestamp <= endTimestamp
  }

  function getOrCreateDay(timestamp: string): CalendarDay {
    const dayKey = toDayKey(new Date(timestamp))
    const day = daysByKey.get(dayKey) ?? { dayKey, shoots: [], posts: [] }
    daysByKey.set(dayKey, day)
    return day
  }

  const shoots = groupShoots(cards.filter((card) => isInRange(card.scheduledAt)))
  const posts = cards
    .flatMap((card) => {
      const time = getPostTime(card)
      return isInRange(time) ? [{ card, time }] : []
    })
    .sort((a, b) => compareStrings(a.time, b.time) || compareStrings(a.card.id, b.card.id))

  for (const shoot of shoots) getOrCreateDay(shoot.scheduledAt).shoots.push(shoot)
  for (const post of posts) getOrCreateDay(post.time).posts.push(post)
  return [...daysByKey.values()].sort((a, b) => compareStrings(a.dayKey, b.dayKey))
}
