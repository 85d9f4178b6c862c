import { splitDirections } from './directions'

/** A {blank} is spoken text that the user still has to replace, as in a template. */
export interface MarkedSegment {
  text: string
  kind: 'speech' | 'blank' | 'direction'
}

const BLANK_PATTERN = /(\{[^{}\n]+\})/

/** Returns the first {blank} of `text` with its braces, or null. */
export function findBlank(text: string): string | null {
  return BLANK_PATTERN.exec(text)?.[0] ?? null
}

/** Splits `text` into speech, {blanks} and [directions]. The segments concatenate to `text`. */
export function splitMarks(text: string): MarkedSegment[] {
  return splitDirections(text).flatMap((segment) =>
    segment.isDirection ? { text: segment.text, kind: 'direction' } : splitBlanks(segment.text),
  )
}

function splitBlanks(speech: string): MarkedSegment[] {
  // `split` puts the captured blanks at the odd indexes.
  return speech
    .split(BLANK_PATTERN)
    .map((text, index): MarkedSegment => ({ text, kind: index % 2 === 1 ? 'blank' : 'speech' }))
    .filter((segment) => segment.text !== '')
}
