import { removeListMarker } from '@/domain/pastedText'

import {
  BOLD_HEADING_DEPTH,
  canBeTitle,
  hasRole,
  isScriptLabel,
  isSpokenLabel,
  type Entry,
} from './entry'
import { isQuotation, readDirection } from './quotations'
import { splitTrailingHashtags } from './trailingHashtags'

/** An entry with the unlabelled lines that belong to it. */
export interface Block extends Entry {
  lines: Entry[]
}

const UNKNOWN_LABEL_PATTERN = /^(?:[^\s:：]{1,20} ){0,3}[^\s:：]{1,20} ?(?::\s|:$|：)/

/** Groups the entries of one video. At most one block is the hook, and one the caption. */
export function groupBlocks(entries: Entry[]): Block[] {
  const title = findUnlabelledTitle(entries)
  const hook = entries.find((entry) => entry.role === 'hook')
  const caption = findCaption(entries)
  const blocks: Block[] = []

  for (const entry of entries) {
    const block = blocks.at(-1)
    if (entry === title) blocks.push({ ...entry, role: 'title', lines: [] })
    else if (block !== undefined && belongsTo(block, entry)) block.lines.push(entry)
    else if (hasRole(entry, 'hook', 'caption') && entry !== hook && entry !== caption) {
      blocks.push({ ...entry, role: 'note', lines: [] })
    } else blocks.push({ ...entry, lines: [] })
  }
  return blocks
}

/** Whether `entry` starts like "Why it works:". */
export function hasUnknownLabel({ role, text }: Entry): boolean {
  return role === 'text' && UNKNOWN_LABEL_PATTERN.test(removeListMarker(text)) && !isQuotation(text)
}

function belongsTo(block: Block, entry: Entry): boolean {
  const isFirstValue = block.text === '' && block.lines.length === 0

  if (hasRole(block, 'shot', 'overlay', 'note', 'hashtags')) return isListItemOf(block, entry)
  if (entry.role !== 'text') return false
  if (block.role === 'title') return isFirstValue && isTitleLine(entry)
  if (block.role === 'caption') return !(hasUnknownLabel(entry) && endsWithHashtags(block))
  if (!isScriptLabel(block) || isAfterQuotedClosing(block, entry)) return false
  return isFirstValue || !hasUnknownLabel(entry)
}

/** A label on its own line heads one paragraph or one list, whose items can have timestamps. */
function isListItemOf(block: Block, entry: Entry): boolean {
  if (block.text !== '' || entry.text === '' || !hasRole(entry, 'text', 'time', 'scene')) {
    return false
  }
  if (block.role === 'shot' && isQuotation(entry.text)) return false
  const hasListMarker = removeListMarker(entry.text) !== entry.text
  return block.lines.length === 0 || !entry.startsParagraph || hasListMarker
}

function endsWithHashtags(block: Block): boolean {
  const lastLine = block.lines.at(-1) ?? block
  return splitTrailingHashtags(lastLine.text).hashtags.length > 0
}

function isAfterQuotedClosing(block: Block, entry: Entry): boolean {
  const lastLine = block.lines.at(-1) ?? block
  return block.role === 'closing' && entry.startsParagraph && isQuotation(lastLine.text)
}

/** Without a title label, the title is a heading or a short line above the script. */
function findUnlabelledTitle(entries: Entry[]): Entry | undefined {
  if (entries.some(({ role, text }) => role === 'title' && text !== '')) return undefined

  const firstLabel = entries.find(isScriptLabel)
  const scriptStart = firstLabel ?? entries.find((entry) => entry.role === 'text')
  const headerLength = entries.findIndex((entry) => entry === scriptStart || entry.role === 'shot')
  const header = headerLength === -1 ? entries : entries.slice(0, headerLength)
  const headings = header.filter((entry) => entry.role === 'heading')
  if (headings.length > 0) {
    return headings.findLast((entry) => entry.headingDepth !== BOLD_HEADING_DEPTH) ?? headings[0]
  }

  // The lines above a lone closing are speech.
  if (hasRole(firstLabel, 'closing')) return undefined
  const line = header.find((entry) => isTitleLine(entry) && !hasUnknownLabel(entry))
  const isUnlabelledHook = hasRole(firstLabel, 'section') && /[?!？！]$/.test(line?.text ?? '')
  return isUnlabelledHook ? undefined : line
}

function isTitleLine({ role, text }: Entry): boolean {
  return role === 'text' && canBeTitle(text) && readDirection(text) === null
}

/** A caption between two spoken parts is on-screen text, unless it is the only one. */
function findCaption(entries: Entry[]): Entry | undefined {
  const entriesAfterSpeech = entries.slice(entries.findLastIndex(isSpokenLabel) + 1)
  return [...entriesAfterSpeech, ...entries].find((entry) => entry.role === 'caption')
}
