import { splitDirections } from '@/domain/script/directions'

/** A sentence or a direction, which the teleprompter starts on a new line. */
export interface ScriptBlock {
  text: string
  isDirection: boolean
  isRightToLeft: boolean
}

/** iOS draws nothing for a very tall `Text`, so a longer sentence is split. */
export const MAX_BLOCK_LENGTH = 200

const SPACED_SENTENCE_END_PATTERN = /(\S*[.!?…؟।]['"’”»)]*)[^\S\n]+(?=['"‘“«(¿¡]*([\p{L}\p{N}]))/gu
const UNSPACED_SENTENCE_END_PATTERN = /[。！？]+[」』”）]*/g
/** A title, an initial or a list number, whose full stop does not end a sentence. */
const ABBREVIATION_PATTERN = /^(Dr|Mrs?|Ms|St|vs|e\.g|i\.e|\p{Lu}|\d{1,2})\.$/u
/** Prefers to end at the end of the text, then after a comma, then at a space. */
const CHUNK_PATTERN = new RegExp(
  [
    `.{1,${MAX_BLOCK_LENGTH}}$`,
    `.{1,${MAX_BLOCK_LENGTH - 1}}(?:[,;،](?=\\s)|[，、；])`,
    `.{1,${MAX_BLOCK_LENGTH}}(?=\\s)`,
    `.{1,${MAX_BLOCK_LENGTH}}`,
  ].join('|'),
  'gu',
)
const LEADING_PUNCTUATION_PATTERN = /^\s*([.,;:!?…。，！？]*)/
const FIRST_LETTER_PATTERN = /\p{L}/u
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/

export function splitScriptBlocks(spokenText: string): ScriptBlock[] {
  const blocks: ScriptBlock[] = []
  for (const { text, isDirection } of splitDirections(spokenText)) {
    const previousSpeech = blocks.findLast((block) => !block.isDirection)
    // In "Like this [show it]. Then", the full stop belongs to the words before the direction.
    const [prefix = '', punctuation = ''] = LEADING_PUNCTUATION_PATTERN.exec(text) ?? []
    if (previousSpeech) previousSpeech.text += punctuation
    const remainingText = previousSpeech ? text.slice(prefix.length) : text

    const lines = isDirection ? [remainingText] : splitSentences(remainingText)
    for (const chunk of lines.flatMap(splitChunks)) {
      blocks.push({ text: chunk, isDirection, isRightToLeft: isRightToLeft(chunk) })
    }
  }
  return blocks
}

function splitSentences(text: string): string[] {
  return text
    .replace(SPACED_SENTENCE_END_PATTERN, (match, lastWord: string, nextCharacter: string) => {
      const isContinued = nextCharacter !== nextCharacter.toUpperCase()
      return isContinued || ABBREVIATION_PATTERN.test(lastWord) ? match : `${lastWord}\n`
    })
    .replace(UNSPACED_SENTENCE_END_PATTERN, '$&\n')
    .split('\n')
}

function splitChunks(line: string): string[] {
  const chunks = line.replace(/\s+/g, ' ').trim().match(CHUNK_PATTERN) ?? []
  return chunks.map((chunk) => chunk.trim())
}

function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(FIRST_LETTER_PATTERN.exec(text)?.[0] ?? '')
}
