import { findHeaderRoles } from './columnRoles'

export interface Table {
  /** The first row is the header. Rows can differ in length. */
  rows: string[][]
  /** The offset of the first line after the table. */
  endOffset: number
}

// A header row, a delimiter row such as "|---|:-:|", and every following line that has a bar.
const MARKDOWN_TABLE_PATTERN = /([^\n|]*\|.*\n)(?=.*\|)(?=.*-)[ |:-]+((?:\n[^\n|]*\|.*)+)\n?/y
// A spreadsheet quotes a cell that has a line break, and doubles the quotation marks inside it.
const SPREADSHEET_CELL_PATTERN = /(?:"([^"]*(?:""[^"]*)*)"|([^\t\n]*))(\t|\n|$)/y
const MIN_KNOWN_COLUMN_COUNT = 2

/** Returns the Markdown or tab-separated table whose header starts at `offset`, or null. */
export function findTable(text: string, offset: number): Table | null {
  return findMarkdownTable(text, offset) ?? findSpreadsheetTable(text, offset)
}

/** The Markdown lexer is not used here, because it drops the cells past the header's length. */
function findMarkdownTable(text: string, offset: number): Table | null {
  const [table, header, body = ''] = matchAt(MARKDOWN_TABLE_PATTERN, text, offset)
  if (table === undefined) return null
  const rows = (header + body.slice(1)).split('\n').map((line) =>
    line
      .trim()
      .replace(/^\||\|$/g, '')
      .split(/(?<!\\)\|/),
  )
  return { rows, endOffset: offset + table.length }
}

/** Text also has tabs as indents, so a table is recognised by the labels in its header. */
function findSpreadsheetTable(text: string, offset: number): Table | null {
  let row = readSpreadsheetRow(text, offset)
  if (row.cells.length < MIN_KNOWN_COLUMN_COUNT) return null
  if (findHeaderRoles(row.cells).filter(Boolean).length < MIN_KNOWN_COLUMN_COUNT) return null

  const table: Table = { rows: [], endOffset: offset }
  while (row.cells.length > 1) {
    table.rows.push(row.cells)
    table.endOffset = row.endOffset
    row = readSpreadsheetRow(text, row.endOffset)
  }
  return table.rows.length > 1 ? table : null
}

function readSpreadsheetRow(text: string, offset: number): { cells: string[]; endOffset: number } {
  const cells: string[] = []
  let endOffset = offset
  let hasNextCell = true
  while (hasNextCell) {
    const [cell = '', quoted, plain = '', end] = matchAt(SPREADSHEET_CELL_PATTERN, text, endOffset)
    cells.push(quoted?.replaceAll('""', '"') ?? plain)
    endOffset += cell.length
    hasNextCell = end === '\t'
  }
  return { cells, endOffset }
}

function matchAt(stickyPattern: RegExp, text: string, offset: number): (string | undefined)[] {
  stickyPattern.lastIndex = offset
  return stickyPattern.exec(text) ?? []
}
