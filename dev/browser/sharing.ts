import { showToast } from '@/components/ui'
import type { PdfDocument, SharingService, TextFile } from '@/services/sharing'

const PRINT_FRAME_ID = 'print-frame'

/** A browser has no share sheet: a file downloads, a PDF opens the print dialog, text is copied. */
export function createBrowserSharingService(): SharingService {
  return {
    shareText: async (text) => {
      await navigator.clipboard.writeText(text)
      showToast({ message: 'Text copied. A phone opens the share sheet.' })
    },
    shareFile: async (file) => downloadFile(file),
    sharePdf: printDocument,
    shareVideo: async (uri) =>
      showToast({ message: `A phone opens the share sheet with “${uri.split('/').at(-1)}”.` }),
    copyText: (text) => navigator.clipboard.writeText(text),
    readClipboardText: () => navigator.clipboard.readText(),
    deleteTemporaryFiles: async () => removePrintFrame(),
  }
}

function downloadFile({ fileName, mimeType, content }: TextFile): void {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }))
  link.download = fileName
  link.click()
  URL.revokeObjectURL(link.href)
}

/** The frame stays until the next export, because some browsers print after `print` returns. */
async function printDocument({ html }: PdfDocument): Promise<void> {
  removePrintFrame()
  const frame = document.createElement('iframe')
  frame.id = PRINT_FRAME_ID
  frame.style.cssText = 'position: fixed; visibility: hidden'
  frame.srcdoc = html
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve)
    document.body.append(frame)
  })
  frame.contentWindow?.print()
}

function removePrintFrame(): void {
  document.getElementById(PRINT_FRAME_ID)?.remove()
}
