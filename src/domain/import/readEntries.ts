import { createEntry, hasWords, type Entry } from './entry'
import { findTable } from './findTable'
import { readLine } from './readLine'
import { readTable } from './readTable'
import { splitTrailingHashtags } from './trailingHashtags'

const OPEN_QUOTATION_PATTERN = /^["“„«][^"“”»]*$/
const CLOSING_QUOTE_PATTERN = /["“”»]/

/** Reads the lines and tables of `text` in order. */
export function readEntries(text: string): Entry[] {
  const entries: Entry[] = []
  let startsParagraph = true
  let offset = 0

  while (offset < text.length) {
    const table = findTable(text, offset)
    const endOffset = table?.endOffset ?? findNextLineOffset(text, offset)
    const nextEntries = table
      ? [...readTable(table), createEntry('rule', '')]
      : readLine(text.slice(offset, endOffset))

    for (const entry of nextEntries) {
      entries.push({
        ...entry,
        role: isHashtagLine(entry) ? 'hashtags' : entry.role,
        startsParagraph,
      })
      startsParagraph = false
    }
    if (nextEntries.length === 0) startsParagraph = true
    offset = endOffset
  }
  return joinQuotedLines(entries)
}

function findNextLineOffset(text: string, offset: number): number {
  const lineBreakOffset = text.indexOf('\n', offset)
  return lineBreakOffset === -1 ? text.length : lineBreakOffset + 1
}

function isHashtagLine({ label, role, text }: Entry): boolean {
  if (label !== '' || (role !== 'text' && role !== 'heading')) return false
  const { body, hashtags } = splitTrailingHashtags(text)
  return hashtags.length > 0 && !hasWords(body)
}

/** Makes one entry of a quotation that continues over several lines. */
function joinQuotedLines(entries: Entry[]): Entry[] {
  const joinedEntries: Entry[] = []
  let openEntry: Entry | null = null

  for (const entry of entries) {
    if (openEntry !== null && entry.role === 'text') {
      const addition = (entry.startsParagraph ? '\n\n' : '\n') + entry.text
      openEntry.text += addition
      openEntry.source += addition
      if (CLOSING_QUOTE_PATTERN.test(entry.text)) openEntry = null
    } else {
      const copy = { ...entry }
      joinedEntries.push(copy)
      openEntry = OPEN_QUOTATION_PATTERN.test(entry.text) ? copy : null
    }
  }
  return joinedEntries
}
