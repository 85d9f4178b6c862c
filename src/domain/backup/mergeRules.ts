import type { BrandProfile } from '@/domain/brands/brand'
import { getBrandTextFields, replaceBrandText } from '@/domain/brands/textFields'
import { getCardTitle, type VideoCard } from '@/domain/cards/card'
import { createCard } from '@/domain/cards/createCard'
import { getCardTextFields, replaceCardText, type TextFields } from '@/domain/cards/textFields'

const COPY_TITLE_SUFFIX = ' (older version)'

/** How a restore reads and moves the text of one kind of record. */
export interface MergeRules<T> {
  getTitle: (record: T) => string
  getTextFields: (record: T) => TextFields
  replaceText: (record: T, source: T) => T
  /** Returns an archived card without dates that holds the text of `record`. */
  createArchivedCopy: (record: T, createId: () => string) => VideoCard
}

export const cardMergeRules: MergeRules<VideoCard> = {
  getTitle: getCardTitle,
  getTextFields: getCardTextFields,
  replaceText: replaceCardText,
  createArchivedCopy: (card, createId) => ({
    ...replaceCardText(createArchivedCard(card.brandId, card, createId), card),
    title: getCardTitle(card) + COPY_TITLE_SUFFIX,
    steps: card.steps.map((step) => ({ ...step, id: createId(), done: false })),
  }),
}

export const brandMergeRules: MergeRules<BrandProfile> = {
  getTitle: (brand) => brand.name,
  getTextFields: getBrandTextFields,
  replaceText: replaceBrandText,
  // A second brand would need Pro, so the text is kept in the notes of a card.
  createArchivedCopy: (brand, createId) => ({
    ...createArchivedCard(brand.id, brand, createId),
    title: brand.name + COPY_TITLE_SUFFIX,
    notes: formatTextFields(getBrandTextFields(brand)),
  }),
}

export function hasCopyTitle(card: VideoCard): boolean {
  return card.title.endsWith(COPY_TITLE_SUFFIX)
}

function createArchivedCard(
  brandId: string,
  { createdAt, updatedAt }: Pick<VideoCard, 'createdAt' | 'updatedAt'>,
  createId: () => string,
): VideoCard {
  const card = createCard({ brandId, source: 'duplicate' }, new Date(createdAt), createId)
  return { ...card, status: 'archived', updatedAt }
}

function formatTextFields(fields: TextFields): string {
  return Object.entries(fields)
    .filter(([, text]) => text !== '')
    .map(([label, text]) => `${label}: ${text}`)
    .join('\n\n')
}
