import { AppState } from 'react-native'

import type { LifecycleService } from '@/services/lifecycle'

export function createDeviceLifecycleService(): LifecycleService {
  return {
    subscribe: (listener) => {
      const registration = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      )
      return () => registration.remove()
    },
  }
}
