import { addMonths } from 'date-fns/addMonths'
import { startOfDay } from 'date-fns/startOfDay'

import type { VideoCard } from '@/domain/cards/card'
import { toDayKey } from '@/domain/dates'
import { compareStrings } from '@/domain/text'

import { getCalendarDays, type CalendarDay } from './calendarDays'
import type { Shoot } from './shoots'

const PREVIEW_DAY_COUNT = 3
const PREVIEW_MONTH_COUNT = 3

type EventRow =
  | { kind: 'shoot'; key: string; time: string; shoot: Shoot }
  | { kind: 'post'; key: string; time: string; card: VideoCard }

export type AgendaRow = EventRow | { kind: 'title'; key: string; dayKey: string }

interface AgendaRows {
  dayRows: AgendaRow[]
  /** Each later day starts with its title. */
  laterRows: AgendaRow[]
}

/** Lists the days from `day` to `end`, or the next few planned days when all of those are empty. */
export function getAgendaRows(cards: readonly VideoCard[], day: Date, end: Date): AgendaRows {
  const start = startOfDay(day)
  const daysInRange = getCalendarDays(cards, start, end)
  const days =
    daysInRange.length > 0
      ? daysInRange
      : getCalendarDays(cards, start, addMonths(day, PREVIEW_MONTH_COUNT)).slice(
          0,
          PREVIEW_DAY_COUNT,
        )

  return {
    dayRows: days.filter(({ dayKey }) => dayKey === toDayKey(day)).flatMap(getEventRows),
    laterRows: days.filter(({ dayKey }) => dayKey !== toDayKey(day)).flatMap(getTitledRows),
  }
}

function getTitledRows(day: CalendarDay): AgendaRow[] {
  return [{ kind: 'title', key: day.dayKey, dayKey: day.dayKey }, ...getEventRows(day)]
}

function getEventRows({ shoots, posts }: CalendarDay): EventRow[] {
  return [
    ...shoots.map((shoot): EventRow => ({
      kind: 'shoot',
      key: shoot.id,
      time: shoot.scheduledAt,
      shoot,
    })),
    ...posts.map((post): EventRow => ({ kind: 'post', key: post.card.id, ...post })),
  ].sort((a, b) => compareStrings(a.time, b.time))
}
