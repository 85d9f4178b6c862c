import { create } from 'zustand'

interface StorageStatus {
  /** Keys that could not be loaded at startup. */
  unreadableKeys: string[]
  hasWriteError: boolean
}

export const useStorageStatusStore = create<StorageStatus>(() => ({
  unreadableKeys: [],
  hasWriteError: false,
}))
