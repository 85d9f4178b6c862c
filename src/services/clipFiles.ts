/** docs/data.md describes each directory. The system never clears `unsaved` or `thumbnails`. */
export type ClipDirectory = 'camera' | VideoDirectory | 'shared' | 'thumbnails'

export type VideoDirectory = 'unsaved' | 'cache' | 'deleted'

export interface ClipFile {
  directory: ClipDirectory
  /** Has no extension. */
  name: string
  uri: string
}

export interface ClipFileInfo {
  sizeBytes: number
  modifiedAtMs: number
}

/** The videos and thumbnails of clips. */
export interface ClipFileService {
  /** The container that the camera writes, without a dot. */
  videoExtension: string
  listFiles: (directory: ClipDirectory) => ClipFile[]
  getDirectorySizeBytes: (directory: ClipDirectory) => number
  /** Returns `null` when the file does not exist. */
  getFileInfo: (uri: string) => ClipFileInfo | null
  moveVideo: (uri: string, directory: VideoDirectory, name: string) => ClipFile
  createThumbnail: (videoUri: string, name: string) => Promise<ClipFile>
  /** Copies a video to `shared/<name>/<fileName>`, and resolves with the copy's URI. */
  copyForSharing: (videoUri: string, name: string, fileName: string) => Promise<string>
  /** Has no effect when the file does not exist. */
  deleteFile: (file: Pick<ClipFile, 'directory' | 'uri'>) => void
  deleteAllFiles: () => void
}
