const numberFormat = new Intl.NumberFormat('en-GB')

/** Counts code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text).length
}

export function formatNumber(value: number): string {
  return numberFormat.format(value)
}

/** Formats a count with a regular English noun: "1 step", "1,200 cards". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${count === 1 ? noun : `${noun}s`}`
}
