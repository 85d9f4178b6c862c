import { createAlignment, extendAlignment, type Alignment } from './alignment'
import { getNextCursorIndex } from './cursor'
import { tokenizeText } from './tokenize'
import { createTranscriptDiffer, type RecognitionResult } from './transcriptDiffer'

interface ScriptFollowerOptions {
  script: string
  /** A BCP 47 tag, such as "en-GB". */
  locale: string
}

export interface ScriptFollower {
  /** Returns the UTF-16 offset in `script` up to which the speaker has read. */
  handleResult: (result: RecognitionResult) => number
  /** Follows from `offset`, and clears the word history. */
  moveTo: (offset: number) => void
}

/** More words than one result can withdraw. */
const MAX_HISTORY_LENGTH = 40

const SENTENCE_END_PATTERN = /[.!?…؟۔।]['"’”»)}]*\s|[。！？\n]/

export function createScriptFollower({ script, locale }: ScriptFollowerOptions): ScriptFollower {
  const tokens = tokenizeText(script, locale).map((token, index, allTokens) => {
    const precedingText = script.slice(allTokens[index - 1]?.offset, token.offset)
    return { ...token, isSentenceStart: index === 0 || SENTENCE_END_PATTERN.test(precedingText) }
  })
  const diffTranscript = createTranscriptDiffer(locale)
  let cursorIndex = 0
  let alignment = createAlignment(cursorIndex, tokens.length)
  /** The alignment before each recent word, so that a revised result recomputes only its change. */
  let history: Alignment[] = []

  function handleResult(result: RecognitionResult): number {
    const { removedCount, addedWords } = diffTranscript(result)
    for (let count = 0; count < removedCount; count += 1) alignment = history.pop() ?? alignment
    for (const word of addedWords) {
      history.push(alignment)
      alignment = extendAlignment(alignment, word, tokens)
    }
    history = history.slice(-MAX_HISTORY_LENGTH)

    cursorIndex = getNextCursorIndex(cursorIndex, alignment)
    return tokens[cursorIndex]?.offset ?? script.length
  }

  function moveTo(offset: number): void {
    cursorIndex = tokens.findLastIndex((token) => token.offset < offset) + 1
    alignment = createAlignment(cursorIndex, tokens.length)
    history = []
  }

  return { handleResult, moveTo }
}
