import type { CalendarDate } from './time-zone.js'

/** ISO dates, which sort as strings. `end` is exclusive. */
export interface Period {
  start: string
  end: string
}

/** A `month` outside 1 to 12 carries into the adjacent year. */
export function formatIsoDate({ year, month, day }: CalendarDate): string {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10)
}

/** Returns `startDay` of the month, or the last day of a month that is shorter. */
function getStartDate(year: number, month: number, startDay: number): string {
  const daysInMonth = new Date(Date.UTC(year, month, 0)).getUTCDate()
  return formatIsoDate({ year, month, day: Math.min(startDay, daysInMonth) })
}

/** Returns the monthly period that starts on `startDay` (1 to 31) and contains `date`. */
export function getPeriod(date: CalendarDate, startDay: number): Period {
  const { year, month } = date
  const startInMonth = getStartDate(year, month, startDay)
  return formatIsoDate(date) >= startInMonth
    ? { start: startInMonth, end: getStartDate(year, month + 1, startDay) }
    : { start: getStartDate(year, month - 1, startDay), end: startInMonth }
}
