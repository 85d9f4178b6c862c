import { createStore, type StoreApi } from 'zustand/vanilla'

import type { MediaLibraryService } from '@/services/mediaLibrary'

interface FakeMediaLibraryState {
  shouldFail: boolean
  savedUris: string[]
}

export interface FakeMediaLibraryService extends MediaLibraryService {
  store: StoreApi<FakeMediaLibraryState>
}

export function createFakeMediaLibraryService(): FakeMediaLibraryService {
  const store = createStore<FakeMediaLibraryState>(() => ({ shouldFail: false, savedUris: [] }))
  return {
    store,
    saveVideo: async (uri) => {
      const { shouldFail, savedUris } = store.getState()
      if (shouldFail) throw new Error('saveVideo rejected because shouldFail is true')
      store.setState({ savedUris: [...savedUris, uri] })
      return `ph://asset-${savedUris.length + 1}`
    },
  }
}
