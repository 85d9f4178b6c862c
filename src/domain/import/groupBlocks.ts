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

  if (hasRole(block, 'shot', 'overlay', 'note', 'hashtags')) {
    // A label on its own line heads one paragraph or one list, whose items can have timestamps.
    const isItem = hasRole(entry, 'text', 'time', 'scene') && entry.text !== ''
    const isSpeech = block.role === 'shot' && isQuotation(entry.text)
    const isInList = !entry.startsParagraph || removeListMarker(entry.text) !== entry.text
    return (
      block.text === '' && block.source !== '' && isItem && !isSpeech && (isFirstValue || isInList)
    )
  }
  if (entry.role !== 'text') return false
  if (block.role === 'title')
    return isFirstValue && canBeTitle(entry.text) && readDirection(entry.text) === null
  if (block.role === 'caption') return true
  if (
    block.role === 'closing' &&
    entry.startsParagraph &&
    isQuotation((block.lines.at(-1) ?? block).text)
  )
    return false
  return isScriptLabel(block) && (isFirstValue || !hasUnknownLabel(entry))
}

/** Without a title label, the title is a heading or a short line above the first label. */
function findUnlabelledTitle(entries: Entry[]): Entry | undefined {
  if (entries.some(({ role, text }) => role === 'title' && text !== '')) return undefined

  const labelIndex = entries.findIndex((entry) => isScriptLabel(entry) || entry.role === 'shot')
  const textIndex = entries.findIndex((entry) => entry.role === 'text')
  const header = entries.slice(
    0,
    [labelIndex, textIndex].find((index) => index !== -1),
  )
  const headings = header.filter((entry) => entry.role === 'heading')
  const heading =
    headings.findLast((entry) => entry.headingDepth !== BOLD_HEADING_DEPTH) ?? headings[0]
  if (heading !== undefined || hasRole(entries[labelIndex], 'closing')) return heading

  return header.find(
    (entry) =>
      entry.role === 'text' &&
      canBeTitle(entry.text) &&
      !hasUnknownLabel(entry) &&
      readDirection(entry.text) === null,
  )
}

/** A caption between two spoken parts is on-screen text, unless it is the only one. */
function findCaption(entries: Entry[]): Entry | undefined {
  const entriesAfterSpeech = entries.slice(entries.findLastIndex(isSpokenLabel) + 1)
  return [...entriesAfterSpeech, ...entries].find((entry) => entry.role === 'caption')
}
