import { AppState } from 'react-native'

import type { LifecycleService } from '@/services/lifecycle'

export function createDeviceLifecycleService(): LifecycleService {
  return {
    subscribe: (listener) => {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      )
      return () => subscription.remove()
    },
  }
}
