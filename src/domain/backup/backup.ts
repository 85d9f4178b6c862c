import * as z from 'zod'

import { brandSchema } from '@/domain/brands/brand'
import { cardSchema } from '@/domain/cards/card'
import { messageSchema } from '@/domain/chat/message'
import { clipSchema } from '@/domain/clips/clip'
import { toDayKey } from '@/domain/dates'
import { timestampSchema } from '@/domain/fields'
import { preferencesSchema } from '@/domain/preferences'

export const BACKUP_FORMAT = 'hookline-backup'
export const BACKUP_FORMAT_VERSION = 1

export const COLLECTION_NAMES = ['brands', 'cards', 'messages', 'clips'] as const

export type CollectionName = (typeof COLLECTION_NAMES)[number]

/** The user's own choices. The other preferences, such as AI consent, belong to one installation. */
const backupPreferencesSchema = preferencesSchema.pick({
  activeBrandId: true,
  appearance: true,
  defaultReminderOffsetMin: true,
  teleprompter: true,
})

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.int().positive(),
  exportedAt: timestampSchema,
  preferences: backupPreferencesSchema,
  brands: z.array(brandSchema),
  cards: z.array(cardSchema),
  messages: z.array(messageSchema),
  clips: z.array(clipSchema),
})

export type Backup = z.infer<typeof backupSchema>
export type Collections = Pick<Backup, CollectionName>
export type BackupData = Pick<Backup, CollectionName | 'preferences'>

/** Returns the text of a backup file. It copies named fields only, so no account data gets in. */
export function serializeBackup(data: BackupData, now: Date): string {
  const backup: Backup = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: now.toISOString(),
    preferences: backupPreferencesSchema.parse(data.preferences),
    brands: data.brands,
    cards: data.cards,
    messages: data.messages,
    clips: data.clips,
  }
  return JSON.stringify(backup, null, '\t')
}

export function getBackupFileName(now: Date): string {
  return `hookline-backup-${toDayKey(now)}.json`
}
