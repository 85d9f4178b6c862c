import type { BrandProfile } from '@/domain/brands/brand'
import { getCardTitle, type VideoCard } from '@/domain/cards/card'
import { truncateWithEllipsis } from '@/domain/text'

const MAX_LINE_LENGTH = 150

/** A card's text in a notification or a widget. Each value is one line, possibly empty. */
export interface CardText {
  title: string
  /** Empty when the hook serves as the title. */
  hook: string
  brandName: string
}

export function getCardText(card: VideoCard, brands: readonly BrandProfile[]): CardText {
  const title = formatSingleLine(getCardTitle(card))
  const hook = formatSingleLine(card.hook)
  return {
    title,
    hook: hook === title ? '' : hook,
    brandName: brands.find((brand) => brand.id === card.brandId)?.name ?? '',
  }
}

/** Truncates by code point, because the native serialisers reject half a surrogate pair. */
function formatSingleLine(text: string): string {
  return truncateWithEllipsis(text.trim().replace(/\s+/g, ' '), MAX_LINE_LENGTH)
}
