import * as z from 'zod'

import { brandSchema } from '@/domain/brands/brand'
import { cardSchema } from '@/domain/cards/card'
import { migrateCard } from '@/domain/cards/migrateCard'
import { messageSchema } from '@/domain/chat/message'
import { clipSchema } from '@/domain/clips/clip'
import { truncateText } from '@/domain/text'

import type { CollectionName, Collections } from './backup'
import { isWithinRecordLimits } from './recordLimits'
import { normalizeTimestamps } from './timestamps'

/** Parsing stops past this count, so a file of millions of invalid values is refused quickly. */
export const MAX_SKIPPED_RECORD_COUNT = 1000

const MAX_TITLE_LENGTH = 60

const titleFieldSchema = z.string().trim().catch('')
const titleSchema = z
  .object({ name: titleFieldSchema, title: titleFieldSchema, hook: titleFieldSchema })
  .transform(({ name, title, hook }) => name || title || hook)

type SkipCause = { code: 'tooLarge' } | { code: 'invalid'; fieldName: string | undefined }

export interface SkippedRecord {
  collectionName: CollectionName
  index: number
  /** A brand's name or a card's title, when it is readable. */
  title: string | null
  cause: SkipCause
}

interface ParsedRecords {
  collections: Collections
  skippedRecords: SkippedRecord[]
}

export function parseRecords(values: Record<CollectionName, unknown[]>): ParsedRecords {
  const skippedRecords: SkippedRecord[] = []

  function parseCollection<T extends object>(
    collectionName: CollectionName,
    schema: z.ZodType<T>,
  ): T[] {
    const records: T[] = []
    for (const [index, value] of values[collectionName].entries()) {
      if (skippedRecords.length > MAX_SKIPPED_RECORD_COUNT) break
      const { data, error } = schema.safeParse(normalizeTimestamps(value))
      if (data && isWithinRecordLimits(data)) {
        records.push(data)
      } else {
        skippedRecords.push({
          collectionName,
          index,
          title: readTitle(value),
          cause: getCause(error),
        })
      }
    }
    return records
  }

  const collections = {
    brands: parseCollection('brands', brandSchema),
    cards: parseCollection('cards', z.preprocess(migrateCard, cardSchema)),
    messages: parseCollection('messages', messageSchema),
    clips: parseCollection('clips', clipSchema),
  }
  return { collections, skippedRecords }
}

function getCause(error: z.ZodError | undefined): SkipCause {
  if (error === undefined) return { code: 'tooLarge' }
  return { code: 'invalid', fieldName: error.issues[0]?.path[0]?.toString() }
}

function readTitle(value: unknown): string | null {
  const title = titleSchema.safeParse(value).data
  if (!title) return null
  // A code point has at most two code units, and the title itself can have millions.
  return truncateText(title.slice(0, 2 * MAX_TITLE_LENGTH), MAX_TITLE_LENGTH)
}
