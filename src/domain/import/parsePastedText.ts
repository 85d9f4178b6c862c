import { cleanPastedText } from '@/domain/pastedText'

import { assignFields } from './assignFields'
import { markAssistantRemarks } from './assistantRemarks'
import { buildPastedCard } from './buildPastedCard'
import { BOLD_HEADING_DEPTH, hasRole, isScriptLabel, type Entry, type PastedCard } from './entry'
import { groupBlocks } from './groupBlocks'
import { isQuotation, readDirection } from './quotations'
import { readEntries } from './readEntries'
import { readTextExport } from './readTextExport'
import { resolveRoles } from './resolveRoles'
import { markScreenplayLines } from './screenplay'
import { splitVideos } from './splitVideos'

/**
 * Converts text from a document, a spreadsheet or a chat assistant into the content of cards. Prose
 * becomes the script of one card, unchanged. Text that has no field goes to `notes`; only labels,
 * timestamps, numbering and Markdown are removed.
 */
export function parsePastedText(pastedText: string): PastedCard[] {
  const text = cleanPastedText(pastedText)
  if (text.trim() === '') return []
  return readTextExport(text) ?? readStructuredText(text) ?? [createProseCard(text.trim())]
}

/** Whether `parsePastedText` would do more than copy `text` into a script. */
export function isStructuredText(text: string): boolean {
  return (readTextExport(text) ?? readStructuredText(text)) !== null
}

function readStructuredText(text: string): PastedCard[] | null {
  const singleSpacedText = text.replace(/[ \u00A0\u202F]+/g, ' ')
  const entries = markScreenplayLines(resolveRoles(readEntries(singleSpacedText)))
  if (!hasStructure(entries)) return null

  const cards = splitVideos(markAssistantRemarks(entries))
    .map((videoEntries) => buildPastedCard(assignFields(groupBlocks(videoEntries))))
    .filter((card) => Object.values(card).some((value) => value.length > 0))
  return cards.length > 0 ? cards : null
}

/** One "Problem:" or "Note:" also occurs in prose, but one "Hook:" or "Caption:" does not. */
function hasStructure(entries: Entry[]): boolean {
  const textLines = entries.filter((entry) => entry.role === 'text').map((entry) => entry.text)
  const fieldLabels = entries.filter((entry) =>
    hasRole(entry, 'title', 'hook', 'speech', 'closing', 'caption', 'hashtags'),
  )
  const labelCount = entries.filter(
    (entry) => isScriptLabel(entry) || hasRole(entry, 'title', 'shot', 'caption'),
  ).length

  return (
    labelCount > 1 ||
    fieldLabels.some((entry) => entry.source !== entry.label || entry === entries[0]) ||
    entries.some(({ headingDepth }) => headingDepth > 0 && headingDepth < BOLD_HEADING_DEPTH) ||
    (textLines.some(isQuotation) && textLines.some((line) => readDirection(line) !== null))
  )
}

function createProseCard(script: string): PastedCard {
  return { title: '', hook: '', steps: [], script, caption: '', hashtags: [], notes: '' }
}
