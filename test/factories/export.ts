import type { VideoCard } from '@/domain/cards/card'
import type { ContentPlan } from '@/domain/export/contentPlan'
import { britishFormatter } from '@test/dateFormatter'

export function buildContentPlan(cards: VideoCard[], brandName = 'Studio Luna'): ContentPlan {
  const { formatAbsoluteDateTime, formatShortAbsoluteDateTime } = britishFormatter
  const documents = cards.map((card) => ({ card, brandName, formatAbsoluteDateTime }))
  return { documents, formatShortAbsoluteDateTime }
}
