import { normalizeSearchText } from '@/domain/searchText'

import type { VideoCard } from './card'

// Normalising 5,000 cards takes many frames, so each is normalised once. An edit replaces the card
// object, and the previous entry is garbage-collected with the previous object.
const searchTextByCard = new WeakMap<VideoCard, string>()

// A term keeps a leading # or @, and the punctuation inside "9-5", "6:30" and "don't".
const TERM_PATTERN = /[#@]?[^\s\p{P}]+(?:[-'.:/_&][^\s\p{P}]+)*/gu

/** Returns the cards that contain every word of `query`, ignoring case, accents and punctuation. */
export function searchCards(cards: readonly VideoCard[], query: string): VideoCard[] {
  const terms = normalizeSearchText(query).match(TERM_PATTERN) ?? getDistinctWords(query)
  return cards.filter((card) => terms.every((term) => indexCard(card).includes(term)))
}

export function isCardIndexed(card: VideoCard): boolean {
  return searchTextByCard.has(card)
}

/** Returns the card's distinct normalised words, separated by spaces, and caches them. */
export function indexCard(card: VideoCard): string {
  const cachedText = searchTextByCard.get(card)
  if (cachedText !== undefined) return cachedText

  const stepTexts = card.steps.map((step) => step.text)
  const { title, hook, script, caption, notes, hashtags } = card
  const fields = [title, hook, script, caption, notes, ...stepTexts, ...hashtags]
  const searchText = getDistinctWords(fields.join(' ')).join(' ')
  searchTextByCard.set(card, searchText)
  return searchText
}

function getDistinctWords(text: string): string[] {
  return [...new Set(normalizeSearchText(text).match(/\S+/g))]
}
