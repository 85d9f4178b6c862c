import { removeListMarker } from '@/domain/pastedText'

interface Quotation {
  words: string
  /** The speaker and the bracketed text around the quotation marks. */
  directions: string[]
}

const QUOTED = '"[^"]+"|“[^“”]+”|„[^„“”]+[“”]|«[^«»]+»|「[^「」]+」|《[^《》]+》'
const BRACKETED = '\\([^()]+\\)|\\[[^[\\]]+\\]|（[^（）]+）'
const SPEAKER = '\\p{Lu}[\\p{L}.]{0,20}(?: [\\p{Lu}\\d]\\p{L}{0,20})?'
const TRAILING_SYMBOLS = '[^\\p{L}\\p{N}([（"“]{0,20}'

// Matches `ANNA (smiling): "Hello" 👋 [waves]`, in which only the quotation is required.
const QUOTATION_PATTERN = new RegExp(
  `^(?:(${SPEAKER}) ?(${BRACKETED})?: *)?(${BRACKETED})?:? ?(${QUOTED})(${TRAILING_SYMBOLS})(${BRACKETED})?$`,
  'u',
)
const QUOTED_TEXT_PATTERN = new RegExp(`^(${QUOTED})(${TRAILING_SYMBOLS})$`, 'u')
const DIRECTION_PATTERN = new RegExp(`^(?:${BRACKETED})$`)

/** Reads a line whose only words outside brackets are in quotation marks. */
export function readQuotation(line: string): Quotation | null {
  const match = QUOTATION_PATTERN.exec(removeListMarker(line))
  if (match === null) return null
  const [, speaker, manner, before, quoted = '', symbols, after] = match
  const directions = [speaker, ...[manner, before, after].map((text) => text?.slice(1, -1))]
  return {
    words: removeQuotes(quoted + symbols),
    directions: directions.filter((direction) => direction !== undefined),
  }
}

export function isQuotation(line: string): boolean {
  return readQuotation(line) !== null
}

/** Removes quotation marks that enclose every word of `text`. */
export function removeQuotes(text: string): string {
  const [, quoted, symbols] = QUOTED_TEXT_PATTERN.exec(text) ?? []
  return quoted === undefined ? text : (quoted.slice(1, -1).trim() + symbols).trim()
}

/** Returns the text of a line that is entirely in brackets, or null. */
export function readDirection(line: string): string | null {
  const content = removeListMarker(line)
  return DIRECTION_PATTERN.test(content) ? content.slice(1, -1).trim() : null
}
