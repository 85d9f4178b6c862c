import { removeListMarker } from '@/domain/pastedText'

import { hasRole, type Entry, type PastedCard } from './entry'
import { hasUnknownLabel, type Block } from './groupBlocks'
import { isQuotation, readDirection, readQuotation } from './quotations'
import { bracketDeliveryCues, isShotDescription } from './screenplay'
import { getScriptLayout, type ScriptLayout } from './scriptLayout'

/** A piece of text with the field that it goes to. An empty `hook` marks where the hook starts. */
export interface Fragment {
  field: keyof PastedCard
  text: string
  startsParagraph?: boolean
}

/** Decides the field of each text in the blocks of one video. */
export function assignFields(blocks: Block[]): Fragment[] {
  const layout = getScriptLayout(blocks)
  const title = blocks.find((block) => block.role === 'title' && getValues(block).length > 0)

  return blocks.flatMap((block, index): Fragment[] => {
    switch (block.role) {
      case 'title':
        return block === title || getValues(block).length === 0 ? readTitle(block) : readNote(block)
      case 'caption':
      case 'hashtags':
        return readValues(block, block.role)
      case 'shot':
        return readValues(block, 'steps')
      case 'hook':
        return [{ field: 'hook', text: '' }, ...readSpokenBlock(block, layout.isSpeechQuoted)]
      case 'section':
      case 'closing':
      case 'speech':
        return readSpokenBlock(block, layout.isSpeechQuoted)
      case 'scene':
      case 'time':
        return readBeat(block, blocks[index + 1], layout)
      case 'text':
      case 'heading':
        return index >= layout.startIndex && index < layout.endIndex
          ? readUnlabelledBlock(block, layout)
          : readNote(block)
      default:
        return readNote(block)
    }
  })
}

function getValues(block: Block): Entry[] {
  return block.text === '' ? block.lines : [block, ...block.lines]
}

function readNote(block: Block): Fragment[] {
  return [block, ...block.lines].map(({ source }) => ({ field: 'notes', text: source }))
}

function readTitle(block: Block): Fragment[] {
  // "Script 1:" can be followed by the script itself.
  const isScript = /\d$/.test(block.label) && block.headingDepth === 0 && block.text.endsWith('.')
  if (isScript) return readSpokenBlock(block, false)

  const quotation = readQuotation(block.text)
  if (quotation === null) return readValues(block, 'title')
  return [
    ...readValues({ ...block, text: quotation.words }, 'title'),
    ...quotation.directions.map((text): Fragment => ({ field: 'notes', text })),
  ]
}

function readValues(block: Block, field: Fragment['field']): Fragment[] {
  const values = getValues(block).map(({ text, startsParagraph }) => ({
    field,
    text,
    startsParagraph,
  }))
  return [...readQualifierAsNote(block), ...values]
}

function readQualifierAsNote({ label, qualifier }: Block): Fragment[] {
  return qualifier === '' ? [] : [{ field: 'notes', text: `${label}: ${qualifier}` }]
}

function readUnlabelledBlock(block: Block, layout: ScriptLayout): Fragment[] {
  if (block.role === 'heading') return [createDirection(block.text)]
  if (layout.hasFieldLabels && hasUnknownLabel(block)) return readNote(block)
  return readScriptLine(block, layout.isSpeechQuoted)
}

/** The text of a scene or a timestamp describes the shot, unless the speech has no other mark. */
function readBeat(block: Block, next: Block | undefined, layout: ScriptLayout): Fragment[] {
  const isSceneName = block.text !== '' && block.lines.length === 0 && hasRole(next, 'shot')
  if (isSceneName && layout.hasFieldLabels) return readNote(block)

  const isSpeechMarked = layout.isSpeechQuoted || layout.hasFieldLabels || hasRole(next, 'speech')
  const lines = readSpokenBlock({ ...block, text: '' }, isSpeechMarked)
  if (block.text === '') return lines
  if (block.role === 'scene') return [...readScriptLine(block, true), ...lines]

  // A heading such as "0:10-0:20 – The result" names its beat.
  const isName = block.headingDepth > 0 && block.lines.length > 0 && !isQuotation(block.text)
  return isName ? [createDirection(block.text), ...lines] : readSpokenBlock(block, isSpeechMarked)
}

function readSpokenBlock(block: Block, isSpeechMarked: boolean): Fragment[] {
  const hasDirection = block.qualifier !== '' && block.role !== 'hook'
  const lines = getValues(block).flatMap((line, index) => {
    const startsParagraph = index === 0 ? !hasDirection : line.startsParagraph
    return readScriptLine({ ...line, startsParagraph }, isSpeechMarked)
  })
  return [
    ...(hasDirection ? [createDirection(block.qualifier)] : readQualifierAsNote(block)),
    ...lines,
  ]
}

/** With `isSpeechMarked`, a line without quotation marks is a shot. */
function readScriptLine({ text, startsParagraph }: Entry, isSpeechMarked: boolean): Fragment[] {
  const direction = readDirection(text)
  if (direction !== null) return [readDirectionText(direction)]

  const quotation = readQuotation(text)
  if (quotation === null) {
    if (isSpeechMarked) return [{ field: 'steps', text }]
    // An item's number is spoken, but its bullet is not.
    const words = /^\d/.test(text) ? text : removeListMarker(text)
    return [{ field: 'script', text: bracketDeliveryCues(words), startsParagraph }]
  }

  const speech = bracketDeliveryCues(quotation.words)
  const directions = quotation.directions.map(readDirectionText)
  const isBelowDirection = directions.some((fragment) => fragment.field === 'script')
  return [
    ...directions,
    { field: 'script', text: speech, startsParagraph: startsParagraph && !isBelowDirection },
  ]
}

function readDirectionText(text: string): Fragment {
  return isShotDescription(text) ? { field: 'steps', text } : createDirection(text)
}

function createDirection(text: string): Fragment {
  return { field: 'script', text: `[${text.replace(/[[\]]|:$/g, '')}]`, startsParagraph: true }
}
