import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  backupFileSchema,
  REPLACEMENT_CHARACTER,
  type Backup,
} from './backup'
import { MAX_SKIPPED_RECORD_COUNT, parseRecords, type SkippedRecord } from './parseRecords'

// Every format version has these two fields, so they are checked before the rest.
const formatSchema = backupFileSchema.pick({ format: true })
const versionSchema = backupFileSchema.pick({ formatVersion: true })

export type BackupError =
  | { code: 'tooLarge' | 'empty' | 'invalidJson' | 'notBackup' | 'notUtf8' | 'newerVersion' }
  | { code: 'tooManyInvalidRecords' }
  /** `path` locates the first invalid value, such as `['preferences', 'appearance']`. */
  | { code: 'invalidValue'; path: PropertyKey[] }

export interface ParsedBackup {
  backup: Backup
  skippedRecords: SkippedRecord[]
}

export type ParseBackupResult =
  ({ success: true } & ParsedBackup) | { success: false; error: BackupError }

/** Validates a whole backup file. Unknown keys are dropped, and invalid records are skipped. */
export function parseBackup(fileText: string): ParseBackupResult {
  // `trim` also removes a byte order mark, which `JSON.parse` rejects.
  const text = fileText.trim()
  let json: unknown
  try {
    json = JSON.parse(text)
  } catch {
    return { success: false, error: classifyInvalidJson(text) }
  }
  if (text.includes(REPLACEMENT_CHARACTER)) return { success: false, error: { code: 'notUtf8' } }
  return validateBackup(json)
}

function classifyInvalidJson(text: string): BackupError {
  if (text === '') return { code: 'empty' }
  return {
    code: text.startsWith('{') || text.includes(BACKUP_FORMAT) ? 'invalidJson' : 'notBackup',
  }
}

function validateBackup(json: unknown): ParseBackupResult {
  if (!formatSchema.safeParse(json).success) return { success: false, error: { code: 'notBackup' } }

  const version = versionSchema.safeParse(json)
  if (version.success && version.data.formatVersion > BACKUP_FORMAT_VERSION) {
    return { success: false, error: { code: 'newerVersion' } }
  }

  const result = backupFileSchema.safeParse(json)
  if (!result.success) {
    const path = result.error.issues[0]?.path ?? []
    return { success: false, error: { code: 'invalidValue', path } }
  }

  const { collections, skippedRecords } = parseRecords(result.data)
  if (skippedRecords.length > MAX_SKIPPED_RECORD_COUNT) {
    return { success: false, error: { code: 'tooManyInvalidRecords' } }
  }
  return { success: true, backup: { ...result.data, ...collections }, skippedRecords }
}
