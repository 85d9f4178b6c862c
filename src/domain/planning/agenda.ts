import { addMonths } from 'date-fns/addMonths'
import { startOfMonth } from 'date-fns/startOfMonth'
import { subHours } from 'date-fns/subHours'

import { isUnshot, type VideoCard } from '@/domain/cards/card'
import { toDayKey } from '@/domain/dates'
import { compareStrings } from '@/domain/text'

const OVERDUE_GRACE_PERIOD_HOURS = 1

export interface DatedCard extends VideoCard {
  scheduledAt: string
}

function isOnCalendar(card: VideoCard): card is DatedCard {
  return card.scheduledAt !== null && card.status !== 'archived'
}

/** Ties are ordered by id, so that every screen and the widget select the same next card. */
function compareByScheduledAt(a: DatedCard, b: DatedCard): number {
  return compareStrings(a.scheduledAt, b.scheduledAt) || compareStrings(a.id, b.id)
}

/** Returns the unshot cards that are scheduled after `now`, earliest first. */
export function getUpcomingCards(cards: readonly VideoCard[], now: Date): DatedCard[] {
  const timestamp = now.toISOString()
  return cards
    .filter(isOnCalendar)
    .filter((card) => isUnshot(card) && card.scheduledAt > timestamp)
    .sort(compareByScheduledAt)
}

/** Returns the latest shoot time that is overdue at `now`. A later shoot may be in progress. */
export function getOverdueCutoff(now: Date): Date {
  return subHours(now, OVERDUE_GRACE_PERIOD_HOURS)
}

/** Returns the unshot cards that are overdue at `now`, latest first. */
export function getOverdueCards(cards: readonly VideoCard[], now: Date): DatedCard[] {
  const timestamp = getOverdueCutoff(now).toISOString()
  return cards
    .filter(isOnCalendar)
    .filter((card) => isUnshot(card) && card.scheduledAt <= timestamp)
    .sort((a, b) => compareByScheduledAt(b, a))
}

/** Returns the unarchived cards of the local month of `month` by day key, earliest first. */
export function groupCardsByDay(
  cards: readonly VideoCard[],
  month: Date,
): ReadonlyMap<string, DatedCard[]> {
  const start = startOfMonth(month).toISOString()
  const end = startOfMonth(addMonths(month, 1)).toISOString()
  const monthCards = cards
    .filter(isOnCalendar)
    .filter((card) => card.scheduledAt >= start && card.scheduledAt < end)
    .sort(compareByScheduledAt)

  const cardsByDay = new Map<string, DatedCard[]>()
  for (const card of monthCards) {
    const dayKey = toDayKey(new Date(card.scheduledAt))
    const dayCards = cardsByDay.get(dayKey) ?? []
    dayCards.push(card)
    cardsByDay.set(dayKey, dayCards)
  }
  return cardsByDay
}

/** Returns the unshot cards without a date, most recently edited first. */
export function getUnscheduledCards(cards: readonly VideoCard[]): VideoCard[] {
  return sortByLatestEdit(cards.filter((card) => isUnshot(card) && card.scheduledAt === null))
}

/** Returns the cards that are shot but not published, most recently edited first. */
export function getReadyToPostCards(cards: readonly VideoCard[]): VideoCard[] {
  return sortByLatestEdit(cards.filter((card) => card.status === 'shot'))
}

function sortByLatestEdit(cards: VideoCard[]): VideoCard[] {
  return cards.sort((a, b) => compareStrings(b.updatedAt, a.updatedAt))
}
