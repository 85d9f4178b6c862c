import { getCalendars, getLocales } from 'expo-localization'

import { createDateFormatter, type DateSettings, type Weekday } from '@/domain/dates'

// Intl cannot supply this: for a region without an English locale, such as BR, it uses the US order.
const MONTH_FIRST_REGIONS = ['US', 'PR', 'CA', 'PH', 'CN', 'TW', 'JP', 'KR', 'HU', 'LT']

function readDateSettings(): DateSettings {
  const [{ uses24hourClock, firstWeekday }] = getCalendars()
  const [{ regionCode }] = getLocales()

  return {
    hourCycle: uses24hourClock === false ? 12 : 24,
    isMonthFirst: regionCode !== null && MONTH_FIRST_REGIONS.includes(regionCode),
    // expo-localization numbers the days from 1 (Sunday).
    firstWeekday: firstWeekday ? ((firstWeekday - 1) as Weekday) : 1,
  }
}

export const dateSettings = readDateSettings()

export const {
  formatTime,
  formatShortDate,
  formatLongDate,
  formatWeekdayDate,
  formatDay,
  formatDateTime,
  formatAbsoluteDateTime,
  formatShortAbsoluteDateTime,
} = createDateFormatter(dateSettings)

/** Returns the ISO 639 code of the phone's language. */
export function getDeviceLanguageCode(): string {
  return getLocales()[0].languageCode ?? 'en'
}

/** Returns the ISO 3166 code of the phone's region. */
export function getDeviceRegionCode(): string | null {
  return getLocales()[0].regionCode
}
