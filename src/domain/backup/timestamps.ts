import { parseISO } from 'date-fns/parseISO'
import * as z from 'zod'

import { timestampSchema } from '@/domain/fields'

const UTC_OFFSET_PATTERN = /(Z|[+-]\d{2}:?\d{2})$/

/** A date that the app derives from a later one can pass the year 9999, which storage rejects. */
const MAX_TIMESTAMP = '9999-01-01T00:00:00.000Z'

/**
 * Some JSON tools save timestamps in another ISO 8601 form, which is converted to that of
 * `timestampSchema`. One without a UTC offset is ambiguous and stays invalid.
 */
export const isoTimestampSchema = timestampSchema
  .or(
    z
      .string()
      .regex(UTC_OFFSET_PATTERN)
      .transform((value) => parseISO(value))
      .pipe(z.date())
      .transform((date) => date.toISOString())
      .pipe(timestampSchema),
  )
  .refine((timestamp) => timestamp < MAX_TIMESTAMP)

/**
 * Applies `isoTimestampSchema` to each field of `record` whose name ends in "At". An invalid
 * timestamp becomes an empty string, which the record's schema then rejects.
 */
export function normalizeTimestamps(record: unknown): unknown {
  if (typeof record !== 'object' || record === null) return record
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [name, normalizeField(name, value)]),
  )
}

function normalizeField(name: string, value: unknown): unknown {
  if (name === 'failure') return normalizeTimestamps(value)
  if (!name.endsWith('At') || typeof value !== 'string') return value
  return isoTimestampSchema.safeParse(value).data ?? ''
}
