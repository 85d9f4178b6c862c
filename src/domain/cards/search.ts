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

// An inverted index, because scanning the text of 5,000 cards takes longer than a frame. A document
// is one card object. An edit replaces the object, so the edited card becomes a new document.
const documentIdsByWord = new Map<string, number[]>()
const documentIdByCard = new WeakMap<VideoCard, number>()
let documentCount = 0

/** Returns the cards whose text contains every word of `query`, ignoring case and accents. */
export function searchCards(cards: VideoCard[], query: string): VideoCard[] {
  return splitNormalizedWords(query).reduce(filterByTerm, cards)
}

export function isCardIndexed(card: VideoCard): boolean {
  return documentIdByCard.has(card)
}

/** Adds the card to the index unless it is there, and returns its document id. */
export function indexCard(card: VideoCard): number {
  const existingId = documentIdByCard.get(card)
  if (existingId !== undefined) return existingId

  const documentId = documentCount
  documentCount += 1
  documentIdByCard.set(card, documentId)

  const stepTexts = card.steps.map((step) => step.text)
  const fields = [card.title, card.hook, card.script, card.caption, ...stepTexts, ...card.hashtags]
  for (const word of splitNormalizedWords(fields.join(' '))) {
    const documentIds = documentIdsByWord.get(word)
    if (documentIds) documentIds.push(documentId)
    else documentIdsByWord.set(word, [documentId])
  }
  return documentId
}

function filterByTerm(cards: VideoCard[], term: string): VideoCard[] {
  if (cards.length === 0) return cards
  cards.forEach(indexCard)

  const isMatchByDocumentId = new Array<boolean>(documentCount).fill(false)
  documentIdsByWord.forEach((documentIds, word) => {
    if (!word.includes(term)) return
    // A one-letter term visits most of the index, where for...of takes about twice as long.
    for (let index = 0; index < documentIds.length; index += 1) {
      const documentId = documentIds[index]
      if (documentId !== undefined) isMatchByDocumentId[documentId] = true
    }
  })
  return cards.filter((card) => isMatchByDocumentId[indexCard(card)])
}

/** Returns the distinct words of `text`, without case and accents. */
function splitNormalizedWords(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character)
  return [...new Set(normalizedText.match(/\S+/g))]
}
