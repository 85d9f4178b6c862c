const CARD_URL_PREFIX = 'hookline://card/'

export const CALENDAR_URL = 'hookline://calendar'
export const WIDGET_PAYWALL_URL = 'hookline://pro'

export function getCardUrl(cardId: string): string {
  return CARD_URL_PREFIX + cardId
}

/** Returns the card id in a URL from `getCardUrl`, or `null` for any other URL. */
export function parseCardUrl(url: string): string | null {
  return url.startsWith(CARD_URL_PREFIX) ? url.slice(CARD_URL_PREFIX.length) : null
}
