import { useState, type ReactElement } from 'react'

import { Screen, TabHeader } from '@/components/layout'
import { IconButton } from '@/components/ui'
import { DEFAULT_FILTERS } from '@/domain/cards/filters'
import { useCreateCard } from '@/hooks/useCreateCard'
import type { TabScreenProps } from '@/navigation/routes'

import { CardList } from './CardList'
import { EmptyLibrary } from './EmptyLibrary'
import { FilterBar } from './FilterBar'
import { FilterSheet } from './FilterSheet'
import { LibrarySummary } from './LibrarySummary'
import { NoMatches } from './NoMatches'
import { useLibraryCards } from './useLibraryCards'
import { useLibraryFilters } from './useLibraryFilters'

export function LibraryScreen({ route }: TabScreenProps<'Library'>): ReactElement {
  const createCard = useCreateCard()
  const [filters, changeFilters] = useLibraryFilters(route.params?.status)
  const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false)
  const { cards, matches } = useLibraryCards(filters)

  function openNewCard(): void {
    // A filter could hide the new card on return.
    changeFilters(DEFAULT_FILTERS)
    createCard()
  }

  const newCardButton = <IconButton icon="plus" label="New card" onPress={openNewCard} />

  if (cards.length === 0) {
    return (
      <Screen>
        <TabHeader
          title="Library"
          subtitle="Your videos, from idea to posted"
          actions={newCardButton}
        />
        <EmptyLibrary onCreateCard={openNewCard} />
      </Screen>
    )
  }

  return (
    <Screen>
      <TabHeader
        title="Library"
        subtitle={<LibrarySummary matches={matches} filters={filters} onChange={changeFilters} />}
        actions={
          <>
            <IconButton
              icon="sliders"
              label="Filters"
              onPress={() => setIsFilterSheetVisible(true)}
            />
            {newCardButton}
          </>
        }
      />
      <FilterBar filters={filters} onChange={changeFilters} />
      {matches.length > 0 ? (
        <CardList cards={matches} filters={filters} />
      ) : (
        <NoMatches cards={cards} filters={filters} onChange={changeFilters} />
      )}
      {isFilterSheetVisible && (
        <FilterSheet
          filters={filters}
          matchCount={matches.length}
          onChange={changeFilters}
          onClose={() => setIsFilterSheetVisible(false)}
        />
      )}
    </Screen>
  )
}
