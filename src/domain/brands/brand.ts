import * as z from 'zod'

import { idSchema, timestampSchema } from '@/domain/fields'
import { compareStrings } from '@/domain/text'

export const SECTORS = [
  'hairdresser',
  'coach',
  'fitness',
  'food_service',
  'retail',
  'other',
] as const

export type Sector = (typeof SECTORS)[number]

export const SECTOR_LABELS: Record<Sector, string> = {
  hairdresser: 'Hairdresser',
  coach: 'Coach',
  food_service: 'Food service',
  fitness: 'Fitness',
  retail: 'Retail',
  other: 'Other',
}

/** Maximum lengths in code points. The server enforces the same limits. */
export const BRAND_LIMITS = {
  name: 80,
  description: 500,
  audience: 300,
  tone: 60,
  outputLanguage: 60,
  businessDetails: 1500,
} as const

/** The local weekdays and time at which a brand posts. */
const postingScheduleSchema = z.object({
  /** As `Date.prototype.getDay` returns them: 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)),
  hours: z.int().min(0).max(23),
  minutes: z.int().min(0).max(59),
})

/** A field with a default is absent from records of format version 1. */
export const brandSchema = z.object({
  id: idSchema,
  name: z.string(),
  description: z.string(),
  audience: z.string(),
  tone: z.string(),
  sector: z.enum(SECTORS),
  /** The language's English name, such as "Italian". */
  outputLanguage: z.string(),
  /** Prices, hours and links, which the model may quote. */
  businessDetails: z.string().default(''),
  postingSchedule: postingScheduleSchema.nullable().default(null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** The last change to the text, by which a restore orders versions. Absent until the first. */
  textEditedAt: timestampSchema.optional(),
})

export type BrandProfile = z.infer<typeof brandSchema>

export type BrandFields = Omit<
  BrandProfile,
  'id' | 'postingSchedule' | 'createdAt' | 'updatedAt' | 'textEditedAt'
>

/** Returns the brands from oldest to newest. */
export function sortBrands(brands: Iterable<BrandProfile>): BrandProfile[] {
  return [...brands].sort((a, b) => compareStrings(a.createdAt, b.createdAt))
}
