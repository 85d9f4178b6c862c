import { getCardTitle, isUnshot, type VideoCard } from '@/domain/cards/card'
import { scheduleCard } from '@/domain/cards/status'
import { isPartlyFilmed, type ClipCounts } from '@/domain/clips/filmingProgress'
import { compareStrings, formatNumber } from '@/domain/text'

export interface DatedCard extends VideoCard {
  scheduledAt: string
}

/** The cards of one brand that have the same `scheduledAt`. It is derived, never stored. */
export interface Shoot {
  id: string
  brandId: string
  scheduledAt: string
  /** In the planned order. */
  cards: [DatedCard, ...DatedCard[]]
}

export interface ShootSettings {
  scheduledAt: Date
  /** Each card keeps its own reminder when this is undefined. */
  reminderOffsetMin?: VideoCard['reminderOffsetMin']
}

export function hasShootDate(card: VideoCard): card is DatedCard {
  return card.scheduledAt !== null && card.status !== 'archived'
}

export function needsFilming(card: VideoCard, clipCounts: ClipCounts): boolean {
  return isUnshot(card) || isPartlyFilmed(card, clipCounts)
}

export function getShootId({ brandId, scheduledAt }: DatedCard): string {
  return `${brandId}-${scheduledAt}`
}

/** Returns the first card's title, as in "Box dye and 3 more". */
export function formatShootTitle({ cards }: Shoot): string {
  const title = getCardTitle(cards[0])
  return cards.length === 1 ? title : `${title} and ${formatNumber(cards.length - 1)} more`
}

/** A total order, so that every screen and the widget select the same next card. */
export function compareByShoot(a: DatedCard, b: DatedCard): number {
  return (
    compareStrings(a.scheduledAt, b.scheduledAt) ||
    compareStrings(a.brandId, b.brandId) ||
    a.shootOrder - b.shootOrder ||
    compareStrings(a.createdAt, b.createdAt) ||
    compareStrings(a.id, b.id)
  )
}

/** Returns the shoots of the unarchived `cards`, earliest first. */
export function groupShoots(cards: readonly VideoCard[]): Shoot[] {
  const shoots: Shoot[] = []
  for (const card of cards.filter(hasShootDate).sort(compareByShoot)) {
    const id = getShootId(card)
    const lastShoot = shoots.at(-1)
    if (lastShoot?.id === id) lastShoot.cards.push(card)
    else shoots.push({ id, brandId: card.brandId, scheduledAt: card.scheduledAt, cards: [card] })
  }
  return shoots
}

/** Schedules `cards` in their order. Cards that join a shoot of `allCards` go to its end. */
export function scheduleShoot(
  cards: readonly VideoCard[],
  { scheduledAt, reminderOffsetMin }: ShootSettings,
  allCards: readonly VideoCard[],
  now: Date,
): VideoCard[] {
  const shootOrders = getShootOrders(cards, scheduledAt.toISOString(), allCards)

  return cards.map((card, index) => {
    const offsetMin = reminderOffsetMin === undefined ? card.reminderOffsetMin : reminderOffsetMin
    return {
      ...scheduleCard(card, scheduledAt, offsetMin),
      reminderSetAt: now.toISOString(),
      shootOrder: shootOrders[index] ?? index,
    }
  })
}

/** Returns an ascending `shootOrder` for each of `cards`. */
function getShootOrders(
  cards: readonly VideoCard[],
  scheduledAt: string,
  allCards: readonly VideoCard[],
): number[] {
  const currentOrders = new Set(
    cards.filter((card) => card.scheduledAt === scheduledAt).map((card) => card.shootOrder),
  )
  // Cards that stay in their shoot reuse their positions, so its other cards do not move.
  if (currentOrders.size === cards.length) return [...currentOrders].sort((a, b) => a - b)

  const cardIds = new Set(cards.map((card) => card.id))
  const firstOrder = allCards
    .filter((card) => card.scheduledAt === scheduledAt && !cardIds.has(card.id))
    .reduce((order, card) => Math.max(order, card.shootOrder + 1), 0)
  return cards.map((_card, index) => firstOrder + index)
}
