import { isUnshot, type VideoCard } from '@/domain/cards/card'
import { isPartlyFilmed, type ClipCounts } from '@/domain/clips/filmingProgress'

import { getOverdueCutoff, isOverdue, sortByLatestEdit } from './agenda'
import { getNextDayStart, getPendingPosts, isPostLate, type PendingPost } from './postingDates'
import { groupShoots, needsFilming, type DatedCard, type Shoot } from './shoots'

export interface ShootStep {
  kind: 'upcoming' | 'due' | 'overdue'
  card: DatedCard
  /** The cards that follow `card` in its shoot. */
  laterCards: DatedCard[]
}

export type NextStep =
  | ShootStep
  | { kind: 'finish' | 'schedule' | 'write'; card: VideoCard }
  | { kind: 'createFirst' | 'createMore'; card?: undefined }

export interface HomeAgenda {
  duePosts: PendingPost[]
  nextStep: NextStep
  /** Includes the card of `nextStep`, so that it can be rescheduled. The other lists omit it. */
  overdueShoots: Shoot[]
  partlyFilmedCards: VideoCard[]
  /** Omits `duePosts`. Cards that have a posting date come first. */
  readyToPostCards: VideoCard[]
  upcomingCards: DatedCard[]
  unscheduledCards: VideoCard[]
}

/** Returns the overdue cards by shoot, latest first. */
export function getOverdueShoots(cards: readonly VideoCard[], now: Date): Shoot[] {
  return groupShoots(cards.filter((card) => isOverdue(card, now))).reverse()
}

/** Returns today's posts from earliest to latest, and then the late ones from latest to earliest. */
export function getDuePosts(cards: readonly VideoCard[], now: Date): PendingPost[] {
  const tomorrow = getNextDayStart(now).toISOString()
  const posts = getPendingPosts(cards).filter((post) => post.postAt < tomorrow)
  return [
    ...posts.filter((post) => !isPostLate(post, now)),
    ...posts.filter((post) => isPostLate(post, now)).reverse(),
  ]
}

export function getHomeAgenda(
  cards: readonly VideoCard[],
  clipCounts: ClipCounts,
  now: Date,
): HomeAgenda {
  const cutoff = getOverdueCutoff(now).toISOString()
  const upcomingShoots = groupShoots(cards.filter((card) => needsFilming(card, clipCounts))).filter(
    ({ scheduledAt }) => scheduledAt > cutoff,
  )
  const overdueShoots = getOverdueShoots(cards, now)
  const partlyFilmedCards = sortByLatestEdit(
    cards.filter((card) => isPartlyFilmed(card, clipCounts)),
  )
  const unscheduledCards = sortByLatestEdit(
    cards.filter((card) => isUnshot(card) && card.scheduledAt === null),
  )

  /** The conditions are in order of priority. */
  function getNextStep(): NextStep {
    const [nextShoot] = upcomingShoots
    if (nextShoot) {
      return getShootStep(nextShoot, new Date(nextShoot.scheduledAt) > now ? 'upcoming' : 'due')
    }
    if (overdueShoots[0]) return getShootStep(overdueShoots[0], 'overdue')

    const scriptedCard = unscheduledCards.find((card) => card.script.trim() !== '')
    if (scriptedCard) return { kind: 'schedule', card: scriptedCard }
    if (unscheduledCards[0]) return { kind: 'write', card: unscheduledCards[0] }
    if (partlyFilmedCards[0]) return { kind: 'finish', card: partlyFilmedCards[0] }

    return { kind: cards.length === 0 ? 'createFirst' : 'createMore' }
  }

  const nextStep = getNextStep()
  return {
    duePosts: getDuePosts(cards, now),
    nextStep,
    overdueShoots,
    partlyFilmedCards: partlyFilmedCards.filter((card) => card !== nextStep.card),
    readyToPostCards: getReadyToPostCards(cards, clipCounts, now),
    upcomingCards: upcomingShoots
      .flatMap((shoot) => shoot.cards)
      .filter((card) => isUnshot(card) && card !== nextStep.card),
    unscheduledCards: unscheduledCards.filter((card) => card !== nextStep.card),
  }
}

function getShootStep({ cards }: Shoot, kind: ShootStep['kind']): ShootStep {
  return { kind, card: cards[0], laterCards: cards.slice(1) }
}

function getReadyToPostCards(
  cards: readonly VideoCard[],
  clipCounts: ClipCounts,
  now: Date,
): VideoCard[] {
  const tomorrow = getNextDayStart(now).toISOString()
  const filmedCards = cards.filter(
    (card) => card.status === 'shot' && !isPartlyFilmed(card, clipCounts),
  )
  return [
    ...getPendingPosts(filmedCards).filter((post) => post.postAt >= tomorrow),
    ...sortByLatestEdit(filmedCards.filter((card) => card.postAt === null)),
  ]
}
