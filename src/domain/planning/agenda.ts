import { isSameDay } from 'date-fns/isSameDay'
import { subHours } from 'date-fns/subHours'

import { isUnshot, type VideoCard } from '@/domain/cards/card'
import type { ClipCounts } from '@/domain/clips/filmingProgress'
import { compareStrings } from '@/domain/text'

import { compareByShoot, hasShootDate, needsFilming, type DatedCard } from './shoots'
import { getDefaultShootTime } from './shootTime'

const OVERDUE_GRACE_PERIOD_HOURS = 1

/** Returns the unshot cards that are scheduled after `now`, earliest first. */
export function getUpcomingCards(cards: readonly VideoCard[], now: Date): DatedCard[] {
  const timestamp = now.toISOString()
  return cards
    .filter(hasShootDate)
    .filter((card) => isUnshot(card) && card.scheduledAt > timestamp)
    .sort(compareByShoot)
}

/** Returns the time of the first upcoming shoot of `cards` on `day`, or else the default time. */
export function getShootTimeOnDay(cards: readonly VideoCard[], day: Date, now: Date): Date {
  const card = getUpcomingCards(cards, now).find(({ scheduledAt }) => isSameDay(scheduledAt, day))
  return card ? new Date(card.scheduledAt) : getDefaultShootTime(day, now)
}

/** Returns the latest shoot time that is overdue at `now`. A later shoot may be in progress. */
export function getOverdueCutoff(now: Date): Date {
  return subHours(now, OVERDUE_GRACE_PERIOD_HOURS)
}

export function isOverdue(card: VideoCard, now: Date): boolean {
  return isUnshot(card) && hasShootDate(card) && new Date(card.scheduledAt) <= getOverdueCutoff(now)
}

/** Returns the cards that need filming and have no shoot ahead, most recently edited first. */
export function getSchedulableCards(
  cards: readonly VideoCard[],
  clipCounts: ClipCounts,
  now: Date,
): VideoCard[] {
  const cutoff = getOverdueCutoff(now).toISOString()
  return sortByLatestEdit(
    cards
      .filter((card) => needsFilming(card, clipCounts))
      .filter(({ scheduledAt }) => scheduledAt === null || scheduledAt <= cutoff),
  )
}

export function sortByLatestEdit(cards: readonly VideoCard[]): VideoCard[] {
  return [...cards].sort((a, b) => compareStrings(b.updatedAt, a.updatedAt))
}
