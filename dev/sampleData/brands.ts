import { addDays } from 'date-fns/addDays'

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
      businessDetails:
        'Balayage from £140. Gloss and blow-dry £55. Fringe trims are free.\nOpen Tuesday to Saturday, 9 to 6.\nBook at studioluna.example/book',
      postingSchedule: createPostingSchedule(now, [4, 6, 9]),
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
      businessDetails:
        'Sourdough £4.80. Croissants £2.60. Cardamom buns £3.20.\nOpen every day, 7 to 2.',
      postingSchedule: createPostingSchedule(now, [7]),
      createdAt: createTimestamp(now, -30, '15:00'),
      updatedAt: createTimestamp(now, -30, '15:00'),
    },
  ]
}

/** Uses the weekdays of `dayOffsets`, so that the schedule matches the cards' posting dates. */
function createPostingSchedule(now: Date, dayOffsets: number[]): BrandProfile['postingSchedule'] {
  const weekdays = dayOffsets.map((dayOffset) => addDays(now, dayOffset).getDay())
  return { weekdays, hours: 18, minutes: 0 }
}
