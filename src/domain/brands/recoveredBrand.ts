import type { BrandProfile } from './brand'

export const RECOVERED_BRAND_NAME = 'Recovered brand'

/** Earlier than any real edit, so a restore replaces a recovered brand with the original. */
const NEVER_UPDATED_AT = new Date(0).toISOString()

interface BrandRecord {
  brandId: string
  createdAt: string
}

/**
 * Returns a placeholder for each brand that `orphanedRecords` refer to. Without one, no screen
 * would list those cards and messages.
 */
export function createRecoveredBrands(orphanedRecords: readonly BrandRecord[]): BrandProfile[] {
  const firstUseById = new Map<string, string>()
  for (const { brandId, createdAt } of orphanedRecords) {
    const firstUseAt = firstUseById.get(brandId)
    if (firstUseAt === undefined || createdAt < firstUseAt) firstUseById.set(brandId, createdAt)
  }

  return [...firstUseById].map(([id, createdAt]) => ({
    id,
    name: RECOVERED_BRAND_NAME,
    description: 'A small business or creator.',
    audience: '',
    tone: 'friendly',
    sector: 'other',
    outputLanguage: 'English',
    businessDetails: '',
    postingSchedule: null,
    createdAt,
    updatedAt: NEVER_UPDATED_AT,
  }))
}

/** Whether `brand` is a placeholder that the user has not edited. */
export function isRecoveredBrand(brand: BrandProfile): boolean {
  return brand.updatedAt === NEVER_UPDATED_AT
}
