import { findLabelRole, type LabelRole } from './labels'
import { removeMarkdown } from './markdown'
import { isQuotation } from './quotations'

/** One word of a longer header can identify these roles, as "Shot" in "Shot description". */
const PARTIAL_MATCH_ROLES: LabelRole[] = ['shot', 'speech', 'script', 'words', 'description']
const SPOKEN_ROLES: LabelRole[] = ['hook', 'speech', 'script', 'audio']
const MAX_HEADER_WORD_COUNT = 4
// Chinese has no spaces, and most of its labels have two characters.
const WORD_PATTERN = /[\u4E00-\u9FFF]{2}|[\p{L}-]+/gu

/** Returns the role of a header that is a label as a whole. */
export function findHeaderRole(header: string): LabelRole | undefined {
  if (header.trim() === '#') return 'beat'
  return findLabelRole(removeMarkdown(header).text.replace(/\([^()]*\)/g, ''))
}

/** Returns the role of each header. A partial match counts unless another header has that role. */
export function findHeaderRoles(headers: string[]): (LabelRole | undefined)[] {
  const exactRoles = headers.map(findHeaderRole)
  const unusedRoles = PARTIAL_MATCH_ROLES.filter((role) => !exactRoles.includes(role))
  return headers.map((header, index) => exactRoles[index] ?? findWordRole(header, unusedRoles))
}

/** An unknown column is a note, unless it has quotations and no other column is spoken. */
export function getColumnRoles(headers: string[], rows: string[][]): LabelRole[] {
  const roles = findHeaderRoles(headers)
  const hasSpokenColumn = SPOKEN_ROLES.some((role) => roles.includes(role))
  return roles.map((role, index) => {
    if (role !== undefined) return role
    const isQuoted = isQuotation(removeMarkdown(rows[0]?.[index] ?? '').text)
    return isQuoted && !hasSpokenColumn ? 'speech' : 'note'
  })
}

function findWordRole(header: string, allowedRoles: LabelRole[]): LabelRole | undefined {
  const words = header.match(WORD_PATTERN) ?? []
  if (words.length > MAX_HEADER_WORD_COUNT) return undefined
  return words.map(findLabelRole).find((role) => role !== undefined && allowedRoles.includes(role))
}
