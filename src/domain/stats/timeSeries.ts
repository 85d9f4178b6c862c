import { addMonths } from 'date-fns/addMonths'
import { addWeeks } from 'date-fns/addWeeks'
import { startOfMonth } from 'date-fns/startOfMonth'
import { startOfWeek } from 'date-fns/startOfWeek'

import type { VideoCard } from '@/domain/cards/card'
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
  const timestamps = creations.filter(({ source }) => source === 'ai').map((card) => card.createdAt)
  return countPerPeriod(timestamps, MONTH_COUNT, (offset) => addMonths(startOfMonth(now), offset))
}

/** Counts the cards that were shot in each of the last eight weeks, ending with the current one. */
export function countShotsPerWeek(
  cards: readonly VideoCard[],
  now: Date,
  firstWeekday: Weekday,
): PeriodCount[] {
  const timestamps = cards.flatMap((card) => card.shotAt ?? [])
  const currentWeekStart = startOfWeek(now, { weekStartsOn: firstWeekday })
  return countPerPeriod(timestamps, WEEK_COUNT, (offset) => addWeeks(currentWeekStart, offset))
}

/** `getPeriodStart` takes an offset from the current period: -1 is the previous one. */
function countPerPeriod(
  timestamps: readonly string[],
  periodCount: number,
  getPeriodStart: (offset: number) => Date,
): PeriodCount[] {
  return Array.from({ length: periodCount }, (_, index) => {
    const offset = index + 1 - periodCount
    const start = getPeriodStart(offset)
    const startTimestamp = start.toISOString()
    const endTimestamp = getPeriodStart(offset + 1).toISOString()
    const matches = timestamps.filter((value) => value >= startTimestamp && value < endTimestamp)
    return { start, count: matches.length }
  })
}
