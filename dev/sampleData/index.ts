import type { Collections } from '@/domain/backup/backup'

import { BAKERY_BRAND_ID, createSampleBrands, SALON_BRAND_ID } from './brands'
import { BAKERY_CARDS } from './cards/bakery'
import { SALON_BACKLOG_CARDS } from './cards/salonBacklog'
import { SALON_PUBLISHED_CARDS } from './cards/salonPublished'
import { SALON_PUBLISHED_EARLIER_CARDS } from './cards/salonPublishedEarlier'
import { SALON_SCHEDULED_CARDS } from './cards/salonScheduled'
import { createSampleMessages } from './messages'
import { createSampleCard, createSampleClips } from './sampleCard'

const SALON_CARDS = [
  ...SALON_SCHEDULED_CARDS,
  ...SALON_BACKLOG_CARDS,
  ...SALON_PUBLISHED_CARDS,
  ...SALON_PUBLISHED_EARLIER_CARDS,
]

/** Returns two brands with six months of work. Dates are relative to `now`; ids are fixed. */
export function createSampleData(now: Date): Collections {
  return {
    brands: createSampleBrands(now),
    cards: [
      ...SALON_CARDS.map((sample) => createSampleCard(sample, SALON_BRAND_ID, now)),
      ...BAKERY_CARDS.map((sample) => createSampleCard(sample, BAKERY_BRAND_ID, now)),
    ],
    clips: [...SALON_CARDS, ...BAKERY_CARDS].flatMap((sample) => createSampleClips(sample, now)),
    messages: createSampleMessages(now),
  }
}
