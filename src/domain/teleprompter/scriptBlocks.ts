import { splitDirections } from '@/domain/script/directions'

import { hasRightToLeftLetter, isMostlyRightToLeft } from './writingDirection'

/** A sentence or a direction, which the teleprompter starts on a new line. */
export interface ScriptBlock {
  text: string
  isDirection: boolean
  /** False for the later parts of a long sentence, and for a direction. */
  isSentenceStart: boolean
  isRightToLeft: boolean
}

/** iOS draws nothing for a very tall `Text`, so a longer sentence is split. */
export const MAX_BLOCK_LENGTH = 200

const SPACED_SENTENCE_END_PATTERN =
  /([.!?…؟۔।]['"’”»)}]*)[^\S\n]+(?=['"‘“«({¿¡$£€]*([\p{L}\p{N}]))/gu
const UNSPACED_SENTENCE_END_PATTERN = /[。！？]+[」』】”）]*/g
/** A title, an initial or a list number, whose full stop does not end a sentence. */
const ABBREVIATION_PATTERN = /(^|\s)(Dr|Mrs?|Ms|St|vs|e\.g|i\.e|\p{Lu}|\d{1,2})\.$/u
/** The longest abbreviation and the space before it. */
const ABBREVIATION_LOOKBACK_LENGTH = 4
/** Prefers to end at the end of the text, then after a comma, then at a space. */
const CHUNK_PATTERN = new RegExp(
  [
    `.{1,${MAX_BLOCK_LENGTH}}$`,
    `.{1,${MAX_BLOCK_LENGTH - 1}}(?:[,;،](?= )|[，、；])`,
    `.{1,${MAX_BLOCK_LENGTH}}(?= )`,
    `.{1,${MAX_BLOCK_LENGTH}}[.!?。！？]?`,
  ].join('|'),
  'gu',
)
const LEADING_PUNCTUATION_PATTERN = /^\s*([.,;:!?…。，！？]*)/
/** French puts a space here. A line must not break at it. */
const PUNCTUATION_SPACE_PATTERN = / (?=[.,;:!?»%])/g

export function splitScriptBlocks(spokenText: string): ScriptBlock[] {
  const isScriptRightToLeft = isMostlyRightToLeft(spokenText)
  const blocks: ScriptBlock[] = []
  let previousSpeech: ScriptBlock | undefined

  for (const { text, isDirection } of splitDirections(spokenText)) {
    // In "Like this [show it]. Then", the full stop belongs to the words before the direction.
    const [prefix = '', punctuation = ''] = LEADING_PUNCTUATION_PATTERN.exec(text) ?? []
    if (previousSpeech) previousSpeech.text += punctuation
    const remainingText = previousSpeech ? text.slice(prefix.length) : text

    for (const line of isDirection ? [remainingText] : splitSentences(remainingText)) {
      for (const [index, chunk] of splitChunks(line).entries()) {
        const block = {
          text: chunk,
          isDirection,
          isSentenceStart: !isDirection && index === 0,
          isRightToLeft: isScriptRightToLeft
            ? hasRightToLeftLetter(chunk)
            : isMostlyRightToLeft(chunk),
        }
        blocks.push(block)
        if (!isDirection) previousSpeech = block
      }
    }
  }
  return blocks
}

/** Returns the index of the block that starts the sentence or the direction at `position`. */
export function findSentenceStart(blocks: readonly ScriptBlock[], position: number): number {
  let index = Math.floor(position)
  while (blocks[index]?.isSentenceStart === false && !blocks[index]?.isDirection) index -= 1
  return index
}

function splitSentences(text: string): string[] {
  return text
    .replace(
      SPACED_SENTENCE_END_PATTERN,
      (match, ending: string, nextCharacter: string, offset: number) => {
        const lookback = text.slice(Math.max(0, offset - ABBREVIATION_LOOKBACK_LENGTH), offset)
        const isContinued = nextCharacter !== nextCharacter.toUpperCase()
        return isContinued || ABBREVIATION_PATTERN.test(lookback + ending) ? match : `${ending}\n`
      },
    )
    .replace(UNSPACED_SENTENCE_END_PATTERN, '$&\n')
    .split('\n')
}

function splitChunks(line: string): string[] {
  const text = line.replace(/\s+/g, ' ').trim().replace(PUNCTUATION_SPACE_PATTERN, '\u00A0')
  return (text.match(CHUNK_PATTERN) ?? []).map((chunk) => chunk.trim())
}
