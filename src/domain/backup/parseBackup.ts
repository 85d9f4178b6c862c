import { isValid } from 'date-fns/isValid'
import { parseISO } from 'date-fns/parseISO'

import { timestampSchema } from '@/domain/fields'

import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION, backupSchema, type Backup } from './backup'

export const MAX_BACKUP_SIZE_MB = 50
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * 1_000_000

const UTC_OFFSET_PATTERN = /(Z|[+-]\d{2}:?\d{2})$/

// Every format version has these two fields, so they are checked before the rest.
const formatSchema = backupSchema.pick({ format: true })
const versionSchema = backupSchema.pick({ formatVersion: true })

export type BackupError =
  | { code: 'tooLarge' | 'empty' | 'notUtf8' | 'invalidJson' | 'notBackup' | 'newerVersion' }
  /** `path` locates the first invalid value, such as `['cards', 3, 'status']`. */
  | { code: 'invalidValue'; path: PropertyKey[] }

export type ParseBackupResult =
  { success: true; backup: Backup } | { success: false; error: BackupError }

/** Validates a whole backup file. Unknown keys are dropped. */
export function parseBackup(bytes: Uint8Array): ParseBackupResult {
  let text: string
  try {
    // With `stream`, a file that is truncated inside a character is not an encoding error.
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true })
  } catch {
    return { success: false, error: { code: 'notUtf8' } }
  }

  let json: unknown
  try {
    json = JSON.parse(text, normalizeTimestamp)
  } catch {
    return { success: false, error: classifyInvalidJson(text.trim()) }
  }
  return validateBackup(json)
}

/**
 * A `JSON.parse` reviver. Some JSON tools save timestamps in another ISO 8601 form, and records are
 * compared by the form in `timestampSchema`. One without a UTC offset is ambiguous and stays invalid.
 */
function normalizeTimestamp(key: string, value: unknown): unknown {
  if (typeof value !== 'string' || !key.endsWith('At')) return value
  if (timestampSchema.safeParse(value).success || !UTC_OFFSET_PATTERN.test(value)) return value

  const date = parseISO(value)
  return isValid(date) ? date.toISOString() : value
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

  const result = backupSchema.safeParse(json)
  if (result.success) return { success: true, backup: result.data }
  const path = result.error.issues[0]?.path ?? []
  return { success: false, error: { code: 'invalidValue', path } }
}
