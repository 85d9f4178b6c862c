import { COLLECTION_NAMES, MAX_BACKUP_SIZE_MB, type CollectionName } from '@/domain/backup/backup'
import type { BackupError } from '@/domain/backup/parseBackup'
import { MAX_SKIPPED_RECORD_COUNT, type SkippedRecord } from '@/domain/backup/parseRecords'
import { formatCount, formatNumber } from '@/domain/text'
import { KEY_PREFIXES, STORAGE_KEYS } from '@/store/storage/storageKeys'

const RECORD_NOUNS: Record<CollectionName, string> = {
  brands: 'brand',
  cards: 'card',
  messages: 'chat message',
  clips: 'take',
}

export function formatBackupError(error: BackupError): string {
  switch (error.code) {
    case 'tooLarge':
      return `This file is larger than ${MAX_BACKUP_SIZE_MB} MB, the limit for a backup.`
    case 'empty':
      return 'This file is empty. It may not have finished downloading.'
    case 'invalidJson':
      return 'This file is cut short or isn’t valid JSON. Download it again, or choose an unedited copy.'
    case 'notBackup':
      return 'This file isn’t a Hookline backup. Look for a name that starts with “hookline-backup”.'
    case 'notUtf8':
      return 'Some letters in this file can’t be read. Use the original backup, or save it again as UTF-8.'
    case 'newerVersion':
      return 'This backup was made by a newer version of Hookline. Update the app, then try again.'
    case 'tooManyInvalidRecords':
      return `This backup is damaged: more than ${formatNumber(MAX_SKIPPED_RECORD_COUNT)} of its items aren’t valid.`
    case 'invalidValue':
      return `This backup is damaged: “${error.path.join('.')}” is missing or not valid.`
  }
}

/** Formats a sentence such as "The card “Box dye” is too large." */
export function formatSkippedRecord({
  collectionName,
  index,
  title,
  cause,
}: SkippedRecord): string {
  const noun = RECORD_NOUNS[collectionName]
  const subject =
    title === null ? `The file’s ${noun} ${formatNumber(index + 1)}` : `The ${noun} “${title}”`

  if (cause.code === 'tooLarge') return `${subject} is too large.`
  if (cause.fieldName === undefined) return `${subject} isn’t valid.`
  return `${subject} has no valid “${cause.fieldName}”.`
}

/** Names what a backup would lack, such as ["2 cards", "your preferences"]. */
export function listUnreadableData(unreadableKeys: readonly string[]): string[] {
  const labels = COLLECTION_NAMES.flatMap((name) => {
    const count = unreadableKeys.filter((key) => key.startsWith(KEY_PREFIXES[name])).length
    return count > 0 ? formatCount(count, RECORD_NOUNS[name]) : []
  })
  return unreadableKeys.includes(STORAGE_KEYS.preferences)
    ? [...labels, 'your preferences']
    : labels
}
