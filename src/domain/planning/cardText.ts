import type { BrandProfile } from '@/domain/brands/brand'
import { getCardTitle, type VideoCard } from '@/domain/cards/card'

const MAX_LINE_LENGTH = 150

/** What a notification or a widget says about a card. Each value is one line, possibly empty. */
export interface CardText {
  title: string
  /** Empty when the hook serves as the title. */
  hook: string
  brandName: string
}

export function getCardText(card: VideoCard, brands: readonly BrandProfile[]): CardText {
  const title = toSingleLine(getCardTitle(card))
  const hook = toSingleLine(card.hook)
  return {
    title,
    hook: hook === title ? '' : hook,
    brandName: brands.find((brand) => brand.id === card.brandId)?.name ?? '',
  }
}

/** Truncates by code point, because the native serialisers reject half a surrogate pair. */
function toSingleLine(text: string): string {
  const line = text.trim().replace(/\s+/g, ' ')
  const characters = Array.from(line)
  if (characters.length <= MAX_LINE_LENGTH) return line
  return `${characters.slice(0, MAX_LINE_LENGTH).join('')}…`
}
