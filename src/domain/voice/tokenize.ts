import { splitDirections } from '@/domain/script/directions'
import { spellOut } from '@/domain/script/spellOut'
import { UNSPACED_CHARACTER_PATTERN } from '@/domain/script/writingSystems'

/** A word, or one character of a script that is written without spaces. */
export interface Token {
  /** In lower case, without accents or punctuation. */
  value: string
  /** The UTF-16 offset in the text. The words of one number share an offset. */
  offset: number
}

const UNSPACED_CHARACTER = UNSPACED_CHARACTER_PATTERN.source
const WRITTEN_WORD_PATTERN = new RegExp(
  `${UNSPACED_CHARACTER}|(?:(?!${UNSPACED_CHARACTER})[^\\s–—])+`,
  'gu',
)
const VALUE_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu
/** Apostrophes, accents, and the vowel points of Hebrew and Arabic. */
const IGNORED_CHARACTER_PATTERN = /['’]|[\u0300-\u036F]|[\u0591-\u05C7]|[\u064B-\u065F]/g

/** Splits a script or a transcript into comparable tokens. Directions are left out. */
export function tokenizeText(text: string, locale: string): Token[] {
  const isEnglish = locale.startsWith('en')
  return Array.from(maskDirections(text).matchAll(WRITTEN_WORD_PATTERN)).flatMap((match) => {
    const words = isEnglish ? spellOut(match[0]) : match[0]
    const foldedWords = words.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTER_PATTERN, '')
    return (foldedWords.match(VALUE_PATTERN) ?? []).map((value) => ({ value, offset: match.index }))
  })
}

/** Replaces each direction with spaces, which keeps the offsets of the speech. */
function maskDirections(text: string): string {
  return splitDirections(text)
    .map((segment) => (segment.isDirection ? ' '.repeat(segment.text.length) : segment.text))
    .join('')
}
