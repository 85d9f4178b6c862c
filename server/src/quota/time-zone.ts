import { DateTime, IANAZone } from 'luxon'

export interface CalendarDate {
  year: number
  /** 1 to 12. */
  month: number
  day: number
}

/**
 * `IANAZone.isValidZone` constructs an `Intl.DateTimeFormat`, which is too slow for every request.
 * Only valid, lower-cased names are kept, so the size of the map is bounded.
 */
const zonesByName = new Map<string, IANAZone>()

function findZone(timeZone: string): IANAZone | undefined {
  const name = timeZone.toLowerCase()
  if (!zonesByName.has(name) && IANAZone.isValidZone(name)) {
    zonesByName.set(name, IANAZone.create(name))
  }
  return zonesByName.get(name)
}

export function isValidTimeZone(timeZone: string): boolean {
  return findZone(timeZone) !== undefined
}

export function getLocalDate(instant: Date, timeZone = 'UTC'): CalendarDate {
  return DateTime.fromJSDate(instant, { zone: findZone(timeZone) })
}
