export interface TextFile {
  /** Includes the extension. */
  fileName: string
  mimeType: string
  content: string
}

export interface PdfDocument {
  /** Includes the extension. */
  fileName: string
  html: string
}

/**
 * The system share sheet and the clipboard. The share methods also resolve when the user cancels,
 * so a caller cannot announce success.
 */
export interface SharingService {
  shareText: (text: string) => Promise<void>
  shareFile: (file: TextFile) => Promise<void>
  sharePdf: (document: PdfDocument) => Promise<void>
  shareVideo: (uri: string) => Promise<void>
  copyText: (text: string) => Promise<void>
  /** iOS asks the user first, and returns an empty string when they refuse. */
  readClipboardText: () => Promise<string>
  /** Deletes the cached copies of exported files and of documents that the user picked. */
  deleteTemporaryFiles: () => Promise<void>
}
