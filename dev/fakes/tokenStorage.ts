import { createStore, type StoreApi } from 'zustand/vanilla'

import type { TokenStorage } from '@/services/tokenStorage'

export interface FakeTokenStorage extends TokenStorage {
  store: StoreApi<{ token: string | null }>
}

export function createFakeTokenStorage(): FakeTokenStorage {
  const store = createStore<{ token: string | null }>(() => ({ token: null }))
  return {
    store,
    getToken: async () => store.getState().token,
    setToken: async (token) => store.setState({ token }),
    deleteToken: async () => store.setState({ token: null }),
  }
}
