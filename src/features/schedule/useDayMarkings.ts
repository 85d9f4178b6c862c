import { eachDayOfInterval } from 'date-fns/eachDayOfInterval'
import { isSameDay } from 'date-fns/isSameDay'
import type { MarkingProps } from 'react-native-calendars/src/calendar/day/marking'

import type { VideoCard } from '@/domain/cards/card'
import { toDayKey } from '@/domain/dates'
import { getCalendarDays } from '@/domain/planning/calendarDays'
import { countVideos, formatVideoCounts, type VideoCounts } from '@/domain/planning/videoCounts'
import { useClipCounts } from '@/hooks/useClipCounts'
import { formatWeekdayDate } from '@/services/locale'

export interface DayMarking extends MarkingProps {
  counts?: VideoCounts
}

export interface DayGridProps {
  /** Their shoots and posts are marked. */
  cards: readonly VideoCard[]
  selectedDay: Date
  now: Date
  onSelectDay: (day: Date) => void
}

/** Returns the marking of each day from `start` to `end`, by day key. */
export function useDayMarkings(
  { cards, selectedDay, now }: Omit<DayGridProps, 'onSelectDay'>,
  start: Date,
  end: Date,
): Record<string, DayMarking> {
  const clipCounts = useClipCounts()
  const calendarDays = getCalendarDays(cards, start, end)

  const entries = eachDayOfInterval({ start, end }).map((day): [string, DayMarking] => {
    const dayKey = toDayKey(day)
    const matchingDays = calendarDays.filter((calendarDay) => calendarDay.dayKey === dayKey)
    const counts = countVideos(matchingDays, clipCounts, now)
    const isToday = isSameDay(day, now)
    const labelParts = [formatWeekdayDate(day, now), isToday && 'today', formatVideoCounts(counts)]
    const marking = {
      accessibilityLabel: labelParts.filter(Boolean).join(', '),
      selected: isSameDay(day, selectedDay),
      today: isToday,
      inactive: day < now && !isToday,
      counts,
    }
    return [dayKey, marking]
  })
  return Object.fromEntries(entries)
}
