import { secondsInMinute } from 'date-fns/constants'

import { removeDirections } from './directions'
import { getSpokenText, type SpokenFields } from './spokenText'

const DEFAULT_WORDS_PER_MINUTE = 150

/** The rates that equal `DEFAULT_WORDS_PER_MINUTE` in languages written without spaces. */
const CHARACTERS_PER_MINUTE = { chinese: 250, japanese: 300, thai: 660 } as const

/** Han characters count as Japanese from this share of kana. Chinese text may quote a few. */
const MIN_JAPANESE_KANA_RATIO = 0.1

const HAN_PATTERN = /\p{Script=Han}/gu
const KANA_PATTERN = /[\p{Script=Hiragana}\p{Script=Katakana}ー]/gu
/** Lao, Khmer and Burmese spell a syllable much as Thai does, and share its rate. */
const THAI_PATTERN = /[\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}]/gu
/** Covers the three patterns above in UTF-16 code units, so that most text can skip them. */
const UNSPACED_RANGE_PATTERN = /[\u0E00-\u19FF\u2E80-\uFFEF]/

/** A word starts with a letter or digit, so emoji and punctuation take no time. */
const WORD_PATTERN = /[\p{L}\p{N}][^\s–—…，。、！？]*/gu

export function estimateSpeechDurationSec(
  text: string,
  wordsPerMinute: number = DEFAULT_WORDS_PER_MINUTE,
): number {
  return (measureSpeech(text) * secondsInMinute) / wordsPerMinute
}

/** Returns the speaking time of the hook and the script together. */
export function estimateCardDurationSec(fields: SpokenFields, wordsPerMinute?: number): number {
  return estimateSpeechDurationSec(getSpokenText(fields), wordsPerMinute)
}

/** Text without spaces counts as the number of words that take the same time to say. */
export function countSpokenWords(text: string): number {
  return Math.ceil(measureSpeech(text))
}

/** Returns the length of the speech in words, with a fraction for text without spaces. */
function measureSpeech(text: string): number {
  const speech = removeDirections(text)
  if (!UNSPACED_RANGE_PATTERN.test(speech)) return countMatches(speech, WORD_PATTERN)

  const kanaCount = countMatches(speech, KANA_PATTERN)
  const hanAndKanaCount = kanaCount + countMatches(speech, HAN_PATTERN)
  const isJapanese = kanaCount >= hanAndKanaCount * MIN_JAPANESE_KANA_RATIO
  const spacedSpeech = speech
    .replace(HAN_PATTERN, ' ')
    .replace(KANA_PATTERN, ' ')
    .replace(THAI_PATTERN, ' ')

  return (
    countMatches(spacedSpeech, WORD_PATTERN) +
    convertToWordCount(hanAndKanaCount, isJapanese ? 'japanese' : 'chinese') +
    convertToWordCount(countMatches(speech, THAI_PATTERN), 'thai')
  )
}

function convertToWordCount(
  characterCount: number,
  language: keyof typeof CHARACTERS_PER_MINUTE,
): number {
  return (characterCount * DEFAULT_WORDS_PER_MINUTE) / CHARACTERS_PER_MINUTE[language]
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0
}
