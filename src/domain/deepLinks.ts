import * as z from 'zod'

const CARD_URL_PREFIX = 'hookline://card/'
const POST_URL_PREFIX = 'hookline://post/'
const CALENDAR_DAY_URL_PREFIX = 'hookline://calendar/'

export const CALENDAR_URL = 'hookline://calendar'
export const WIDGET_PAYWALL_URL = 'hookline://pro'

type DeepLink =
  | { kind: 'card' | 'post'; cardId: string }
  | { kind: 'calendar'; dayKey?: string }
  | { kind: 'paywall' }

export function getCardUrl(cardId: string): string {
  return CARD_URL_PREFIX + cardId
}

export function getPostUrl(cardId: string): string {
  return POST_URL_PREFIX + cardId
}

export function getCalendarDayUrl(dayKey: string): string {
  return CALENDAR_DAY_URL_PREFIX + dayKey
}

/** Returns `null` for an unknown URL. An invalid day key is omitted. */
export function parseDeepLink(url: string): DeepLink | null {
  if (url.startsWith(CARD_URL_PREFIX)) {
    return { kind: 'card', cardId: url.slice(CARD_URL_PREFIX.length) }
  }
  if (url.startsWith(POST_URL_PREFIX)) {
    return { kind: 'post', cardId: url.slice(POST_URL_PREFIX.length) }
  }
  if (url.startsWith(CALENDAR_DAY_URL_PREFIX)) {
    const { data: dayKey } = z.iso.date().safeParse(url.slice(CALENDAR_DAY_URL_PREFIX.length))
    return { kind: 'calendar', dayKey }
  }
  if (url === CALENDAR_URL) return { kind: 'calendar' }
  return url === WIDGET_PAYWALL_URL ? { kind: 'paywall' } : null
}
