import { getCalendars, getLocales } from 'expo-localization'

import { createDateFormatter, type DateSettings, type Weekday } from '@/domain/dates'

function readDateSettings(): DateSettings {
  const [{ uses24hourClock, firstWeekday }] = getCalendars()
  const [{ regionCode }] = getLocales()
  const sampleDate = new Intl.DateTimeFormat(`en-${regionCode ?? 'GB'}`, {
    day: 'numeric',
    month: 'long',
  }).format(new Date(2000, 0, 31))

  return {
    hourCycle: uses24hourClock === false ? 12 : 24,
    isMonthFirst: sampleDate.startsWith('January'),
    // expo-localization numbers the days from 1 (Sunday).
    firstWeekday: firstWeekday === null ? 1 : ((firstWeekday - 1) as Weekday),
  }
}

export const dateSettings = readDateSettings()

export const {
  formatTime,
  formatShortDate,
  formatLongDate,
  formatWeekdayDate,
  formatDateTime,
  formatAbsoluteDateTime,
} = createDateFormatter(dateSettings)

/** Returns the ISO 639 code of the phone's language. */
export function getDeviceLanguageCode(): string {
  return getLocales()[0].languageCode ?? 'en'
}
