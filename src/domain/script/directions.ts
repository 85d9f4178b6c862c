export interface ScriptSegment {
  text: string
  isDirection: boolean
}

// The bracket keys of Chinese and Japanese keyboards type the full-width forms. 【】 marks
// emphasis in those languages, so it is speech.
const DIRECTION_PATTERN = /(\[[^[\]]*\]|［[^［］]*］)/g

/**
 * Splits `text` into speech and [directions]. A direction keeps its brackets, so the segments
 * concatenate to `text`. An unclosed bracket is speech.
 */
export function splitDirections(text: string): ScriptSegment[] {
  // `split` puts the captured directions at the odd indexes.
  return text
    .split(DIRECTION_PATTERN)
    .map((segmentText, index) => ({ text: segmentText, isDirection: index % 2 === 1 }))
    .filter((segment) => segment.text !== '')
}

/** Replaces each direction with a space, so that the words on either side stay separate. */
export function removeDirections(text: string): string {
  return text.replace(DIRECTION_PATTERN, ' ')
}
