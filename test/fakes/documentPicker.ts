import type { PickedFile } from '@/services/documentPicker'

export function buildPickedFile(content: string, overrides: Partial<PickedFile> = {}): PickedFile {
  return {
    sizeBytes: Buffer.byteLength(content),
    readText: jest.fn(async () => content),
    release: jest.fn(),
    ...overrides,
  }
}

/** The user cancels the picker unless a test sets the result of `pickJsonFile`. */
export function createFakeDocumentPickerService() {
  return { pickJsonFile: jest.fn(async (): Promise<PickedFile | null> => null) }
}
