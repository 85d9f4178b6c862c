import { getDocumentAsync } from 'expo-document-picker'

import type { DocumentPickerService } from '@/services/documentPicker'

/** Reads the picked file through the DOM, since expo-file-system does not run in a browser. */
export function createBrowserDocumentPickerService(): DocumentPickerService {
  return {
    pickJsonFile: async () => {
      const { assets } = await getDocumentAsync({ type: 'application/json', base64: false })
      const asset = assets?.[0]
      if (asset?.file === undefined) return null

      const { file, uri } = asset
      return {
        sizeBytes: file.size,
        readText: () => file.text(),
        release: () => URL.revokeObjectURL(uri),
      }
    },
  }
}
