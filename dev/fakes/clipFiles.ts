import { createStore, type StoreApi } from 'zustand/vanilla'

import type { ClipFileService } from '@/services/clipFiles'

export interface FakeClipFileService extends ClipFileService {
  store: StoreApi<{ fileNames: string[] }>
}

export const FAKE_CLIP_DIRECTORY_URI = 'file:///documents/clips/'

export function createFakeClipFileService(): FakeClipFileService {
  const store = createStore<{ fileNames: string[] }>(() => ({ fileNames: [] }))

  function listFileNames(): string[] {
    return store.getState().fileNames
  }

  return {
    store,
    listFileNames,
    moveFile: (_sourceUri, fileName) =>
      store.setState({ fileNames: [...listFileNames(), fileName] }),
    findUri: (fileName) =>
      listFileNames().includes(fileName) ? FAKE_CLIP_DIRECTORY_URI + fileName : null,
    // The fake camera writes no file.
    listTemporaryFiles: () => [],
    deleteFile: (fileName) =>
      store.setState({ fileNames: listFileNames().filter((name) => name !== fileName) }),
    deleteAllFiles: () => store.setState({ fileNames: [] }),
  }
}
