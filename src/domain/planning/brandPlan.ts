import { addDays } from 'date-fns/addDays'
import { addMinutes } from 'date-fns/addMinutes'
import { max } from 'date-fns/max'
import { startOfDay } from 'date-fns/startOfDay'

import type { BrandProfile } from '@/domain/brands/brand'
import type { VideoCard } from '@/domain/cards/card'
import { findCards } from '@/domain/cards/findCards'
import type { ClipCounts } from '@/domain/clips/filmingProgress'

import { getOverdueCutoff } from './agenda'
import {
  DEFAULT_POSTING_TIME,
  findPostingTime,
  getEarliestPostingTime,
  getNextDayStart,
  getOccupiedDays,
  getPendingPosts,
  isPlannable,
  type PostingSchedule,
} from './postingDates'
import { getCommonOffset, type ReminderOffset } from './reminders'
import { groupShoots, needsFilming, scheduleShoot, type Shoot } from './shoots'
import { getDefaultShootTime } from './shootTime'

/** Monday, Wednesday and Friday. */
const DEFAULT_POSTING_SCHEDULE: PostingSchedule = { ...DEFAULT_POSTING_TIME, weekdays: [1, 3, 5] }

/** The unsaved choices of the Plan sheet for the selected cards of one brand. */
export interface BrandPlan {
  brandId: string
  /** The order of filming and of posting. */
  cardIds: string[]
  /** With `null`, each card keeps its shoot date. */
  shootAt: Date | null
  /** With `undefined`, each card keeps its reminder. */
  reminderOffsetMin: ReminderOffset | undefined
  /** With no weekdays, each card keeps its posting date. */
  postingSchedule: PostingSchedule
  /** The first day that may have a post. `null` means the day after `shootAt`, or else today. */
  startDay: Date | null
}

export interface PlanSource {
  allCards: readonly VideoCard[]
  brands: readonly BrandProfile[]
  clipCounts: ClipCounts
  defaultReminderOffsetMin: ReminderOffset
}

/** Returns the default plan of each brand that has a plannable card in `cardIds`. */
export function createBrandPlans(
  cardIds: readonly string[],
  { allCards, brands, clipCounts, defaultReminderOffsetMin }: PlanSource,
  now: Date,
): BrandPlan[] {
  const selectedCards = findCards(cardIds, allCards).filter(isPlannable)
  const selectedBrands = brands.filter(({ id }) =>
    selectedCards.some((card) => card.brandId === id),
  )

  return selectedBrands.map((brand, index) => {
    const cards = selectedCards.filter((card) => card.brandId === brand.id)
    const cardsToFilm = cards.filter((card) => needsFilming(card, clipCounts))
    const [shoot, ...laterShoots] = getUpcomingShoots(cardsToFilm, now)
    // Each brand's default shoot is on its own day.
    const shootAt = shoot?.scheduledAt ?? getDefaultShootTime(addDays(now, index + 1), now)

    return {
      brandId: brand.id,
      cardIds: getPlannedOrder(cards),
      // Several upcoming shoots are merged only when the user chooses a date.
      shootAt: cardsToFilm.length === 0 || laterShoots.length > 0 ? null : new Date(shootAt),
      reminderOffsetMin: getCommonOffset(cardsToFilm, defaultReminderOffsetMin),
      postingSchedule: brand.postingSchedule ?? DEFAULT_POSTING_SCHEDULE,
      startDay: getPlannedStartDay(cards, now),
    }
  })
}

/** Returns the plan's cards in its order, with their new dates. */
export function applyBrandPlan(plan: BrandPlan, source: PlanSource, now: Date): VideoCard[] {
  const cards = findCards(plan.cardIds, source.allCards)
  return assignPostingDates(assignShoot(cards, plan, source, now), plan, source, now)
}

/** Moves a card to `toIndex`. An index outside the list has no effect. */
export function moveCardId(cardIds: string[], cardId: string, toIndex: number): string[] {
  if (toIndex < 0 || toIndex >= cardIds.length) return cardIds
  const otherIds = cardIds.filter((id) => id !== cardId)
  return [...otherIds.slice(0, toIndex), cardId, ...otherIds.slice(toIndex)]
}

/** A shoot that has just started counts only when it has all the cards, so none gets a past date. */
function getUpcomingShoots(cards: VideoCard[], now: Date): Shoot[] {
  return groupShoots(cards).filter((shoot) => {
    const cutoff = shoot.cards.length === cards.length ? getOverdueCutoff(now) : now
    return new Date(shoot.scheduledAt) > cutoff
  })
}

/** Orders by posting date, then by shoot. Cards without a date follow in their input order. */
function getPlannedOrder(cards: readonly VideoCard[]): string[] {
  const scheduledCards = groupShoots(cards).flatMap((shoot) => shoot.cards)
  return [...new Set([...getPendingPosts(cards), ...scheduledCards, ...cards].map(({ id }) => id))]
}

/** Returns the day of the first post when every card has a future posting date. */
function getPlannedStartDay(cards: readonly VideoCard[], now: Date): Date | null {
  const futurePosts = getPendingPosts(cards).filter(({ postAt }) => new Date(postAt) > now)
  const [firstPost] = futurePosts
  return firstPost && futurePosts.length === cards.length ? startOfDay(firstPost.postAt) : null
}

function assignShoot(
  cards: VideoCard[],
  { shootAt, reminderOffsetMin }: BrandPlan,
  { allCards, clipCounts }: PlanSource,
  now: Date,
): VideoCard[] {
  if (shootAt === null) return cards

  const cardsToFilm = cards.filter((card) => needsFilming(card, clipCounts))
  const settings = { scheduledAt: shootAt, reminderOffsetMin }
  const scheduledCards = new Map(
    scheduleShoot(cardsToFilm, settings, allCards, now).map((card) => [card.id, card]),
  )
  return cards.map((card) => scheduledCards.get(card.id) ?? card)
}

function assignPostingDates(
  cards: VideoCard[],
  { brandId, shootAt, postingSchedule, startDay }: BrandPlan,
  { allCards, clipCounts }: PlanSource,
  now: Date,
): VideoCard[] {
  if (postingSchedule.weekdays.length === 0) return cards

  const occupiedDays = getOccupiedDays(brandId, allCards, cards, now)
  const startTime = startDay ?? (shootAt === null ? now : getNextDayStart(shootAt))
  let earliestTime = max([startTime, addMinutes(now, 1)])

  return cards.map((card) => {
    earliestTime = getEarliestPostingTime(card, clipCounts, earliestTime)
    const postAt = findPostingTime(earliestTime, postingSchedule, occupiedDays)
    earliestTime = getNextDayStart(postAt)
    return { ...card, postAt: postAt.toISOString() }
  })
}
