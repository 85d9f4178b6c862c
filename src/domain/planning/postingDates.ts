import { addDays } from 'date-fns/addDays'
import { max } from 'date-fns/max'
import { set } from 'date-fns/set'
import { startOfDay } from 'date-fns/startOfDay'

import type { BrandProfile } from '@/domain/brands/brand'
import type { VideoCard } from '@/domain/cards/card'
import type { ClipCounts } from '@/domain/clips/filmingProgress'
import { toDayKey } from '@/domain/dates'
import { compareStrings } from '@/domain/text'

import { needsFilming } from './shoots'

export const DEFAULT_POSTING_TIME = { hours: 18, minutes: 0 }
const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6]

export type PostingSchedule = NonNullable<BrandProfile['postingSchedule']>

/** A card that has a posting date and is neither published nor archived. */
export interface PendingPost extends VideoCard {
  postAt: string
}

export function isPlannable({ status }: VideoCard): boolean {
  return status !== 'published' && status !== 'archived'
}

export function isPendingPost(card: VideoCard): card is PendingPost {
  return card.postAt !== null && isPlannable(card)
}

/** Returns the pending posts, earliest first. */
export function getPendingPosts(cards: readonly VideoCard[]): PendingPost[] {
  return cards
    .filter(isPendingPost)
    .sort((a, b) => compareStrings(a.postAt, b.postAt) || compareStrings(a.id, b.id))
}

/** A post is late from the day after its posting date. */
export function isPostLate({ postAt }: PendingPost, now: Date): boolean {
  return new Date(postAt) < startOfDay(now)
}

export function isPostBeforeShoot(post: PendingPost, clipCounts: ClipCounts): boolean {
  return (
    needsFilming(post, clipCounts) && post.scheduledAt !== null && post.postAt <= post.scheduledAt
  )
}

/** Returns when the card was published or is to be posted. An archived card has no such time. */
export function getPostTime(card: VideoCard): string | null {
  if (card.status === 'published') return card.publishedAt
  return isPendingPost(card) ? card.postAt : null
}

export function getNextDayStart(date: Date | string): Date {
  return startOfDay(addDays(date, 1))
}

/** Returns `minTime`, or the day after the shoot that `card` still needs when that is later. */
export function getEarliestPostingTime(
  card: VideoCard,
  clipCounts: ClipCounts,
  minTime: Date,
): Date {
  if (card.scheduledAt === null || !needsFilming(card, clipCounts)) return minTime
  return max([minTime, getNextDayStart(card.scheduledAt)])
}

/** Returns the keys of the days from `startTime` on that have another post of the brand. */
export function getOccupiedDays(
  brandId: string,
  allCards: readonly VideoCard[],
  excludedCards: readonly VideoCard[],
  startTime: Date,
): ReadonlySet<string> {
  const excludedIds = new Set(excludedCards.map((card) => card.id))
  const startTimestamp = startOfDay(startTime).toISOString()
  return new Set(
    allCards
      .filter((card) => card.brandId === brandId && !excludedIds.has(card.id))
      .flatMap((card) => getPostTime(card) ?? [])
      .filter((postTime) => postTime >= startTimestamp)
      .map((postTime) => toDayKey(new Date(postTime))),
  )
}

/** Returns the schedule's first time from `earliestTime` on whose day is not in `occupiedDays`. */
export function findPostingTime(
  earliestTime: Date,
  { weekdays, hours, minutes }: PostingSchedule,
  occupiedDays: ReadonlySet<string>,
): Date {
  if (weekdays.length === 0) throw new RangeError('weekdays must not be empty')

  for (let day = startOfDay(earliestTime); ; day = getNextDayStart(day)) {
    if (!weekdays.includes(day.getDay()) || occupiedDays.has(toDayKey(day))) continue
    const time = set(day, { hours, minutes })
    if (time >= earliestTime) return time
  }
}

interface SuggestionSource {
  postingSchedule: PostingSchedule | null
  allCards: readonly VideoCard[]
  clipCounts: ClipCounts
}

/** Returns the brand's first free posting time after the card's shoot. */
export function suggestPostingTime(
  card: VideoCard,
  { postingSchedule, allCards, clipCounts }: SuggestionSource,
  now: Date,
): Date {
  const schedule = postingSchedule?.weekdays.length
    ? postingSchedule
    : { ...DEFAULT_POSTING_TIME, weekdays: ALL_WEEKDAYS }
  const earliestTime = getEarliestPostingTime(card, clipCounts, now)
  const occupiedDays = getOccupiedDays(card.brandId, allCards, [card], earliestTime)
  return findPostingTime(earliestTime, schedule, occupiedDays)
}
