import type { VideoCard } from './card'

// Latin, Greek and Cyrillic accents, and the optional vowel marks of Hebrew and Arabic. The marks
// of other scripts, such as Thai and Devanagari, are part of the spelling.
const ACCENTS = /[\u0300-\u036F\u05B0-\u05BC\u05C1\u05C2\u064B-\u0652]/g

/** Characters that Unicode does not decompose, and the quotes that phone keyboards substitute. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
}
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g')

// An edit replaces the card object, so an entry is never stale.
const searchTextCache = new WeakMap<VideoCard, string>()

/** Returns the distinct words of `text`, without case and accents. */
export function toSearchTerms(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character)
  return [...new Set(normalizedText.match(/\S+/g))]
}

/** Whether each term occurs in one of the card's text fields, in any order. */
export function matchesSearchTerms(card: VideoCard, terms: readonly string[]): boolean {
  return terms.every((term) => getSearchText(card).includes(term))
}

export function isSearchTextCached(card: VideoCard): boolean {
  return searchTextCache.has(card)
}

/** Normalizing takes far longer than matching, so call this before the first search. */
export function cacheSearchText(card: VideoCard): string {
  const stepTexts = card.steps.map((step) => step.text)
  const fields = [card.title, card.hook, card.script, card.caption, ...stepTexts, ...card.hashtags]
  const searchText = toSearchTerms(fields.join(' ')).join(' ')
  searchTextCache.set(card, searchText)
  return searchText
}

function getSearchText(card: VideoCard): string {
  return searchTextCache.get(card) ?? cacheSearchText(card)
}
