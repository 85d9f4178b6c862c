import { Asset } from 'expo-media-library'

import type { MediaLibraryService } from '@/services/mediaLibrary'

export function createDeviceMediaLibraryService(): MediaLibraryService {
  return {
    saveVideo: async (uri) => {
      // Passing an album would require permission to read the library.
      const asset = await Asset.create(uri)
      return asset.id
    },
  }
}
