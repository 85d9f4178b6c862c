import { useState, type ReactElement } from 'react'

import { CardListItem } from '@/components/cards'
import { SearchField, Text } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { DEFAULT_FILTERS, filterCards } from '@/domain/cards/filters'
import { getUnscheduledCards } from '@/domain/planning/agenda'
import { formatNumber } from '@/domain/text'
import { useAllCards } from '@/hooks/useCards'
import { useBrandStore } from '@/store/state/brandStore'

/** A sheet's content is not virtualised, so a longer list is searched instead of scrolled. */
const MAX_ROW_COUNT = 12

interface UnscheduledCardListProps {
  now: Date
  onSelect: (card: VideoCard) => void
}

export function UnscheduledCardList({ now, onSelect }: UnscheduledCardListProps): ReactElement {
  const cards = useUnscheduledCards()
  const brands = useBrandStore()
  const [query, setQuery] = useState('')
  const matchingCards = filterCards(cards, { ...DEFAULT_FILTERS, query })
  const hiddenCount = matchingCards.length - MAX_ROW_COUNT

  if (cards.length === 0) {
    return <Text color="textSecondary">No cards are waiting for a date.</Text>
  }
  return (
    <>
      {cards.length > MAX_ROW_COUNT ? (
        <SearchField label="Search unscheduled cards" value={query} onChangeText={setQuery} />
      ) : (
        <Text variant="subhead" color="textSecondary">
          Pick a card that has no date yet.
        </Text>
      )}
      {matchingCards.slice(0, MAX_ROW_COUNT).map((card) => (
        <CardListItem
          key={card.id}
          card={card}
          now={now}
          brandName={brands.size > 1 ? brands.get(card.brandId)?.name : undefined}
          onPress={() => onSelect(card)}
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

/** A separate hook, so that the React Compiler memoises the sort independently of the query. */
function useUnscheduledCards(): VideoCard[] {
  const cards = useAllCards()
  return getUnscheduledCards(cards)
}
