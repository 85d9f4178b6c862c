import type { Side } from './mergeRecords'

const CONTEXT_LENGTH = 40
const EXCERPT_LENGTH = 200

/** Returns the part of each text around their first difference. Lengths are in code points. */
export function getExcerpts(texts: Record<Side, string>): Record<Side, string> {
  const local = Array.from(texts.local)
  const backup = Array.from(texts.backup)
  const differenceIndex = local.findIndex((character, index) => character !== backup[index])
  const commonLength = differenceIndex === -1 ? local.length : differenceIndex
  const isDifferenceVisible = commonLength <= EXCERPT_LENGTH - CONTEXT_LENGTH
  const startIndex = isDifferenceVisible ? 0 : commonLength - CONTEXT_LENGTH

  return { local: sliceExcerpt(local, startIndex), backup: sliceExcerpt(backup, startIndex) }
}

function sliceExcerpt(characters: string[], startIndex: number): string {
  const endIndex = startIndex + EXCERPT_LENGTH
  const prefix = startIndex > 0 ? '…' : ''
  const suffix = endIndex < characters.length ? '…' : ''
  return prefix + characters.slice(startIndex, endIndex).join('') + suffix
}
