import { getStringAsync, setStringAsync } from 'expo-clipboard'
import { Directory, File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

import { PDF_PAGE } from '@/domain/export/pdfPage'
import type { PdfDocument, SharingService, TextFile } from '@/services/sharing'

const EXPORT_DIRECTORY_NAME = 'Exports'

/** expo-print and expo-document-picker write to the last two. */
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker']

export function createDeviceSharingService(): SharingService {
  return {
    shareText,
    shareFile,
    sharePdf,
    shareVideo,
    copyText,
    readClipboardText: getStringAsync,
    deleteTemporaryFiles,
  }
}

async function shareText(text: string): Promise<void> {
  await Share.share({ message: text })
}

async function shareFile({ fileName, mimeType, content }: TextFile): Promise<void> {
  const file = prepareExportFile(fileName)
  file.create({ overwrite: true })
  file.write(content)
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName })
}

async function sharePdf({ fileName, html }: PdfDocument): Promise<void> {
  const { width, height, margin } = PDF_PAGE
  // Only iOS reads `margins`. Android reads the document's @page rule.
  const margins = { top: margin, right: margin, bottom: margin, left: margin }
  const { uri } = await printToFileAsync({ html, width, height, margins })

  // expo-print names its file with a UUID, which the recipient would see.
  const file = prepareExportFile(fileName)
  await new File(uri).move(file, { overwrite: true })
  await shareAsync(file.uri, { mimeType: 'application/pdf', dialogTitle: fileName })
}

async function shareVideo(uri: string): Promise<void> {
  // Only Android reads `mimeType`, and it records MP4.
  await shareAsync(uri, { mimeType: 'video/mp4' })
}

async function copyText(text: string): Promise<void> {
  await setStringAsync(text)
}

async function deleteTemporaryFiles(): Promise<void> {
  for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, directoryName)
    if (directory.exists) directory.delete()
  }
}

/** The file stays in the cache, because the receiving app may read it after the sheet closes. */
function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME)
  directory.create({ idempotent: true })
  return new File(directory, fileName)
}
