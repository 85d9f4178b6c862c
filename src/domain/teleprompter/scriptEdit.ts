import { diffArrays } from 'diff/lib/diff/array.js'

import { getSpokenText, type SpokenFields } from '@/domain/script/spokenText'

import { findSentenceStart, splitScriptBlocks, type ScriptBlock } from './scriptBlocks'

export interface Caret {
  field: keyof SpokenFields
  offset: number
}

/** Returns the point in the hook or the script where the block at `position` ends. */
export function findCaret(fields: SpokenFields, position: number): Caret {
  // Blocks differ from their source only in white space, so the other characters are counted.
  const laterBlocks = splitBlocks(fields).slice(Math.floor(position) + 1)
  const laterCount = listCharacterEnds(laterBlocks.map((block) => block.text).join('')).length
  const scriptEnds = listCharacterEnds(fields.script)
  const offset = [...listCharacterEnds(fields.hook), ...scriptEnds].at(-laterCount - 1) ?? 0
  return { field: laterCount < scriptEnds.length ? 'script' : 'hook', offset }
}

/** Returns the block of `edited` that starts the sentence which was at `position` in `original`. */
export function findBlockAfterEdit(
  original: SpokenFields,
  edited: SpokenFields,
  position: number,
): number {
  const originalBlocks = splitBlocks(original)
  const editedBlocks = splitBlocks(edited)
  const index = mapIndex(originalBlocks, editedBlocks, findSentenceStart(originalBlocks, position))
  return findSentenceStart(editedBlocks, Math.max(0, Math.min(index, editedBlocks.length - 1)))
}

/** A changed block maps to its replacement, and a deleted block to the block after it. */
function mapIndex(original: ScriptBlock[], edited: ScriptBlock[], index: number): number {
  const changes = diffArrays(
    original.map((block) => block.text),
    edited.map((block) => block.text),
  )
  let remainingCount = index
  let editedIndex = 0
  for (const [changeIndex, { added, removed, count }] of changes.entries()) {
    if (!added && remainingCount < count) {
      if (!removed) return editedIndex + remainingCount
      const nextChange = changes[changeIndex + 1]
      return editedIndex + (nextChange?.added ? Math.min(remainingCount, nextChange.count - 1) : 0)
    }
    if (!added) remainingCount -= count
    if (!removed) editedIndex += count
  }
  return editedIndex
}

function splitBlocks(fields: SpokenFields): ScriptBlock[] {
  return splitScriptBlocks(getSpokenText(fields))
}

/** Returns the offset after each code unit that is not white space. */
function listCharacterEnds(text: string): number[] {
  return Array.from(text.matchAll(/\S/g), (match) => match.index + 1)
}
