import { removeDirections } from '@/domain/script/directions'
import { estimateSpeechDurationSec } from '@/domain/script/speechDuration'
import { tokenizeText } from '@/domain/voice/tokenize'
import type { RecognitionResult } from '@/domain/voice/transcriptDiffer'

const AD_LIB = 'oh and by the way somebody asked me about this just yesterday afternoon '
const WRONG_WORD = 'that '
const WORDS_PER_MINUTE = 140
const SENTENCE_END_PATTERN = /[.!?؟।]\s|[。！？\n]/

interface SpeakerOptions {
  script: string
  /** The share of words that the transcript drops, replaces or misspells. */
  errorRate: number
}

/** Reads a script aloud, and returns what a recogniser would report. */
export interface SimulatedSpeaker {
  /** Returns null at the end of the script. */
  sayNextWord: () => { result: RecognitionResult; durationMs: number } | null
  /** The offset of each word in the script. */
  wordOffsets: number[]
  /** Returns the index of the next word to read. */
  getWordIndex: () => number
  adLib: () => void
  /** Continues at the next sentence start. */
  skipSentence: () => void
  /** Continues at the previous sentence start. */
  repeatSentence: () => void
}

export function createSimulatedSpeaker({ script, errorRate }: SpeakerOptions): SimulatedSpeaker {
  const wordOffsets = [...new Set(tokenizeText(script, 'und').map((token) => token.offset))]
  const words = wordOffsets.map((offset, index) =>
    removeDirections(script.slice(offset, wordOffsets[index + 1])),
  )
  const sentenceStarts = words.flatMap((word, index) =>
    SENTENCE_END_PATTERN.test(word) ? [index + 1] : [],
  )
  const getRandom = createRandom(script.length + 1)
  let wordIndex = 0
  let adLibWords: string[] = []
  let transcript = ''

  function transcribeWord(word: string): string {
    if (getRandom() >= errorRate) return word
    const errors = ['', WRONG_WORD, word.slice(1)]
    return errors[Math.floor(getRandom() * errors.length)] ?? word
  }

  return {
    wordOffsets,
    getWordIndex: () => wordIndex,
    sayNextWord: () => {
      const adLibWord = adLibWords.shift()
      const word = adLibWord ?? words[wordIndex]
      if (word === undefined) return null
      if (adLibWord === undefined) wordIndex += 1

      const isFinal = SENTENCE_END_PATTERN.test(word)
      const result = { transcript: transcript + transcribeWord(word), isFinal }
      transcript = isFinal ? '' : result.transcript
      return { result, durationMs: estimateSpeechDurationSec(word, WORDS_PER_MINUTE) * 1000 }
    },
    adLib: () => {
      adLibWords = AD_LIB.split(/(?<= )/)
    },
    skipSentence: () => {
      wordIndex = sentenceStarts.find((start) => start > wordIndex) ?? wordIndex
    },
    repeatSentence: () => {
      wordIndex = sentenceStarts.findLast((start) => start < wordIndex) ?? 0
    },
  }
}

/** The Park–Miller generator, so that a script is always read with the same errors. */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1
  let state = seed
  return () => {
    state = (state * 48_271) % modulus
    return state / modulus
  }
}
