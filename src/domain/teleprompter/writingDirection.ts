const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/
const WORD_PATTERN = /\p{L}[\p{L}\p{M}]*/gu

const LEFT_TO_RIGHT_MARK = '\u200E'
const RIGHT_TO_LEFT_MARK = '\u200F'

export function hasRightToLeftLetter(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(text)
}

/** Whether at least half of the words are in a right-to-left script. */
export function isMostlyRightToLeft(text: string): boolean {
  if (!hasRightToLeftLetter(text)) return false
  const words = text.match(WORD_PATTERN) ?? []
  return words.filter(hasRightToLeftLetter).length * 2 >= words.length
}

/**
 * Returns the invisible character to put before `text`. Android ignores the `writingDirection`
 * style and takes the direction from the first letter.
 */
export function getDirectionMark(text: string, isRightToLeft: boolean): string {
  if (!hasRightToLeftLetter(text)) return ''
  return isRightToLeft ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK
}
