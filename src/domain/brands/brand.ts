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
} as const

export const brandSchema = z.object({
  id: idSchema,
  name: z.string(),
  description: z.string(),
  audience: z.string(),
  tone: z.string(),
  sector: z.enum(SECTORS),
  /** The language's English name, such as "Italian". */
  outputLanguage: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
})

export type BrandProfile = z.infer<typeof brandSchema>

export type BrandFields = Omit<BrandProfile, 'id' | 'createdAt' | 'updatedAt'>

/** Returns the brands from oldest to newest. */
export function sortBrands(brands: Iterable<BrandProfile>): BrandProfile[] {
  return [...brands].sort((a, b) => compareStrings(a.createdAt, b.createdAt))
}
