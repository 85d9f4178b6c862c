import { create } from 'zustand'

import type { IncompleteRestore } from '@/domain/backup/incompleteRestore'

interface StorageStatus {
  /** Keys that could not be loaded at startup, and have not been written since. */
  unreadableKeys: string[]
  hasWriteError: boolean
  incompleteRestores: IncompleteRestore[]
}

export const useStorageStatusStore = create<StorageStatus>(() => ({
  unreadableKeys: [],
  hasWriteError: false,
  incompleteRestores: [],
}))

export function markKeysWritten(writtenKeys: ReadonlySet<string>): void {
  useStorageStatusStore.setState(({ unreadableKeys }) => {
    const remainingKeys = unreadableKeys.filter((key) => !writtenKeys.has(key))
    const isUnchanged = remainingKeys.length === unreadableKeys.length
    return { hasWriteError: false, unreadableKeys: isUnchanged ? unreadableKeys : remainingKeys }
  })
}

export function clearIncompleteRestores(): void {
  useStorageStatusStore.setState({ incompleteRestores: [] })
}
