import type { BrandProfile } from '@/domain/brands/brand'
import type { VideoCard } from '@/domain/cards/card'

import {
  findPostingTime,
  getNextDayStart,
  getOccupiedDays,
  getPendingPosts,
  isPendingPost,
  type PendingPost,
} from './postingDates'

interface PostponeSource {
  brands: readonly BrandProfile[]
  allCards: readonly VideoCard[]
}

/** Whether a shoot at `scheduledAt` would come too late for a posting date of `cards`. */
export function hasPostBefore(cards: readonly VideoCard[], scheduledAt: Date): boolean {
  return cards.some((card) => isPendingPost(card) && new Date(card.postAt) <= scheduledAt)
}

/**
 * Returns those of `cards` whose posting date must change for a shoot at `scheduledAt`, with their
 * new dates, earliest first. Posts keep their order and time of day, so one can displace the next.
 */
export function postponePosts(
  cards: readonly VideoCard[],
  scheduledAt: Date,
  { brands, allCards }: PostponeSource,
): PendingPost[] {
  const postponedPosts = brands.flatMap((brand) => {
    const posts = getPendingPosts(cards.filter((card) => card.brandId === brand.id))
    return hasPostBefore(posts, scheduledAt)
      ? postponeBrandPosts(posts, scheduledAt, brand, allCards)
      : []
  })
  return getPendingPosts(postponedPosts)
}

function postponeBrandPosts(
  posts: readonly PendingPost[],
  scheduledAt: Date,
  { id, postingSchedule }: BrandProfile,
  allCards: readonly VideoCard[],
): PendingPost[] {
  const occupiedDays = getOccupiedDays(id, allCards, posts, scheduledAt)
  const brandWeekdays = postingSchedule?.weekdays ?? []
  const weekdays =
    brandWeekdays.length > 0 ? brandWeekdays : posts.map((post) => new Date(post.postAt).getDay())
  const postponedPosts: PendingPost[] = []
  let earliestTime = getNextDayStart(scheduledAt)

  for (const post of posts) {
    const currentTime = new Date(post.postAt)
    if (currentTime >= earliestTime) break

    const schedule = { weekdays, hours: currentTime.getHours(), minutes: currentTime.getMinutes() }
    const nextTime = findPostingTime(earliestTime, schedule, occupiedDays)
    postponedPosts.push({ ...post, postAt: nextTime.toISOString() })
    earliestTime = getNextDayStart(nextTime)
  }
  return postponedPosts
}
