import type { VideoCard } from '@/domain/cards/card'
import type { WidgetContent } from '@/domain/planning/widgetContent'

import { buildCard } from './records'

/** `localTime` has no offset, such as '2027-01-10T16:30', so it is read in the tests' time zone. */
export function toTimestamp(localTime: string): string {
  return new Date(localTime).toISOString()
}

export function buildScheduledCard(
  localTime: string,
  overrides: Partial<VideoCard> = {},
): VideoCard {
  return buildCard({ status: 'scheduled', scheduledAt: toTimestamp(localTime), ...overrides })
}

export const WIDGET_CARD_ID = '00000000-0000-4000-8000-0000000000c1'

export function buildWidgetCardContent(localTime: string): WidgetContent {
  return {
    kind: 'card',
    cardId: WIDGET_CARD_ID,
    title: 'Why your colour fades',
    hook: 'Your shower is stealing your colour.',
    brandName: 'Studio Luna',
    scheduledAt: toTimestamp(localTime),
  }
}
