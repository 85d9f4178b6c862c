import type { TemporaryFile } from '@/domain/clips/temporaryFile'

/** Video files in a directory that the system never clears. A `fileName` has no extension. */
export interface ClipFileService {
  moveFile: (sourceUri: string, fileName: string) => void
  /** Returns `null` when the file does not exist. */
  findUri: (fileName: string) => string | null
  listFileNames: () => string[]
  listTemporaryFiles: () => TemporaryFile[]
  deleteFile: (fileName: string) => void
  /** Also deletes the temporary files that failed recordings left behind. */
  deleteAllFiles: () => void
}
