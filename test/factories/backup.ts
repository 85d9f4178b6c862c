import {
  serializeBackup,
  type Backup,
  type BackupData,
  type Collections,
} from '@/domain/backup/backup'
import { parseBackup } from '@/domain/backup/parseBackup'

import { buildBrand, buildPreferences } from './records'

/** Saturday 2 January 2027, 10:00 in the tests' time zone. */
const EXPORT_TIME = new Date('2027-01-02T09:00:00.000Z')

export function buildCollections(overrides: Partial<Collections> = {}): Collections {
  return { brands: [buildBrand()], cards: [], messages: [], clips: [], ...overrides }
}

/** The content of a backup file. By default it holds only `buildBrand()`. */
export function buildBackupText(overrides: Partial<BackupData> = {}): string {
  const data = { ...buildCollections(), preferences: buildPreferences(), ...overrides }
  return serializeBackup(data, EXPORT_TIME)
}

/** Parses the content of a backup file that is expected to be valid. */
export function parseValidBackup(text: string): Backup {
  const result = parseBackup(text)
  if (!result.success) {
    throw new Error(`text is not a valid backup: ${JSON.stringify(result.error)}`)
  }
  return result.backup
}
