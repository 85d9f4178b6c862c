import { startOfDay } from 'date-fns/startOfDay'
import { subDays } from 'date-fns/subDays'
import * as z from 'zod'

import { hasAccess } from '@/domain/billing/access'
import { getProEndDate, type Entitlement } from '@/domain/billing/entitlement'
import type { BrandProfile } from '@/domain/brands/brand'
import type { VideoCard } from '@/domain/cards/card'
import { idSchema, timestampSchema } from '@/domain/fields'

import { getUpcomingCards } from './agenda'
import { getCardText } from './cardText'
import type { DatedCard } from './shoots'

/** WidgetKit renders every entry in advance, in a process with a small memory limit. */
export const MAX_TIMELINE_CARDS = 30

const widgetContentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('card'),
    cardId: idSchema,
    title: z.string(),
    hook: z.string(),
    brandName: z.string(),
    scheduledAt: timestampSchema,
  }),
  /** `stale` means that the app must run before the content is known. */
  z.object({ kind: z.enum(['empty', 'upgrade', 'stale']) }),
])

/** Entries in ascending order. Each is shown from `startsAt` until the next one starts. */
export const widgetTimelineSchema = z.array(
  z.object({ startsAt: timestampSchema, content: widgetContentSchema }),
)

export type WidgetContent = z.infer<typeof widgetContentSchema>
export type WidgetTimeline = z.infer<typeof widgetTimelineSchema>

interface WidgetSource {
  cards: readonly VideoCard[]
  brands: readonly BrandProfile[]
  entitlement: Entitlement
}

export function getWidgetContent(
  { cards, brands, entitlement }: WidgetSource,
  now: Date,
): WidgetContent {
  if (!hasAccess({ feature: 'widget' }, entitlement, now)) return { kind: 'upgrade' }
  return getCardContent(getUpcomingCards(cards, now)[0], brands)
}

/** Returns what the widget shows from `now` on while the app stays closed. */
export function buildWidgetTimeline(source: WidgetSource, now: Date): WidgetTimeline {
  const currentEntry = { startsAt: now.toISOString(), content: getWidgetContent(source, now) }
  if (currentEntry.content.kind === 'upgrade') return [currentEntry]

  const timeline = [currentEntry, ...buildFutureEntries(source, now)]
  const accessEnd = getProEndDate(source.entitlement)?.toISOString()
  if (accessEnd === undefined) return timeline
  // Only the app can learn whether the subscription has renewed.
  const kind = source.entitlement.willRenew ? 'stale' : 'upgrade'
  return [
    ...timeline.filter(({ startsAt }) => startsAt < accessEnd),
    { startsAt: accessEnd, content: { kind } },
  ]
}

/** The first entry also applies before its start, in case the clock was set back. */
export function findTimelineContent(timeline: WidgetTimeline, now: Date): WidgetContent {
  const timestamp = now.toISOString()
  const entry = timeline.findLast(({ startsAt }) => startsAt <= timestamp) ?? timeline[0]
  return entry?.content ?? { kind: 'stale' }
}

function buildFutureEntries({ cards, brands }: WidgetSource, now: Date): WidgetTimeline {
  // Of several cards with the same time, only the first is ever the next one.
  const nextCards = getUpcomingCards(cards, now).filter(
    (card, index, upcomingCards) => card.scheduledAt !== upcomingCards[index - 1]?.scheduledAt,
  )
  const includedCards = nextCards.slice(0, MAX_TIMELINE_CARDS)
  const isTruncated = nextCards.length > includedCards.length

  return [...new Set(includedCards.flatMap(getChangeTimes))]
    .filter((startsAt) => startsAt > now.toISOString())
    .sort()
    .map((startsAt) => {
      const card = includedCards.find(({ scheduledAt }) => scheduledAt > startsAt)
      const isStale = card === undefined && isTruncated
      return { startsAt, content: isStale ? { kind: 'stale' } : getCardContent(card, brands) }
    })
}

/** Returns when the card's day becomes "Tomorrow", when it becomes "Today", and when it passes. */
function getChangeTimes({ scheduledAt }: DatedCard): string[] {
  return [
    startOfDay(subDays(scheduledAt, 1)).toISOString(),
    startOfDay(scheduledAt).toISOString(),
    scheduledAt,
  ]
}

function getCardContent(
  card: DatedCard | undefined,
  brands: readonly BrandProfile[],
): WidgetContent {
  if (card === undefined) return { kind: 'empty' }
  return {
    kind: 'card',
    cardId: card.id,
    scheduledAt: card.scheduledAt,
    ...getCardText(card, brands),
  }
}
