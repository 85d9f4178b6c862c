import { countCharacters } from '@/domain/text'

import { CARD_LIMITS } from './card'
import { EDITOR_LIMITS } from './editing'

// Whitespace, and the Latin, full-width, ideographic and Arabic forms of # , and ;
const SEPARATOR_PATTERN = /[\s#＃,，、،;；؛]+/u
// Platforms end a hashtag at punctuation. The joiners belong to Persian words and emoji sequences.
const UNSUPPORTED_CHARACTER_PATTERN =
  /(?!\u200C|\u200D)[^\p{L}\p{M}\p{N}\p{So}\p{Emoji_Modifier}_]/gu
const VISIBLE_CHARACTER_PATTERN = /[\p{L}\p{N}\p{So}]/u

export interface RejectedHashtag {
  hashtag: string
  reason: 'tooLong' | 'tooMany'
}

interface AddHashtagsResult {
  hashtags: string[]
  rejected: RejectedHashtag[]
}

/** Splits typed or pasted text into hashtags, each with a leading #. */
export function parseHashtags(text: string): string[] {
  return text
    .normalize('NFC')
    .split(SEPARATOR_PATTERN)
    .filter((word) => VISIBLE_CHARACTER_PATTERN.test(word))
    .map((word) => `#${word.replace(UNSUPPORTED_CHARACTER_PATTERN, '')}`)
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
