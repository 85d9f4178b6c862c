import { truncateText } from '@/domain/text'

const DEFAULT_BASE_NAME = 'Video card'

/** A code point takes at most 4 bytes, and file systems allow 255 bytes with the extension. */
const MAX_BASE_NAME_LENGTH = 60

/** Everything else is dropped: path separators, URL syntax, emoji and direction overrides. */
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'’-]*/gu

/** Windows cannot save a file with a device's name, and the recipient may use Windows. */
const RESERVED_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i

export function createFileName(title: string, extension: string): string {
  const words = title.normalize().match(WORD_PATTERN) ?? []
  const baseName = truncateText(words.join(' '), MAX_BASE_NAME_LENGTH).trim()
  const isValid = baseName !== '' && !RESERVED_NAME_PATTERN.test(baseName)
  return `${isValid ? baseName : DEFAULT_BASE_NAME}.${extension}`
}
