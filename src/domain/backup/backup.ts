import { parseISO } from 'date-fns/parseISO'
import * as z from 'zod'

import { brandSchema } from '@/domain/brands/brand'
import { cardSchema } from '@/domain/cards/card'
import { messageSchema } from '@/domain/chat/message'
import { clipSchema } from '@/domain/clips/clip'
import { timestampSchema } from '@/domain/fields'
import { preferencesSchema } from '@/domain/preferences'
import { migrateBlanks } from '@/domain/templates/migrateBlanks'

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

const UTC_OFFSET_PATTERN = /(Z|[+-]\d{2}:?\d{2})$/

/**
 * Some JSON tools save timestamps in another ISO 8601 form, which is converted to that of
 * `timestampSchema`. One without a UTC offset is ambiguous and stays invalid.
 */
const isoTimestampSchema = timestampSchema.or(
  z
    .string()
    .regex(UTC_OFFSET_PATTERN)
    .transform((value) => parseISO(value))
    .pipe(z.date())
    .transform((date) => date.toISOString()),
)

/** The position of a file in a backup that has several. `number` starts at 1. */
const backupPartSchema = z.object({ number: z.int().positive(), count: z.int().positive() })

const backupBrandSchema = brandSchema.extend({
  createdAt: isoTimestampSchema,
  updatedAt: isoTimestampSchema,
})

const backupCardSchema = cardSchema.extend({
  scheduledAt: isoTimestampSchema.nullable(),
  shotAt: isoTimestampSchema.nullable(),
  postAt: isoTimestampSchema.nullable().default(null),
  publishedAt: isoTimestampSchema.nullable(),
  createdAt: isoTimestampSchema,
  updatedAt: isoTimestampSchema,
})

const backupFailureSchema = messageSchema.shape.failure
  .unwrap()
  .extend({ retryAt: isoTimestampSchema.optional() })

const backupMessageSchema = messageSchema.extend({
  failure: backupFailureSchema.optional(),
  createdAt: isoTimestampSchema,
})

const backupClipSchema = clipSchema.extend({ recordedAt: isoTimestampSchema })

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.int().positive(),
  exportedAt: isoTimestampSchema,
  part: backupPartSchema.optional(),
  preferences: backupPreferencesSchema,
  brands: z.array(backupBrandSchema),
  cards: z.array(z.preprocess(migrateBlanks, backupCardSchema)),
  messages: z.array(backupMessageSchema),
  clips: z.array(backupClipSchema),
})

export type Backup = z.infer<typeof backupSchema>
export type BackupPart = z.infer<typeof backupPartSchema>
export type Collections = Pick<Backup, CollectionName>
export type BackupData = Pick<Backup, CollectionName | 'preferences'>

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
