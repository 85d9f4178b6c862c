import { CARD_LIMITS } from '@/domain/cards/card'
import { EDITOR_LIMITS } from '@/domain/cards/editing'
import { countCharacters, formatCount, formatNumber } from '@/domain/text'

import type { PastedCard } from './entry'
import { parsePastedText } from './parsePastedText'

export const PASTE_LIMITS = { textLength: 100_000, cardCount: 50 } as const

/** `error` is a message for the user that names the exceeded limit. */
export type PasteResult = { cards: PastedCard[] } | { error: string }

const TEXT_FIELDS = ['title', 'hook', 'script', 'caption', 'notes'] as const

/** Parses `text` within `PASTE_LIMITS` and the editor's limits. Nothing is truncated. */
export function importPastedText(text: string): PasteResult {
  // A code point is at most two code units, so a longer text need not be counted.
  const { textLength, cardCount } = PASTE_LIMITS
  if (text.length > 2 * textLength || countCharacters(text) > textLength) {
    return {
      error: `This text is too long. Paste up to ${formatNumber(textLength)} characters at a time.`,
    }
  }

  const cards = parsePastedText(text)
  if (cards.length === 0) return { error: 'Paste or type a script first.' }
  if (cards.length > cardCount) {
    return {
      error: `This text has ${formatCount(cards.length, 'video')}. Paste up to ${cardCount} at a time.`,
    }
  }

  for (const [index, card] of cards.entries()) {
    const excess = findExceededEditorLimit(card)
    if (excess === null) continue
    return { error: `${cards.length === 1 ? 'This video' : `Video ${index + 1}`} has ${excess}.` }
  }
  return { cards }
}

/** Returns "51 steps. The limit is 50" for the first editor limit that `card` exceeds, or null. */
export function findExceededEditorLimit(card: PastedCard): string | null {
  const { fieldLength, stepCount, stepLength, hashtagLength, spareHookCount } = EDITOR_LIMITS
  const { spareHooks = [] } = card
  const usages = [
    { count: card.steps.length, unit: 'steps', limit: stepCount },
    { count: card.hashtags.length, unit: 'hashtags', limit: CARD_LIMITS.hashtagCount },
    { count: spareHooks.length, unit: 'other hooks', limit: spareHookCount },
    ...TEXT_FIELDS.map((field) => measureText(card[field], `its ${field}`, fieldLength)),
    ...spareHooks.map((hook) => measureText(hook, 'one of its other hooks', fieldLength)),
    ...card.steps.map((step) => measureText(step, 'one step', stepLength)),
    ...card.hashtags.map((hashtag) => measureText(hashtag, 'one hashtag', hashtagLength)),
  ]
  const usage = usages.find(({ count, limit }) => count > limit)
  if (usage === undefined) return null
  return `${formatNumber(usage.count)} ${usage.unit}. The limit is ${formatNumber(usage.limit)}`
}

function measureText(
  text: string,
  location: string,
  limit: number,
): { count: number; unit: string; limit: number } {
  return { count: countCharacters(text), unit: `characters in ${location}`, limit }
}
