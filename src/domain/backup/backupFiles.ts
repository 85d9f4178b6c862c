import { toDayKey } from '@/domain/dates'

import { MAX_BACKUP_SIZE_BYTES, serializeBackup, type BackupData, type BackupPart } from './backup'

const MAX_PART_COUNT = 10

export interface BackupFile {
  fileName: string
  content: string
  part: BackupPart
}

/**
 * Returns one file, or several when one would be too large to restore. Each is a valid backup with
 * every brand, and a restore merges by id, so the files can be restored in any order.
 */
export function buildBackupFiles(
  data: BackupData,
  now: Date,
  maxSizeBytes = MAX_BACKUP_SIZE_BYTES,
): BackupFile[] {
  const encoder = new TextEncoder()
  for (let count = 1; count <= MAX_PART_COUNT; count += 1) {
    const parts = Array.from({ length: count }, (_, index) => ({ number: index + 1, count }))
    const files = parts.map((part) => buildBackupFile(data, now, part))
    if (files.every(({ content }) => encoder.encode(content).length <= maxSizeBytes)) return files
  }
  throw new Error(`data does not fit in ${MAX_PART_COUNT} files of ${maxSizeBytes} bytes`)
}

function buildBackupFile(data: BackupData, now: Date, part: BackupPart): BackupFile {
  const baseName = `hookline-backup-${toDayKey(now)}`
  if (part.count === 1) {
    return { fileName: `${baseName}.json`, content: serializeBackup(data, now), part }
  }

  const cards = sliceRecords(data.cards, part)
  const messages = sliceRecords(data.messages, part)
  return {
    fileName: `${baseName}-file-${part.number}-of-${part.count}.json`,
    content: serializeBackup({ ...data, cards, messages }, now, part),
    part,
  }
}

function sliceRecords<T>(records: T[], { number, count }: BackupPart): T[] {
  const recordsPerPart = Math.ceil(records.length / count)
  return records.slice((number - 1) * recordsPerPart, number * recordsPerPart)
}
