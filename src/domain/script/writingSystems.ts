/** A character of a script that is written without spaces, with its vowel and tone marks. */
export const UNSPACED_CHARACTER_PATTERN =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}]\p{M}*/gu

/** The rate of Latin, Cyrillic, Greek and every script that `WRITING_SYSTEMS` omits, at 150 wpm. */
export const LETTERS_PER_MINUTE = 600

/** Han characters count as Japanese from this fraction of kana. Chinese text may quote a few. */
const MIN_JAPANESE_KANA_RATIO = 0.1

const KANA_PATTERN = /[\u3040-\u30FF]/g
const HAN_AND_KANA_PATTERN = /[\p{Script=Han}\u3040-\u30FF]/gu
const UNSPOKEN_PATTERN = /[^\p{L}\p{M}\p{Nd}]+/gu
const NON_ASCII_PATTERN = /[^a-z]/i

/** The rates that equal `LETTERS_PER_MINUTE`. A character takes the first row that matches it. */
const WRITING_SYSTEMS = [
  // A digit that `spellOut` does not convert, such as "٣", stands for a whole word.
  { pattern: /\p{Nd}/gu, charactersPerMinute: 120 },
  { pattern: HAN_AND_KANA_PATTERN, charactersPerMinute: 250 },
  { pattern: /\p{Script=Hangul}/gu, charactersPerMinute: 250 },
  // Thai, Lao, Burmese and Khmer, with their vowel signs.
  { pattern: /[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF]/g, charactersPerMinute: 660 },
  // Devanagari, Bengali, Gurmukhi, Gujarati and Odia, with their vowel signs.
  { pattern: /[\u0900-\u0B7F]/g, charactersPerMinute: 600 },
  // Tamil, Telugu, Kannada, Malayalam and Sinhala, with their vowel signs.
  { pattern: /[\u0B80-\u0DFF]/g, charactersPerMinute: 750 },
  // Any other mark is an accent or an optional vowel point, which adds no time.
  { pattern: /\p{M}/gu, charactersPerMinute: Infinity },
  // These omit most vowels.
  { pattern: /[\p{Script=Arabic}\p{Script=Hebrew}]/gu, charactersPerMinute: 450 },
]

const JAPANESE = { pattern: HAN_AND_KANA_PATTERN, charactersPerMinute: 300 }

/** Returns the number of Latin letters that take as long to say as the letters of `text`. */
export function countWeightedLetters(text: string): number {
  let letters = text.replace(UNSPOKEN_PATTERN, '')
  if (!NON_ASCII_PATTERN.test(letters)) return letters.length

  const systems = isJapanese(letters) ? [JAPANESE, ...WRITING_SYSTEMS] : WRITING_SYSTEMS
  let weightedCount = 0
  for (const { pattern, charactersPerMinute } of systems) {
    weightedCount += (countMatches(letters, pattern) * LETTERS_PER_MINUTE) / charactersPerMinute
    letters = letters.replace(pattern, '')
  }
  return weightedCount + letters.length
}

/** Puts spaces around each character of a script without spaces, so that it reads as a word. */
export function spaceOutCharacters(text: string): string {
  return text.replace(UNSPACED_CHARACTER_PATTERN, ' $& ')
}

function isJapanese(letters: string): boolean {
  const minKanaCount = countMatches(letters, HAN_AND_KANA_PATTERN) * MIN_JAPANESE_KANA_RATIO
  return countMatches(letters, KANA_PATTERN) >= minKanaCount
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0
}
