import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { isSameYear } from 'date-fns/isSameYear'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

export type HourCycle = 12 | 24

/** 0 is Sunday, as in `Date.prototype.getDay`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6

/** The phone's regional settings. */
export interface DateSettings {
  hourCycle: HourCycle
  isMonthFirst: boolean
  firstWeekday: Weekday
}

export interface DateFormatter {
  /** "16:30" or "4:30 pm" */
  formatTime: (date: Date) => string
  /** "4 Jan", with the year when it differs from the year of `now`. */
  formatShortDate: (date: Date, now: Date) => string
  /** "1 February", with the year when it differs from the year of `now`. */
  formatLongDate: (date: Date, now: Date) => string
  /** "Tuesday 12 January", with the year when it differs from the year of `now`. */
  formatWeekdayDate: (date: Date, now: Date) => string
  /** "Today", "Tomorrow" or "Tue 12 Jan" */
  formatDay: (date: Date, now: Date) => string
  /** "Today, 16:30", "Tomorrow, 09:00" or "Tue 12 Jan, 09:00" */
  formatDateTime: (date: Date, now: Date) => string
  /** "Tuesday 12 January 2027, 09:00", for text that is read outside the app. */
  formatAbsoluteDateTime: (date: Date) => string
  /** "Tue 12 Jan 2027, 09:00" */
  formatShortAbsoluteDateTime: (date: Date) => string
}

const RELATIVE_DAY_LABELS = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
])

export function createDateFormatter({ hourCycle, isMonthFirst }: DateSettings): DateFormatter {
  function formatDate(date: Date, monthToken: 'MMM' | 'MMMM', hasYear: boolean): string {
    if (isMonthFirst) {
      return format(date, hasYear ? `${monthToken} d, yyyy` : `${monthToken} d`)
    }
    return format(date, hasYear ? `d ${monthToken} yyyy` : `d ${monthToken}`)
  }

  function formatTime(date: Date): string {
    return format(date, hourCycle === 24 ? 'HH:mm' : 'h:mm aaa')
  }

  function formatShortDate(date: Date, now: Date): string {
    return formatDate(date, 'MMM', !isSameYear(date, now))
  }

  function formatLongDate(date: Date, now: Date): string {
    return formatDate(date, 'MMMM', !isSameYear(date, now))
  }

  function formatWeekdayDate(date: Date, now: Date): string {
    return `${format(date, 'EEEE')} ${formatLongDate(date, now)}`
  }

  function formatDay(date: Date, now: Date): string {
    return (
      RELATIVE_DAY_LABELS.get(differenceInCalendarDays(date, now)) ??
      `${format(date, 'EEE')} ${formatShortDate(date, now)}`
    )
  }

  function formatDateTime(date: Date, now: Date): string {
    return `${formatDay(date, now)}, ${formatTime(date)}`
  }

  function formatAbsoluteDateTime(date: Date): string {
    return `${format(date, 'EEEE')} ${formatDate(date, 'MMMM', true)}, ${formatTime(date)}`
  }

  function formatShortAbsoluteDateTime(date: Date): string {
    return `${format(date, 'EEE')} ${formatDate(date, 'MMM', true)}, ${formatTime(date)}`
  }

  return {
    formatTime,
    formatShortDate,
    formatLongDate,
    formatWeekdayDate,
    formatDay,
    formatDateTime,
    formatAbsoluteDateTime,
    formatShortAbsoluteDateTime,
  }
}

/** Formats a duration as minutes and seconds: "0:32", "12:05". */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.round(durationSec)
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`
}

/** Returns the date's calendar day in the phone's time zone, as "2027-01-12". */
export function toDayKey(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd')
}

/** Returns the start of the local day. `new Date(dayKey)` would return midnight in UTC. */
export function parseDayKey(dayKey: string): Date {
  return parseISO(dayKey)
}
