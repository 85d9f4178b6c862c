const numberFormat = new Intl.NumberFormat('en-GB')

/** Counts code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text).length
}

/** Keeps the first `maxLength` code points, so no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('')
}

/** Like `truncateText`, and appends "…" when `text` exceeds `maxLength`. */
export function truncateWithEllipsis(text: string, maxLength: number): string {
  const truncatedText = truncateText(text, maxLength)
  return truncatedText === text ? text : `${truncatedText}…`
}

/** Compares code units, which suits timestamps and ids and is much faster than `localeCompare`. */
export function compareStrings(a: string | null, b: string | null): number {
  if (a === b) return 0
  return (a ?? '') < (b ?? '') ? -1 : 1
}

export function formatNumber(value: number): string {
  return numberFormat.format(value)
}

/** Formats a count with a regular English noun: "1 step", "1,200 cards". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${count === 1 ? noun : `${noun}s`}`
}
