import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Orientation, OrientationService } from '@/services/orientation'

export interface FakeOrientationService extends OrientationService {
  store: StoreApi<{ orientation: Orientation; canLock: boolean }>
}

export function createFakeOrientationService(): FakeOrientationService {
  const store: FakeOrientationService['store'] = createStore(() => ({
    orientation: 'portrait' as Orientation,
    canLock: true as boolean,
  }))
  return {
    store,
    canLock: () => store.getState().canLock,
    lock: async (orientation) => store.setState({ orientation }),
  }
}
