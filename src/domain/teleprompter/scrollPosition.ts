// A position is a block index plus the fraction of that block above the reading line, so it names
// the same words at any font size. An offset is the same point as a distance from the top.
//
// These worklets run on the UI thread. A worklet is not hoisted, so each follows those it calls.

export function convertToOffset(position: number, blockHeights: readonly number[]): number {
  'worklet'
  let offset = 0
  for (let index = 0; index < position; index += 1) {
    offset += (blockHeights[index] ?? 0) * Math.min(1, position - index)
  }
  return offset
}

/** Clamps the result to the range from 0 to the block count. */
export function convertToPosition(offset: number, blockHeights: readonly number[]): number {
  'worklet'
  let remainingOffset = Math.max(0, offset)
  for (let index = 0; index < blockHeights.length; index += 1) {
    const blockHeight = blockHeights[index] ?? 0
    if (remainingOffset < blockHeight) return index + remainingOffset / blockHeight
    remainingOffset -= blockHeight
  }
  return blockHeights.length
}

export function getTextHeight(blockHeights: readonly number[]): number {
  'worklet'
  return convertToOffset(blockHeights.length, blockHeights)
}

/**
 * Converts a position whose fraction is relative to the block's text into the position of the top
 * of that text's line. The end of the text is on the last line, not below it.
 */
export function alignWithLine(
  textPosition: number,
  blockHeights: readonly number[],
  lineHeight: number,
): number {
  const index = Math.floor(textPosition)
  const lastLineFraction = Math.max(0, 1 - lineHeight / (blockHeights[index] ?? Infinity))
  return index + (textPosition - index) * lastLineFraction
}
