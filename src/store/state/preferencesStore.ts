import { create } from 'zustand'

import { DEFAULT_PREFERENCES, type Preferences, type TeleprompterPrefs } from '@/domain/preferences'

export const usePreferencesStore = create<Preferences>(() => DEFAULT_PREFERENCES)

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes)
}

export function updateTeleprompterPrefs(changes: Partial<TeleprompterPrefs>): void {
  usePreferencesStore.setState(({ teleprompter }) => ({
    teleprompter: { ...teleprompter, ...changes },
  }))
}
