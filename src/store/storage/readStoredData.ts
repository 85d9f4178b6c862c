import { preprocess, type ZodType } from 'zod'

import { accountSchema, codeRequestSchema, type Account, type CodeRequest } from '@/domain/account'
import { incompleteRestoreSchema, type IncompleteRestore } from '@/domain/backup/incompleteRestore'
import { entitlementSchema, FREE_ENTITLEMENT, type Entitlement } from '@/domain/billing/entitlement'
import { brandSchema, type BrandProfile } from '@/domain/brands/brand'
import { cardSchema, type VideoCard } from '@/domain/cards/card'
import { migrateCard } from '@/domain/cards/migrateCard'
import { draftSchema, type Draft } from '@/domain/chat/draft'
import { messageSchema, type ChatMessage } from '@/domain/chat/message'
import { quotaSchema, type QuotaState } from '@/domain/chat/quota'
import { clipSchema, type Clip } from '@/domain/clips/clip'
import { DEFAULT_PREFERENCES, preferencesSchema, type Preferences } from '@/domain/preferences'
import type { KeyValueStorage } from '@/services/storage'

import { readEntries, type Entry } from './readEntries'
import { KEY_PREFIXES, STORAGE_FORMAT_VERSION, STORAGE_KEYS } from './storageKeys'

export interface StoredData {
  account: Account | null
  brands: BrandProfile[]
  cards: VideoCard[]
  clips: Clip[]
  codeRequest: CodeRequest | null
  drafts: Draft[]
  entitlement: Entitlement
  messages: ChatMessage[]
  preferences: Preferences
  quota: QuotaState | null
}

interface ReadResult {
  data: StoredData
  incompleteRestores: IncompleteRestore[]
  /** The entries whose value could not be read or is invalid. */
  unreadableEntries: Entry[]
}

export class NewerStorageFormatError extends Error {
  constructor(version: number) {
    super(`Storage format version must be at most ${STORAGE_FORMAT_VERSION}, received ${version}`)
  }
}

/** Reads and validates every record. Rejects when the storage as a whole cannot be read. */
export async function readStoredData(storage: KeyValueStorage): Promise<ReadResult> {
  const version = Number(await storage.getItem(STORAGE_KEYS.formatVersion))
  if (version > STORAGE_FORMAT_VERSION) throw new NewerStorageFormatError(version)

  const entries = await readEntries(storage)
  const unreadableEntries: Entry[] = []

  function parseRecords<T>(keyPrefix: string, schema: ZodType<T>): T[] {
    const records: T[] = []
    for (const [key, value] of entries) {
      if (!key.startsWith(keyPrefix)) continue
      try {
        records.push(schema.parse(JSON.parse(value ?? '')))
      } catch {
        unreadableEntries.push([key, value])
      }
    }
    return records
  }

  const data: StoredData = {
    account: parseRecords(STORAGE_KEYS.account, accountSchema)[0] ?? null,
    brands: parseRecords(KEY_PREFIXES.brands, brandSchema),
    cards: parseRecords(KEY_PREFIXES.cards, preprocess(migrateCard, cardSchema)),
    clips: parseRecords(KEY_PREFIXES.clips, clipSchema),
    codeRequest: parseRecords(STORAGE_KEYS.codeRequest, codeRequestSchema)[0] ?? null,
    drafts: parseRecords(KEY_PREFIXES.drafts, draftSchema),
    entitlement: parseRecords(STORAGE_KEYS.entitlement, entitlementSchema)[0] ?? FREE_ENTITLEMENT,
    messages: parseRecords(KEY_PREFIXES.messages, messageSchema),
    preferences:
      parseRecords(STORAGE_KEYS.preferences, preferencesSchema)[0] ?? DEFAULT_PREFERENCES,
    quota: parseRecords(STORAGE_KEYS.quota, quotaSchema)[0] ?? null,
  }
  const incompleteRestores =
    parseRecords(STORAGE_KEYS.incompleteRestores, incompleteRestoreSchema.array())[0] ?? []
  return { data, incompleteRestores, unreadableEntries }
}
