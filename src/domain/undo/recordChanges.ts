import type { Versions } from './revertFields'

/** `before` is undefined for an added record, and `after` for a deleted one. */
export interface RecordChange<T> {
  id: string
  before: T | undefined
  after: T | undefined
}

interface RevertRules<T> {
  revertRecord: (versions: Versions<T>) => T
  /** Whether a deleted record may return, which it may not once its parent is deleted. */
  canRestore: (record: T) => boolean
}

/** Records are immutable, so a changed one is a different object. */
export function listChanges<T>(
  before: ReadonlyMap<string, T>,
  after: ReadonlyMap<string, T>,
): RecordChange<T>[] {
  if (before === after) return []
  return [...new Set([...before.keys(), ...after.keys()])]
    .filter((id) => before.get(id) !== after.get(id))
    .map((id) => ({ id, before: before.get(id), after: after.get(id) }))
}

/** Returns `records` without `changes`. A record that was added and then edited stays. */
export function revertChanges<T>(
  records: ReadonlyMap<string, T>,
  changes: readonly RecordChange<T>[],
  { revertRecord, canRestore }: RevertRules<NoInfer<T>>,
): ReadonlyMap<string, T> {
  if (changes.length === 0) return records

  const revertedRecords = new Map(records)
  for (const { id, before, after } of changes) {
    const current = records.get(id)
    if (before === undefined) {
      if (current === after) revertedRecords.delete(id)
    } else if (after === undefined) {
      if (current === undefined && canRestore(before)) revertedRecords.set(id, before)
    } else if (current !== undefined) {
      revertedRecords.set(id, current === after ? before : revertRecord({ before, after, current }))
    }
  }
  return revertedRecords
}
