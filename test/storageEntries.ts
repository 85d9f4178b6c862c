import { COLLECTION_NAMES } from '@/domain/backup/backup'
import type { StoredData } from '@/store/storage/readStoredData'
import { KEY_PREFIXES, STORAGE_KEYS } from '@/store/storage/storageKeys'

/** Returns the keys and values that storage holds for `data`. */
export function buildStorageEntries(data: Partial<StoredData>): [string, string][] {
  const entries: [string, string][] = []
  for (const name of COLLECTION_NAMES) {
    for (const record of data[name] ?? []) {
      entries.push([KEY_PREFIXES[name] + record.id, JSON.stringify(record)])
    }
  }
  for (const name of ['account', 'entitlement', 'preferences', 'quota'] as const) {
    if (data[name]) entries.push([STORAGE_KEYS[name], JSON.stringify(data[name])])
  }
  return entries
}
