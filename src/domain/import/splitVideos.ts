import {
  BOLD_HEADING_DEPTH,
  canBeTitle,
  hasRole,
  isScriptLabel,
  removeLabel,
  type Entry,
} from './entry'
import { getLabelKey } from './labels'
import { isQuotation } from './quotations'

/** Splits the entries at the first kind of boundary that they have: titles, openings or headings. */
export function splitVideos(entries: Entry[]): Entry[][] {
  const startIndexes = findRepeatedTitles(entries) ??
    findRepeatedOpenings(entries) ??
    findRepeatedHeadings(entries) ?? [0]
  const videos = startIndexes.map((start, index) => entries.slice(start, startIndexes[index + 1]))
  const preamble = entries.slice(0, startIndexes[0])
  if (preamble.some(isScriptLabel)) return [preamble, ...videos]

  const [firstVideo = [], ...otherVideos] = videos
  return [[...preamble.map((entry) => removeLabel(entry, 'note')), ...firstVideo], ...otherVideos]
}

/** Finds "Script 1" and "Script 2", or "Title" twice. */
function findRepeatedTitles(entries: Entry[]): number[] | undefined {
  return findRepeatedKey(
    entries.map(({ role, label }) => (role === 'title' ? getLabelKey(label) : null)),
  )
}

/** Headings of one depth separate videos only in a text without labels, where they are not beats. */
function findRepeatedHeadings(entries: Entry[]): number[] | undefined {
  if (entries.some(isScriptLabel)) return undefined
  return findRepeatedKey(
    entries.map(({ role, headingDepth }) =>
      role === 'heading' && headingDepth !== BOLD_HEADING_DEPTH ? String(headingDepth) : null,
    ),
  )
}

/** Returns the indexes of the first key that occurs more than once. */
function findRepeatedKey(keys: (string | null)[]): number[] | undefined {
  const indexesByKey = new Map<string, number[]>()
  keys.forEach((key, index) => {
    if (key === null) return
    const indexes = indexesByKey.get(key) ?? []
    indexes.push(index)
    indexesByKey.set(key, indexes)
  })
  return [...indexesByKey.values()].find((indexes) => indexes.length > 1)
}

/** Finds a second hook, or a second first beat below a heading or a rule. */
function findRepeatedOpenings(entries: Entry[]): number[] | undefined {
  const startIndexes = [0]
  let hasHook = false
  let hasBody = false

  entries.forEach((entry, index) => {
    const isSecondHook = entry.role === 'hook' && hasHook
    if (hasBody && (isSecondHook || isFirstBeat(entry))) {
      const startIndex = findHeaderStart(entries, index)
      if (isSecondHook || startIndex < index) {
        startIndexes.push(startIndex)
        hasHook = false
        hasBody = false
      }
    }
    hasHook ||= entry.role === 'hook'
    hasBody ||= isBody(entry, entries[index - 1], hasHook)
  })
  return startIndexes.length > 1 ? startIndexes : undefined
}

function isFirstBeat({ role, label }: Entry): boolean {
  const firstNumber = Number(/\d+/.exec(label)?.[0])
  return (role === 'scene' && firstNumber === 1) || (role === 'time' && firstNumber === 0)
}

/** Whether `entry` shows that its video has more than an opening. */
function isBody(entry: Entry, previous: Entry | undefined, hasHook: boolean): boolean {
  if (entry.role === 'text') return hasHook && previous?.text !== ''
  return (
    hasRole(entry, 'section', 'closing', 'speech', 'scene', 'time', 'caption') &&
    !isFirstBeat(entry)
  )
}

/** Returns the index of the title or rule above the opening at `openingIndex`, or else that index. */
function findHeaderStart(entries: Entry[], openingIndex: number): number {
  let startIndex = openingIndex
  for (let index = openingIndex - 1; index > 0; index -= 1) {
    const entry = entries[index]
    if (hasRole(entry, 'heading', 'rule')) return index
    if (entry === undefined || !hasRole(entry, 'text', 'note', 'overlay')) break

    const isValueOfLabel = entries[index - 1]?.text === ''
    const isTitle = entry.role === 'text' && canBeTitle(entry.text) && !isQuotation(entry.text)
    if (isTitle && entry.startsParagraph && !isValueOfLabel && startIndex === openingIndex) {
      startIndex = index
    }
  }
  return startIndex
}
