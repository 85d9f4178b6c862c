import { splitListItems } from '@/domain/pastedText'
import { countCharacters } from '@/domain/text'

import { CARD_LIMITS } from './card'
import { EDITOR_LIMITS } from './editing'
import { HASHTAG_CHARACTERS, URL_PATTERN } from './hashtagSyntax'

// The Latin, full-width, ideographic and Arabic forms of the characters that separate list items.
const SEPARATOR_PATTERN = /[\n\t#＃,，、،;；؛|｜/／•]| [-–·] /
// Platforms end a hashtag at punctuation, so "#self-care" becomes "#selfcare".
const MARKED_HASHTAG_PATTERN = new RegExp(
  `[#＃](?!\\p{M})[${HASHTAG_CHARACTERS}\\p{Cf}'’.&\\\\-]+`,
  'gu',
)
const UNSUPPORTED_CHARACTER_PATTERN = new RegExp(`[^${HASHTAG_CHARACTERS}]`, 'gu')
const VISIBLE_CHARACTER_PATTERN = /[\p{L}\p{N}\p{So}]/u
const LEADING_LABEL_PATTERN = /^[^\n,:：]{1,30}[:：](?=\s*\S)/

export interface RejectedHashtag {
  hashtag: string
  reason: 'tooLong' | 'tooMany'
}

interface AddHashtagsResult {
  hashtags: string[]
  rejected: RejectedHashtag[]
}

/**
 * Splits typed or pasted text into hashtags, each with a leading #. When the text marks any with #,
 * only those are taken.
 */
export function parseHashtags(text: string): string[] {
  const normalizedText = text.normalize('NFC').replace(URL_PATTERN, ' ')
  const names = normalizedText.match(MARKED_HASHTAG_PATTERN) ?? splitUnmarkedNames(normalizedText)
  return names
    .filter((name) => VISIBLE_CHARACTER_PATTERN.test(name))
    .map((name) => `#${name.replace(UNSUPPORTED_CHARACTER_PATTERN, '')}`)
}

/** A space separates names only in a text that has no other separator. */
function splitUnmarkedNames(text: string): string[] {
  const list = splitListItems(text.replace(LEADING_LABEL_PATTERN, '')).join('\n')
  return list.split(SEPARATOR_PATTERN.test(list) ? SEPARATOR_PATTERN : /\s/)
}

/** Appends the hashtags in `text`. Those that differ only in case merge into the first spelling. */
export function addHashtags(currentHashtags: readonly string[], text: string): AddHashtagsResult {
  const hashtags = [...currentHashtags]
  const rejected: RejectedHashtag[] = []
  const seenKeys = new Set(hashtags.map(getHashtagKey))

  for (const hashtag of parseHashtags(text)) {
    const key = getHashtagKey(hashtag)
    if (seenKeys.has(key)) continue
    seenKeys.add(key)

    if (countCharacters(hashtag) > EDITOR_LIMITS.hashtagLength) {
      rejected.push({ hashtag, reason: 'tooLong' })
    } else if (hashtags.length >= CARD_LIMITS.hashtagCount) {
      rejected.push({ hashtag, reason: 'tooMany' })
    } else {
      hashtags.push(hashtag)
    }
  }
  return { hashtags, rejected }
}

/** Hashtags with equal keys are duplicates. */
export function getHashtagKey(hashtag: string): string {
  return hashtag.normalize('NFKC').toLowerCase()
}
