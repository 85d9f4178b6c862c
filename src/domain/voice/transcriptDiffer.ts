import { tokenizeText, type Token } from './tokenize'

/** Each result replaces the text of the current segment. A new segment follows `isFinal`. */
export interface RecognitionResult {
  transcript: string
  isFinal: boolean
}

interface TranscriptChange {
  /** The number of latest words that the recogniser has withdrawn. */
  removedCount: number
  addedWords: string[]
}

/** Older words are not read again, because one segment can grow to the length of the script. */
const REVISABLE_WORD_COUNT = 12

/** Returns a function that converts each result into its change from the result before it. */
export function createTranscriptDiffer(
  locale: string,
): (result: RecognitionResult) => TranscriptChange {
  let previousLength = 0
  let settledLength = 0
  let revisableTokens: Token[] = []

  function startSegment(): void {
    previousLength = 0
    settledLength = 0
    revisableTokens = []
  }

  return ({ transcript, isFinal }) => {
    // Before iOS 18, a new segment can start without `isFinal`.
    if (transcript.length < previousLength / 2) startSegment()

    const tokens = tokenizeText(transcript.slice(settledLength), locale)
    const keptCount = countCommonPrefix(revisableTokens, tokens)
    const change = {
      removedCount: revisableTokens.length - keptCount,
      addedWords: tokens.slice(keptCount).map((token) => token.value),
    }

    const revisableOffset = tokens.at(-REVISABLE_WORD_COUNT)?.offset ?? 0
    revisableTokens = tokens.filter((token) => token.offset >= revisableOffset)
    settledLength += revisableOffset
    previousLength = transcript.length
    if (isFinal) startSegment()
    return change
  }
}

function countCommonPrefix(first: readonly Token[], second: readonly Token[]): number {
  const index = first.findIndex((token, tokenIndex) => token.value !== second[tokenIndex]?.value)
  return index === -1 ? first.length : index
}
