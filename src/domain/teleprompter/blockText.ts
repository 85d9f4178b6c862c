// The follower works on one string. These functions convert between a UTF-16 offset in that string
// and a scroll position.
import type { ScriptBlock } from './scriptBlocks'
import { convertToPosition } from './scrollPosition'

const SEPARATOR = '\n'

export function joinBlocks(blocks: readonly ScriptBlock[]): string {
  return blocks.map((block) => block.text + SEPARATOR).join('')
}

/** Returns the number of code units of `block`, which is at `index`, that precede `position`. */
export function getLengthBefore(position: number, block: ScriptBlock, index: number): number {
  const fraction = Math.min(1, Math.max(0, position - index))
  return Math.round(fraction * (block.text.length + SEPARATOR.length))
}

export function getTextOffset(position: number, blocks: readonly ScriptBlock[]): number {
  return blocks.reduce(
    (offset, block, index) => offset + getLengthBefore(position, block, index),
    0,
  )
}

export function getTextPosition(textOffset: number, blocks: readonly ScriptBlock[]): number {
  return convertToPosition(
    textOffset,
    blocks.map((block) => block.text.length + SEPARATOR.length),
  )
}
