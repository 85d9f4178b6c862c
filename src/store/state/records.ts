import type { StoreApi } from 'zustand'

/** Records by id. Iteration order is unspecified, because storage returns keys in any order. */
export type RecordMap<T> = ReadonlyMap<string, T>

export function indexById<T extends { id: string }>(records: readonly T[]): RecordMap<T> {
  return new Map(records.map((record) => [record.id, record]))
}

export function listRecords<T>(store: StoreApi<RecordMap<T>>): T[] {
  return [...store.getState().values()]
}

/** Adds the records to `store`, replacing those with the same id. */
export function putRecords<T extends { id: string }>(
  store: StoreApi<RecordMap<T>>,
  records: readonly T[],
): void {
  if (records.length === 0) return
  const nextRecords = new Map(store.getState())
  for (const record of records) nextRecords.set(record.id, record)
  store.setState(nextRecords, true)
}

/** Removes the records that match `predicate` from `store`, and returns them. */
export function removeRecords<T extends { id: string }>(
  store: StoreApi<RecordMap<T>>,
  predicate: (record: T) => boolean,
): T[] {
  const nextRecords = new Map(store.getState())
  const removedRecords = [...nextRecords.values()].filter(predicate)
  for (const record of removedRecords) nextRecords.delete(record.id)
  if (removedRecords.length > 0) store.setState(nextRecords, true)
  return removedRecords
}
