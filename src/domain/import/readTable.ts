import { findHeaderRole, getColumnRoles } from './columnRoles'
import { createEntry, hasRole, isScriptLabel, type Entry } from './entry'
import type { Table } from './findTable'
import type { LabelRole } from './labels'
import { removeMarkdown } from './markdown'
import { readLine } from './readLine'

interface Column {
  name: string
  role: LabelRole
}

/** Where a row is a video, these columns have another role than the same label has in a line. */
const VIDEO_ROW_ROLES: Partial<Record<LabelRole, LabelRole>> = {
  video: 'title',
  topic: 'title',
  script: 'speech',
  description: 'caption',
  time: 'note',
}

/** The same, where a row is a shot. */
const SHOT_ROW_ROLES: Partial<Record<LabelRole, LabelRole>> = {
  video: 'shot',
  description: 'shot',
  script: 'speech',
  caption: 'overlay',
}

const EMPTY_CELL_PATTERN = /^(?:[\s–—/-]*|n\/a)$/i
const POSITION_PATTERN = /^[\d\s:.#–—~-]+(?:s|secs?|秒)?$/

/** Converts a table with one row per field, per video or per shot. */
export function readTable({ rows: [header = [], ...rows] }: Table): Entry[] {
  const labelledRows = rows.filter(([name = '']) => findHeaderRole(name))
  const isVideoList = findHeaderRole(header[1] ?? '') === 'hook'
  if (header.length === 2 && labelledRows.length > rows.length / 2 && !isVideoList) {
    const hasHeader = findHeaderRole(header[0] ?? '') === 'beat'
    return (hasHeader ? rows : [header, ...rows]).flatMap(readFieldRow)
  }

  const roles = getColumnRoles(header, rows)
  const isVideoPerRow = hasVideoPerRow(roles)
  const overrides = isVideoPerRow ? VIDEO_ROW_ROLES : SHOT_ROW_ROLES
  const columns = roles.map((role, index) => ({
    name: getCellText(header[index] ?? ''),
    role: role === 'date' ? 'note' : (overrides[role] ?? role),
  }))

  return rows.flatMap((cells, rowIndex) => [
    createEntry(isVideoPerRow ? 'title' : 'scene', '', { label: `Row ${rowIndex + 1}` }),
    ...cells.flatMap((cell, index) => readCell(cell, columns[index] ?? { name: '', role: 'note' })),
  ])
}

function hasVideoPerRow(columnRoles: LabelRole[]): boolean {
  function hasColumn(...roles: LabelRole[]): boolean {
    return roles.some((role) => columnRoles.includes(role))
  }

  if (hasColumn('hook', 'hashtags', 'date')) return true
  if (hasColumn('scene', 'time')) return false
  if (hasColumn('title', 'topic')) return true
  return !hasColumn('shot', 'audio') && hasColumn('script') && hasColumn('video', 'caption')
}

function readFieldRow([name = '', ...cells]: string[]): Entry[] {
  const text = `${getCellText(name).replace(/:$/, '')}: ${cells.join(' ').trim()}`
  if (findHeaderRole(name) === undefined) return [createEntry('note', getCellText(text))]
  return text.split('\n').flatMap(readLine)
}

function readCell(cell: string, { name, role }: Column): Entry[] {
  const text = getCellText(cell)
  if (EMPTY_CELL_PATTERN.test(text)) return []

  function createCellEntry(cellText: string): Entry {
    const source = name === '' ? cellText : `${name}: ${cellText}`
    const entry = createEntry(role, cellText, { label: name, source })
    return hasRole(entry, 'beat', 'time') ? { ...entry, role: 'note' } : entry
  }

  const entry = createCellEntry(text)
  const canBePosition = ['beat', 'time', 'scene', 'shot', 'title'].includes(role)
  if (canBePosition && POSITION_PATTERN.test(text)) return []
  if (['title', 'hook', 'caption', 'hashtags', 'overlay', 'note'].includes(role)) return [entry]

  // The other cells can have labels of their own, as "VO:" and "SFX:" in an Audio column.
  return cell
    .split('\n')
    .flatMap(readLine)
    .map((line) =>
      isScriptLabel(line) || hasRole(line, 'shot', 'overlay', 'words', 'caption', 'hashtags')
        ? line
        : createCellEntry(line.source),
    )
}

function getCellText(cell: string): string {
  return cell
    .split('\n')
    .map((line) => removeMarkdown(line).text)
    .join('\n')
    .trim()
}
