export interface PickedFile {
  sizeBytes: number
  readBytes: () => Promise<Uint8Array>
  /** Frees the picker's temporary copy. The user's own file is not affected. */
  release: () => void
}

export interface DocumentPickerService {
  /** Opens the system's file picker. Resolves to `null` when the user cancels. */
  pickJsonFile: () => Promise<PickedFile | null>
}
