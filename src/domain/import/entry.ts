import type { CardContent } from '@/domain/cards/card'

import type { LabelRole } from './labels'

export interface PastedCard extends CardContent {
  notes: string
  /** Only Hookline's own text export has them. */
  spareHooks?: string[]
}

/** `text` has no known label, and `rule` is a horizontal line. */
export type EntryRole = LabelRole | 'text' | 'heading' | 'rule'

/** A line or a table cell, or the part of one that belongs to one label. */
export interface Entry {
  role: EntryRole
  /** The whole entry as written, without Markdown. */
  source: string
  /** The label's name with its number, as in "Scene 2". For a bare timestamp, the timestamp. */
  label: string
  /** The words that the label adds to its role, as "softer" in "Voiceover (softer)". */
  qualifier: string
  /** What follows the label. */
  text: string
  startsParagraph: boolean
  /** 1 to 6 for a Markdown heading, `BOLD_HEADING_DEPTH` for a bold line, and otherwise 0. */
  headingDepth: number
}

export const BOLD_HEADING_DEPTH = 7

const MAX_TITLE_LENGTH = 100
const SENTENCE_END_PATTERN = /[.,:;。，：]["”]?$/

export function createEntry(role: EntryRole, text: string, fields?: Partial<Entry>): Entry {
  const defaults = { label: '', qualifier: '', startsParagraph: false, headingDepth: 0 }
  return { role, text, source: text, ...defaults, ...fields }
}

/** Returns `entry` with `role`, and with its label as part of its text. */
export function removeLabel(entry: Entry, role: EntryRole): Entry {
  return { ...entry, role, label: '', qualifier: '', text: entry.source }
}

export function hasRole(entry: Entry | undefined, ...roles: EntryRole[]): boolean {
  return entry !== undefined && roles.includes(entry.role)
}

export function isSpokenLabel(entry: Entry | undefined): boolean {
  return hasRole(entry, 'hook', 'section', 'closing', 'speech')
}

/** Whether `entry` starts a part of the video, with or without speech. */
export function isScriptLabel(entry: Entry | undefined): boolean {
  return isSpokenLabel(entry) || hasRole(entry, 'scene', 'time')
}

export function canBeTitle(text: string): boolean {
  return text !== '' && text.length <= MAX_TITLE_LENGTH && !SENTENCE_END_PATTERN.test(text)
}

export function hasWords(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text)
}
