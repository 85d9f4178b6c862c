import { spellDigits, spellInteger } from './numberWords'

const SYMBOL_WORDS: Record<string, string> = {
  $: 'dollars',
  '£': 'pounds',
  '€': 'euros',
  '¥': 'yen',
  '₹': 'rupees',
  '%': 'percent',
  '&': 'and',
  '+': 'plus',
  '@': 'at',
  '°': 'degrees',
  '.': 'dot',
  '/': 'slash',
  '-': 'dash',
  _: 'underscore',
  www: 'double u double u double u',
}

const SYMBOL_PATTERN = /[$£€¥₹%&+@°]/g
const PROTOCOL_PATTERN = /https?:\/\//g
const ADDRESS_CANDIDATE_PATTERN = /\w[\w@./-]*\w/g
const DOMAIN_PATTERN = /\w\.[a-z]{2}/
const ADDRESS_SYMBOL_PATTERN = /^www|[./_-]/g
/** 7 to 15 digits, alone or in groups. */
const PHONE_NUMBER_PATTERN = /\d(?:(?:[ .-]|\) ?| \()?\d){6,14}/g
const ROUND_NUMBER_PATTERN = /^[1-9]\d{0,2}([ .]?\d{3})*[ .]?000$/
/** A currency, an integer with any country's thousands separator, and decimals. */
const NUMBER_PATTERN = /([$£€¥₹])?([1-9]\d{0,2}(?:[,.'’ ]\d{3}){1,3}(?!\d)|\d+)(?:[.,](\d+))?/g
const YEAR_PATTERN = /^(19|20)([1-9]\d)$/

/**
 * Replaces numbers, prices, symbols and web addresses with the English words for them, which are
 * about as long as those of other languages.
 */
export function spellOut(text: string): string {
  return (
    text
      // Also converts full-width digits and the bold letters of social media posts.
      .normalize('NFKC')
      .replace(PROTOCOL_PATTERN, '')
      .replace(ADDRESS_CANDIDATE_PATTERN, spellAddress)
      .replace(PHONE_NUMBER_PATTERN, spellPhoneNumber)
      .replace(NUMBER_PATTERN, spellNumber)
      .replace(SYMBOL_PATTERN, spellSymbol)
  )
}

function spellSymbol(symbol: string): string {
  return ` ${SYMBOL_WORDS[symbol]} `
}

function spellAddress(text: string): string {
  return DOMAIN_PATTERN.test(text) ? text.replace(ADDRESS_SYMBOL_PATTERN, spellSymbol) : text
}

function spellPhoneNumber(text: string): string {
  return ROUND_NUMBER_PATTERN.test(text) ? text : ` ${spellDigits(text)} `
}

function spellNumber(
  text: string,
  currency: string | undefined,
  integer: string,
  decimals: string | undefined,
): string {
  const [, century, year] = YEAR_PATTERN.exec(text) ?? []
  if (century && year) return ` ${spellInteger(century)} ${spellInteger(year)} `

  const integerWords = spellInteger(integer.replace(/\D/g, ''))
  if (currency) {
    const centWords = decimals && Number(decimals) > 0 ? spellInteger(decimals) : ''
    return ` ${integerWords} ${currency} ${centWords} `
  }
  return decimals ? ` ${integerWords} point ${spellDigits(decimals)} ` : ` ${integerWords} `
}
