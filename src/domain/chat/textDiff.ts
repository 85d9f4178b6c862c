import { diffArrays } from 'diff/lib/diff/array.js'

/** Bounds the quadratic worst case. A text with more edits counts as replaced. */
const MAX_EDIT_COUNT = 600

/** A character of a script without spaces, a word, or any other character. `diffWords` knows only Latin words. */
const TOKEN_PATTERN = /[\u0E00-\u0E7F\u3040-\u30FF\u3400-\u9FFF]\p{M}*|[\p{L}\p{M}\p{N}’']+|[^]/gu

export interface DiffPart {
  type: 'unchanged' | 'removed' | 'added'
  text: string
}

export function diffText(oldText: string, newText: string): DiffPart[] {
  const changes = diffArrays(splitTokens(oldText), splitTokens(newText), {
    maxEditLength: MAX_EDIT_COUNT,
  })
  if (changes === undefined) return createReplacement(oldText, newText)

  return changes.map(({ added, removed, value }) => {
    const text = value.join('')
    if (added) return { type: 'added', text }
    return { type: removed ? 'removed' : 'unchanged', text }
  })
}

function splitTokens(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? []
}

/** An unchanged part below this length, such as "the", is not worth a break between two edits. */
const MIN_SEPARATOR_LENGTH = 12

/** Joins edits that are close together, so that a rewritten sentence reads as one replacement. */
export function mergeNearbyEdits(parts: readonly DiffPart[]): DiffPart[] {
  const mergedParts: DiffPart[] = []
  let removedText = ''
  let addedText = ''

  parts.forEach((part, index) => {
    const isAtEdge = index === 0 || index === parts.length - 1
    if (part.type === 'unchanged' && (isAtEdge || part.text.length >= MIN_SEPARATOR_LENGTH)) {
      mergedParts.push(...createReplacement(removedText, addedText), part)
      removedText = ''
      addedText = ''
      return
    }
    if (part.type !== 'added') removedText += part.text
    if (part.type !== 'removed') addedText += part.text
  })
  return [...mergedParts, ...createReplacement(removedText, addedText)]
}

function createReplacement(removedText: string, addedText: string): DiffPart[] {
  const parts: DiffPart[] = [
    { type: 'removed', text: removedText },
    { type: 'added', text: addedText },
  ]
  return parts.filter((part) => part.text !== '')
}
