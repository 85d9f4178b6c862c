import { splitMarks } from '@/domain/script/blanks'
import { UNSPACED_CHARACTER_PATTERN } from '@/domain/script/writingSystems'

/** A part of a block that has one style. */
export interface BlockSpan {
  text: string
  isSpoken: boolean
  isBlank: boolean
  /** Below 1 for a word that would otherwise be wider than a line, and break in the middle. */
  fontScale: number
}

interface TextRange {
  start: number
  end: number
}

/** A word that needs a smaller font than this is unreadable, so it breaks instead. */
const MIN_FONT_SCALE = 0.35

/** Inter SemiBold's widths in ems, rounded up. A character takes the first row that matches it. */
const CHARACTER_WIDTHS = [
  { pattern: /\p{Mn}/u, widthEm: 0 },
  { pattern: /[ijlI.,:;!'’]/, widthEm: 0.3 },
  { pattern: /[frt\u00A0-]/, widthEm: 0.42 },
  { pattern: /[mwæœжмфшщыюωώφψ]/, widthEm: 0.92 },
  { pattern: /[MWÆŒЖМШЩЫЮΜ%@…—\u0B80-\u0DFF\p{Script=Hangul}]/u, widthEm: 1 },
  { pattern: /\p{Extended_Pictographic}/u, widthEm: 1.3 },
  { pattern: /[A-Z\d]/, widthEm: 0.75 },
  { pattern: /\p{Lu}/u, widthEm: 0.82 },
  { pattern: /\p{Script=Greek}/u, widthEm: 0.64 },
]
const DEFAULT_WIDTH_EM = 0.61

/** Splits `text` wherever its style changes. Its first `spokenLength` code units have been read. */
export function splitBlockSpans(
  text: string,
  spokenLength: number,
  lineWidthEm: number,
): BlockSpan[] {
  const blanks = findBlankRanges(text)
  const wideWords = findWideWords(text, lineWidthEm)
  const rangeEdges = [...blanks, ...wideWords].flatMap(({ start, end }) => [start, end])
  const starts = [...new Set([0, spokenLength, ...rangeEdges])]
    .filter((start) => start < text.length)
    .sort((first, second) => first - second)

  return starts.map((start, index) => {
    const containsStart = (range: TextRange): boolean => range.start <= start && start < range.end
    return {
      text: text.slice(start, starts[index + 1]),
      isSpoken: start < spokenLength,
      isBlank: blanks.some(containsStart),
      fontScale: wideWords.find(containsStart)?.fontScale ?? 1,
    }
  })
}

function findBlankRanges(text: string): TextRange[] {
  const ranges: TextRange[] = []
  let start = 0
  for (const segment of splitMarks(text)) {
    const end = start + segment.text.length
    if (segment.kind === 'blank') ranges.push({ start, end })
    start = end
  }
  return ranges
}

function findWideWords(text: string, lineWidthEm: number): (TextRange & { fontScale: number })[] {
  // A line can break anywhere in text that is written without spaces.
  const spacedText = text.replace(UNSPACED_CHARACTER_PATTERN, (match) => ' '.repeat(match.length))
  return Array.from(spacedText.matchAll(/[^ -]+-?/g), ({ 0: word, index }) => ({
    start: index,
    end: index + word.length,
    fontScale: lineWidthEm / estimateWidthEm(word),
  })).filter(({ fontScale }) => fontScale < 1 && fontScale >= MIN_FONT_SCALE)
}

function estimateWidthEm(word: string): number {
  let widthEm = 0
  for (const character of word) {
    widthEm +=
      CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.widthEm ?? DEFAULT_WIDTH_EM
  }
  return widthEm
}
