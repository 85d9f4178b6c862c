import { createStore } from 'zustand/vanilla'

import type { LifecycleService } from '@/services/lifecycle'

export interface FakeLifecycleService extends LifecycleService {
  setActive: (isActive: boolean) => void
  /** Moves the app to the background and back, as a visit to the Settings app does. */
  simulateForeground: () => void
}

export function createFakeLifecycleService(): FakeLifecycleService {
  const activeStore = createStore<boolean>(() => true)
  return {
    subscribe: activeStore.subscribe,
    setActive: activeStore.setState,
    simulateForeground: () => {
      activeStore.setState(false)
      activeStore.setState(true)
    },
  }
}
