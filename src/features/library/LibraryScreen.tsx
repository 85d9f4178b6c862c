import { useDeferredValue, useState, type ReactElement } from 'react'

import { Screen, TabHeader } from '@/components/layout'
import { IconButton } from '@/components/ui'
import { filterCards, sortNewestFirst } from '@/domain/cards/filters'
import { useAllCards } from '@/hooks/useCards'
import { useCreateCard } from '@/hooks/useCreateCard'
import type { TabScreenProps } from '@/navigation/routes'

import { CardList } from './CardList'
import { EmptyLibrary } from './EmptyLibrary'
import { FilterBar } from './FilterBar'
import { FilterSheet } from './FilterSheet'
import { LibrarySummary } from './LibrarySummary'
import { NoMatches } from './NoMatches'
import { useLibraryFilters } from './useLibraryFilters'
import { useSearchIndexing } from './useSearchIndexing'

export function LibraryScreen({ route }: TabScreenProps<'Library'>): ReactElement {
  const cards = sortNewestFirst(useAllCards())
  const createCard = useCreateCard()
  const [filters, changeFilters] = useLibraryFilters(route.params?.status)
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false)
  // The search field shows a keystroke before the rows render.
  const appliedFilters = useDeferredValue(filters)
  const matches = filterCards(cards, appliedFilters)
  useSearchIndexing(cards)

  const newCardButton = <IconButton icon="plus" label="New card" onPress={() => createCard()} />

  if (cards.length === 0) {
    return (
      <Screen>
        <TabHeader
          title="Library"
          subtitle="Your videos, from idea to posted"
          actions={newCardButton}
        />
        <EmptyLibrary onCreateCard={() => createCard()} />
      </Screen>
    )
  }

  return (
    <Screen>
      <TabHeader
        title="Library"
        subtitle={
          <LibrarySummary matches={matches} filters={appliedFilters} onChange={changeFilters} />
        }
        actions={
          <>
            <IconButton icon="sliders" label="Filters" onPress={() => setIsFilterSheetOpen(true)} />
            {newCardButton}
          </>
        }
      />
      <FilterBar filters={filters} onChange={changeFilters} />
      {matches.length > 0 ? (
        <CardList cards={matches} filters={appliedFilters} />
      ) : (
        <NoMatches cards={cards} filters={appliedFilters} onChange={changeFilters} />
      )}
      <FilterSheet
        visible={isFilterSheetOpen}
        filters={filters}
        matchCount={matches.length}
        onChange={changeFilters}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </Screen>
  )
}
