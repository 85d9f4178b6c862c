/** Several times what the editor allows, so every record that the app stores is within them. */
const RECORD_LIMITS = {
  /** In UTF-16 code units. Longer text freezes the screens that lay it out. */
  textLength: 100_000,
  listLength: 200,
  /** Android cannot read a storage row above 2 MB. */
  sizeBytes: 1_900_000,
} as const

export function isWithinRecordLimits(record: object): boolean {
  if (!isWithinLengthLimits(record)) return false
  return new TextEncoder().encode(JSON.stringify(record)).length <= RECORD_LIMITS.sizeBytes
}

function isWithinLengthLimits(value: unknown): boolean {
  if (typeof value === 'string') return value.length <= RECORD_LIMITS.textLength
  if (typeof value !== 'object' || value === null) return true
  const items = Object.values(value)
  return items.length <= RECORD_LIMITS.listLength && items.every(isWithinLengthLimits)
}
