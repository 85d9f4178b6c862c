import { hasRole, isScriptLabel, isSpokenLabel } from './entry'
import { hasUnknownLabel, type Block } from './groupBlocks'
import { isQuotation, readDirection } from './quotations'

/** What the blocks of one video show about its unlabelled text. */
export interface ScriptLayout {
  /** Unlabelled blocks from `startIndex` up to `endIndex` are script, and the others are notes. */
  startIndex: number
  endIndex: number
  /** Whether shots and speech both have labels, so that a line with another label is neither. */
  hasFieldLabels: boolean
  /** Whether all speech is in quotation marks, so that the lines between describe shots. */
  isSpeechQuoted: boolean
}

export function getScriptLayout(blocks: Block[]): ScriptLayout {
  const speechCount = blocks.filter((block) => block.role === 'speech').length
  const spokenBlocks = blocks.filter((block) => isSpokenLabel(block) && hasText(block))
  const quotedCount = blocks.filter((block) => isScriptLabel(block) && hasQuotation(block)).length

  return {
    startIndex: findStartIndex(blocks),
    endIndex: findEndIndex(blocks),
    hasFieldLabels: speechCount > 1 && blocks.some((block) => block.role === 'shot'),
    isSpeechQuoted: quotedCount > 1 && spokenBlocks.every(hasQuotation),
  }
}

function findStartIndex(blocks: Block[]): number {
  const firstLabel = blocks.find(isScriptLabel)
  if (firstLabel === undefined || hasRole(firstLabel, 'section', 'closing')) {
    // The opening has no label, so the script starts below the title.
    const index = blocks.findIndex((block) => block.role === 'title' || block === firstLabel)
    return hasRole(blocks[index], 'title') && hasRole(blocks[index + 1], 'text', 'section', 'note')
      ? index
      : 0
  }
  return blocks.findIndex(
    (block) => block === firstLabel || block.role === 'shot' || isScreenplayLine(block),
  )
}

function findEndIndex(blocks: Block[]): number {
  const lastLabelIndex = blocks.findLastIndex(isScriptLabel)
  const lastLabel = blocks[lastLabelIndex]
  const lastScriptIndex = lastLabel
    ? lastLabelIndex
    : blocks.findIndex((block) => block.role === 'text')
  // After a closing or the last of several speeches, any other label also ends the script.
  const isComplete =
    lastLabel !== undefined &&
    hasText(lastLabel) &&
    (lastLabel.role === 'closing' || blocks.filter((block) => block.role === 'speech').length > 1)
  const isClosingQuoted = lastLabel?.role === 'closing' && hasQuotation(lastLabel)

  const endIndex = blocks.findIndex((block, index) => {
    if (index <= lastScriptIndex) return false
    if (hasRole(block, 'caption', 'hashtags')) return true
    if (block.role === 'rule') return !isScreenplayLine(blocks[index + 1])
    if (block.role === 'note') return isComplete || block.text === ''
    if (block.role === 'text' && isClosingQuoted) return !isScreenplayLine(block)
    return isComplete && (block.role === 'heading' || hasUnknownLabel(block))
  })
  return endIndex === -1 ? blocks.length : endIndex
}

function isScreenplayLine(block: Block | undefined): boolean {
  return block?.role === 'text' && (isQuotation(block.text) || readDirection(block.text) !== null)
}

function hasText(block: Block): boolean {
  return block.text !== '' || block.lines.length > 0
}

function hasQuotation(block: Block): boolean {
  return [block, ...block.lines].some((entry) => isQuotation(entry.text))
}
