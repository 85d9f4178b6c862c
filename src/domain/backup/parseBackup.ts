import { BACKUP_FORMAT_VERSION, backupHeaderSchema, backupSchema, type Backup } from './backup'

export const MAX_BACKUP_SIZE_MB = 50
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * 1_000_000

export type BackupError =
  | { code: 'tooLarge' | 'empty' | 'notUtf8' | 'truncated' | 'notBackup' | 'newerVersion' }
  /** `path` locates the first invalid value, such as `['cards', 3, 'status']`. */
  | { code: 'invalidValue'; path: PropertyKey[] }

export type ParseBackupResult =
  { success: true; backup: Backup } | { success: false; error: BackupError }

/** Validates a whole backup file. Unknown keys are dropped. */
export function parseBackup(bytes: Uint8Array): ParseBackupResult {
  let text: string
  try {
    // With `stream`, a file that ends inside a character is reported as truncated below.
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true })
  } catch {
    return { success: false, error: { code: 'notUtf8' } }
  }

  let json: unknown
  try {
    json = JSON.parse(text)
  } catch {
    return { success: false, error: classifyInvalidJson(text.trim()) }
  }
  return validateBackup(json)
}

function classifyInvalidJson(text: string): BackupError {
  if (text === '') return { code: 'empty' }
  return { code: text.startsWith('{') ? 'truncated' : 'notBackup' }
}

function validateBackup(json: unknown): ParseBackupResult {
  const header = backupHeaderSchema.safeParse(json)
  if (!header.success) return { success: false, error: { code: 'notBackup' } }
  if (header.data.formatVersion > BACKUP_FORMAT_VERSION) {
    return { success: false, error: { code: 'newerVersion' } }
  }

  const result = backupSchema.safeParse(json)
  if (result.success) return { success: true, backup: result.data }
  const path = result.error.issues[0]?.path ?? []
  return { success: false, error: { code: 'invalidValue', path } }
}
