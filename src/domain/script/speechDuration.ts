import { secondsInMinute } from 'date-fns/constants'

import { getDirectionDurationSec } from './directionDuration'
import { removeDirections, splitDirections } from './directions'
import { spellOut } from './spellOut'
import { getSpokenText, type SpokenFields } from './spokenText'
import {
  countWeightedLetters,
  LETTERS_PER_MINUTE,
  UNSPACED_CHARACTER_PATTERN,
} from './writingSystems'

const DEFAULT_WORDS_PER_MINUTE = 150

const LETTERS_PER_WORD = LETTERS_PER_MINUTE / DEFAULT_WORDS_PER_MINUTE

/** A word starts with a letter or digit, so emoji and punctuation are not counted. */
const WORD_PATTERN = /[\p{L}\p{N}][^\s–—…，。、！？]*/gu

/** Returns the time of the words and the directions. `wordsPerMinute` affects only the words. */
export function estimateSpeechDurationSec(
  text: string,
  wordsPerMinute: number = DEFAULT_WORDS_PER_MINUTE,
): number {
  const letterCount = countWeightedLetters(spellOut(removeDirections(text)))
  const wordsSec = (letterCount * secondsInMinute) / (wordsPerMinute * LETTERS_PER_WORD)
  return wordsSec + sumDirectionDurationsSec(text)
}

/** Returns the speaking time of the hook and the script together. */
export function estimateCardDurationSec(fields: SpokenFields, wordsPerMinute?: number): number {
  return estimateSpeechDurationSec(getSpokenText(fields), wordsPerMinute)
}

export function sumDirectionDurationsSec(text: string): number {
  return splitDirections(text)
    .filter((segment) => segment.isDirection)
    .reduce((totalSec, direction) => totalSec + getDirectionDurationSec(direction.text), 0)
}

/** Text without spaces counts as the number of words that take the same time to say. */
export function countSpokenWords(text: string): number {
  const speech = removeDirections(text)
  const spacedWords = speech.replace(UNSPACED_CHARACTER_PATTERN, ' ').match(WORD_PATTERN) ?? []
  const unspacedText = speech.match(UNSPACED_CHARACTER_PATTERN)?.join('') ?? ''
  return spacedWords.length + Math.ceil(countWeightedLetters(unspacedText) / LETTERS_PER_WORD)
}
