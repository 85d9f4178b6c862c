import { createStore, type StoreApi } from 'zustand/vanilla'

import type { NetworkService } from '@/services/network'

export interface FakeNetworkService extends NetworkService {
  store: StoreApi<{ isOnline: boolean }>
}

export function createFakeNetworkService(): FakeNetworkService {
  const store = createStore(() => ({ isOnline: true }))
  return {
    store,
    isOnline: () => store.getState().isOnline,
    subscribe: (listener) => store.subscribe(({ isOnline }) => listener(isOnline)),
  }
}
