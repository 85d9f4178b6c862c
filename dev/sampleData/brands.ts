import type { BrandProfile } from '@/domain/brands/brand'

import { createSampleId, createTimestamp } from './sampleValues'

export const SALON_BRAND_ID = createSampleId('brand', 1)
export const BAKERY_BRAND_ID = createSampleId('brand', 2)

export function createSampleBrands(now: Date): BrandProfile[] {
  return [
    {
      id: SALON_BRAND_ID,
      name: 'Studio Luna',
      description: 'A two-chair colour studio known for natural balayage and honest advice.',
      audience: 'Busy women nearby who want colour that grows out well',
      tone: 'friendly',
      sector: 'hairdresser',
      outputLanguage: 'English',
      businessDetails: '',
      postingSchedule: null,
      createdAt: createTimestamp(now, -170, '19:00'),
      updatedAt: createTimestamp(now, -60, '19:00'),
    },
    {
      id: BAKERY_BRAND_ID,
      name: 'Corner Bakery',
      description: 'Sourdough and pastries, baked on site every morning.',
      audience: 'Commuters on weekdays, families at the weekend',
      tone: 'playful',
      sector: 'food_service',
      outputLanguage: 'English',
      businessDetails: '',
      postingSchedule: null,
      createdAt: createTimestamp(now, -30, '15:00'),
      updatedAt: createTimestamp(now, -30, '15:00'),
    },
  ]
}
