import { addMonths } from 'date-fns/addMonths'
import { addWeeks } from 'date-fns/addWeeks'
import { startOfMonth } from 'date-fns/startOfMonth'
import { startOfWeek } from 'date-fns/startOfWeek'

import type { VideoCard } from '@/domain/cards/card'
import { getStage } from '@/domain/cards/stage'
import { isRecorded, type Clip } from '@/domain/clips/clip'
import type { Weekday } from '@/domain/dates'

import type { CardCreation } from './cardCreations'

const MONTH_COUNT = 6
const WEEK_COUNT = 8

export interface PeriodCount {
  /** The start of the month or week in the phone's time zone. */
  start: Date
  count: number
}

/** Counts AI cards in each of the last six months, ending with the current one. */
export function countAiCardsPerMonth(creations: readonly CardCreation[], now: Date): PeriodCount[] {
  const cardTimes = creations
    .filter(({ source }) => source === 'ai')
    .map((card) => [card.createdAt])
  return countPerPeriod(cardTimes, MONTH_COUNT, (offset) => addMonths(startOfMonth(now), offset))
}

/**
 * Counts the cards that were shot in each of the last eight weeks, ending with the current one. A
 * card counts in each week that has one of its recorded clips, or by `shotAt` when it has none.
 */
export function countShotsPerWeek(
  { cards, clips }: { cards: readonly VideoCard[]; clips: readonly Clip[] },
  now: Date,
  firstWeekday: Weekday,
): PeriodCount[] {
  const clipTimes = new Map<string, string[]>()
  for (const { cardId, recordedAt } of clips.filter(isRecorded)) {
    clipTimes.set(cardId, [...(clipTimes.get(cardId) ?? []), recordedAt])
  }
  const cardTimes = cards.map((card) => clipTimes.get(card.id) ?? listMarkedShotTimes(card))
  const currentWeekStart = startOfWeek(now, { weekStartsOn: firstWeekday })
  return countPerPeriod(cardTimes, WEEK_COUNT, (offset) => addWeeks(currentWeekStart, offset))
}

/** Setting a card back to idea or scripted retracts its shot. Scheduling a reshoot does not. */
function listMarkedShotTimes(card: VideoCard): string[] {
  const stage = getStage(card)
  return card.shotAt === null || stage === 'idea' || stage === 'scripted' ? [] : [card.shotAt]
}

/**
 * `cardTimes` has the timestamps of each card. `getPeriodStart` takes an offset from the current
 * period: -1 is the previous one.
 */
function countPerPeriod(
  cardTimes: readonly string[][],
  periodCount: number,
  getPeriodStart: (offset: number) => Date,
): PeriodCount[] {
  return Array.from({ length: periodCount }, (_, index) => {
    const offset = index + 1 - periodCount
    const start = getPeriodStart(offset)
    const startTimestamp = start.toISOString()
    const endTimestamp = getPeriodStart(offset + 1).toISOString()
    const matches = cardTimes.filter((timestamps) =>
      timestamps.some((value) => value >= startTimestamp && value < endTimestamp),
    )
    return { start, count: matches.length }
  })
}
