export interface PickedFile {
  sizeBytes: number
  readText: () => Promise<string>
  /** Frees the picker's temporary copy. The user's own file is not affected. */
  release: () => void
}

export interface DocumentPickerService {
  /** Opens the system's file picker. Resolves to `null` when the user cancels. */
  pickJsonFile: () => Promise<PickedFile | null>
}
