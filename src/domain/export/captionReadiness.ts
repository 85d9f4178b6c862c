import type { VideoCard } from '@/domain/cards/card'
import { findBlank } from '@/domain/script/blanks'

import { buildCaptionText, measureCaption, SOCIAL_PLATFORMS } from './caption'

/** Whether the card has a complete caption that is within the limits of every platform. */
export function isCaptionReady(card: VideoCard): boolean {
  const text = buildCaptionText(card)
  if (text === '' || findBlank(card.caption) !== null) return false
  return Object.values(SOCIAL_PLATFORMS)
    .flatMap((platform) => measureCaption(text, platform))
    .every(({ count, limit }) => count <= limit)
}
