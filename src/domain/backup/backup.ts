import * as z from 'zod'

import type { BrandProfile } from '@/domain/brands/brand'
import type { VideoCard } from '@/domain/cards/card'
import type { ChatMessage } from '@/domain/chat/message'
import type { Clip } from '@/domain/clips/clip'
import { preferencesSchema } from '@/domain/preferences'

import { isoTimestampSchema } from './timestamps'

export const BACKUP_FORMAT = 'hookline-backup'
export const BACKUP_FORMAT_VERSION = 2

export const MAX_BACKUP_SIZE_MB = 50
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * 1_000_000

/** The decoder's output for each byte that is not valid UTF-8. */
export const REPLACEMENT_CHARACTER = '\uFFFD'

export const COLLECTION_NAMES = ['brands', 'cards', 'messages', 'clips'] as const

export type CollectionName = (typeof COLLECTION_NAMES)[number]

/** The omitted preferences, such as AI consent, apply to one installation only. */
const backupPreferencesSchema = preferencesSchema.pick({
  activeBrandId: true,
  appearance: true,
  defaultReminderOffsetMin: true,
  teleprompter: true,
})

/** The position of a file in a backup that has several. `number` starts at 1. */
const backupPartSchema = z.object({ number: z.int().positive(), count: z.int().positive() })

/** A backup file. `parseRecords` validates each record, so that an invalid one can be skipped. */
export const backupFileSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.int().positive(),
  exportedAt: isoTimestampSchema,
  part: backupPartSchema.optional(),
  preferences: backupPreferencesSchema,
  brands: z.array(z.unknown()),
  cards: z.array(z.unknown()),
  messages: z.array(z.unknown()),
  clips: z.array(z.unknown()),
})

export interface Collections {
  brands: BrandProfile[]
  cards: VideoCard[]
  messages: ChatMessage[]
  clips: Clip[]
}

export type Backup = Omit<z.infer<typeof backupFileSchema>, CollectionName> & Collections
export type BackupPart = z.infer<typeof backupPartSchema>
export type BackupPreferences = z.infer<typeof backupPreferencesSchema>
export type BackupData = Pick<Backup, CollectionName | 'preferences'>

/** Compares the preferences that a backup holds, apart from the active brand. */
export function arePreferencesEqual(a: BackupPreferences, b: BackupPreferences): boolean {
  const schema = backupPreferencesSchema.omit({ activeBrandId: true })
  // `parse` returns the keys in the order of the schema.
  return JSON.stringify(schema.parse(a)) === JSON.stringify(schema.parse(b))
}

/** Returns the text of a backup file. Only named fields are copied, which excludes account data. */
export function serializeBackup(data: BackupData, now: Date, part?: BackupPart): string {
  const backup: Backup = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: now.toISOString(),
    part,
    preferences: backupPreferencesSchema.parse(data.preferences),
    brands: data.brands,
    cards: data.cards,
    messages: data.messages,
    clips: data.clips,
  }
  // U+FFFD in the data is escaped, so `parseBackup` can treat an unescaped one as a decoding error.
  return JSON.stringify(backup, null, '\t').replaceAll(REPLACEMENT_CHARACTER, '\\ufffd')
}
