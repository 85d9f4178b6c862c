import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'

import type { DocumentPickerService, PickedFile } from '@/services/documentPicker'

// Mail and cloud apps on Android often report a .json file as text or as binary data.
const JSON_MIME_TYPES = ['application/json', 'text/plain', 'application/octet-stream']

export function createDeviceDocumentPickerService(): DocumentPickerService {
  return { pickJsonFile }
}

async function pickJsonFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: JSON_MIME_TYPES, copyToCacheDirectory: true })
  const uri = assets?.[0]?.uri
  if (uri === undefined) return null

  const cachedFile = new File(uri)
  return {
    sizeBytes: cachedFile.size,
    readText: () => cachedFile.text(),
    release: () => cachedFile.delete(),
  }
}
