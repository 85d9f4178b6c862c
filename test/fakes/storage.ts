import type { KeyValueStorage } from '@/services/storage'

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>
}

export function createFakeStorage(entries: [string, string][] = []): FakeStorage {
  const values = new Map(entries)
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (newEntries) => newEntries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  }
}
