/** The phone's photo library. The app adds to it and never reads it. */
export interface MediaLibraryService {
  /** Copies a local video file into the library, and resolves with the new asset's id. */
  saveVideo: (uri: string) => Promise<string>
}
