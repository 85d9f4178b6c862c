import type { KeyValueStorage } from '@/services/storage'

/** AsyncStorage's `multiGet` removes duplicate keys in quadratic time. */
export const MAX_KEYS_PER_READ = 500

/** The value is `null` when it could not be read. */
export type Entry = readonly [key: string, value: string | null]

/** Reads every key. Rejects when the storage as a whole cannot be read. */
export async function readEntries(storage: KeyValueStorage): Promise<Entry[]> {
  const keys = await storage.getAllKeys()
  const entries: Entry[] = []
  const errors: unknown[] = []

  // The reads are sequential, because AsyncStorage merges concurrent calls into one.
  for (let startIndex = 0; startIndex < keys.length; startIndex += MAX_KEYS_PER_READ) {
    const chunkKeys = keys.slice(startIndex, startIndex + MAX_KEYS_PER_READ)
    try {
      entries.push(...(await storage.multiGet(chunkKeys)))
    } catch (error) {
      // One unreadable row rejects the whole `multiGet`.
      errors.push(error)
      entries.push(...(await readKeysSeparately(storage, chunkKeys)))
    }
  }

  if (errors.length > 0 && entries.every(([, value]) => value === null)) throw errors[0]
  return entries
}

async function readKeysSeparately(storage: KeyValueStorage, keys: string[]): Promise<Entry[]> {
  const results = await Promise.allSettled(keys.map((key) => storage.getItem(key)))
  return keys.map((key, index) => {
    const result = results[index]
    return [key, result?.status === 'fulfilled' ? result.value : null]
  })
}
