import { useState, type ReactElement } from 'react'

import { CardListItem } from '@/components/cards'
import { SearchField, Text } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { DEFAULT_FILTERS, filterCards } from '@/domain/cards/filters'
import { formatNumber } from '@/domain/text'
import { useBrandColors } from '@/hooks/useBrands'
import { useSearchIndexing } from '@/hooks/useSearchIndexing'
import { useBrandStore } from '@/store/state/brandStore'

/** A sheet's content is not virtualised, so a longer list is searched instead of scrolled. */
const MAX_ROW_COUNT = 12

interface CardPickerProps {
  cards: readonly VideoCard[]
  /** In the order of selection. */
  selectedIds: readonly string[]
  now: Date
  onChange: (selectedIds: string[]) => void
}

export function CardPicker({ cards, selectedIds, now, onChange }: CardPickerProps): ReactElement {
  const brands = useBrandStore()
  const brandColors = useBrandColors()
  const [query, setQuery] = useState('')
  useSearchIndexing(cards)
  const matchingCards = filterCards(cards, { ...DEFAULT_FILTERS, query })
  const hiddenCount = matchingCards.length - MAX_ROW_COUNT

  function toggleCard(cardId: string): void {
    const isSelected = selectedIds.includes(cardId)
    onChange(isSelected ? selectedIds.filter((id) => id !== cardId) : [...selectedIds, cardId])
  }

  if (cards.length === 0) {
    return <Text color="textSecondary">No cards are waiting for a date.</Text>
  }
  return (
    <>
      {cards.length > MAX_ROW_COUNT ? (
        <SearchField label="Search unscheduled cards" value={query} onChangeText={setQuery} />
      ) : (
        <Text variant="subhead" color="textSecondary">
          Pick the cards to film, in order.
        </Text>
      )}
      {matchingCards.slice(0, MAX_ROW_COUNT).map((card) => (
        <CardListItem
          key={card.id}
          card={card}
          now={now}
          brandName={brands.size > 1 ? brands.get(card.brandId)?.name : undefined}
          brandColor={brandColors.get(card.brandId)}
          selected={selectedIds.includes(card.id)}
          onPress={() => toggleCard(card.id)}
        />
      ))}
      {matchingCards.length === 0 && (
        <Text variant="subhead" color="textSecondary" align="center">
          No matches. Try another word.
        </Text>
      )}
      {hiddenCount > 0 && (
        <Text variant="footnote" color="textSecondary" align="center">
          Search to find {formatNumber(hiddenCount)} more.
        </Text>
      )}
    </>
  )
}
