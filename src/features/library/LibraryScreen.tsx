import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import { Screen, TabHeader } from '@/components/layout'
import { IconButton } from '@/components/ui'
import { DEFAULT_FILTERS, hasActiveFilters } from '@/domain/cards/filters'
import { useCreateCard } from '@/hooks/useCreateCard'
import type { TabScreenProps } from '@/navigation/routes'

import { ArchiveHint } from './ArchiveHint'
import { CardList } from './CardList'
import { EmptyLibrary } from './EmptyLibrary'
import { FilterBar } from './FilterBar'
import { FilterSheet } from './FilterSheet'
import { LibrarySummary } from './LibrarySummary'
import { NoMatches } from './NoMatches'
import { SelectButton } from './SelectButton'
import { SelectionBar } from './SelectionBar'
import { SelectionHeader } from './SelectionHeader'
import { useLibraryCards } from './useLibraryCards'
import { useLibraryFilters } from './useLibraryFilters'
import { useSelection } from './useSelection'

export function LibraryScreen({ route }: TabScreenProps<'Library'>): ReactElement {
  const navigation = useNavigation()
  const createCard = useCreateCard()
  const [filters, changeFilters] = useLibraryFilters(route.params?.filters)
  const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false)
  const { cards, matches, archivedMatchCount } = useLibraryCards(filters)
  const { selectedIds, selectedCards, selectCards, toggleCard, endSelection } =
    useSelection(matches)
  const isSelecting = selectedIds !== null
  // A single card needs the filters only to reach the archive, or to clear one that is active.
  const isFilterBarVisible = cards.length > 1 || archivedMatchCount > 0 || hasActiveFilters(filters)

  function openNewCard(): void {
    const { brandId } = filters
    // Any other filter could hide the new card on return.
    changeFilters({ ...DEFAULT_FILTERS, brandId })
    createCard({ brandId })
  }

  function openPasteScreen(): void {
    const { brandId } = filters
    changeFilters({ ...DEFAULT_FILTERS, brandId })
    navigation.navigate('Paste', { brandId })
  }

  const newCardButton = <IconButton icon="plus" label="New card" onPress={openNewCard} />

  if (cards.length === 0) {
    return (
      <Screen>
        <TabHeader
          title="Library"
          subtitle="Your videos, from idea to published"
          actions={newCardButton}
        />
        <EmptyLibrary onCreateCard={openNewCard} onPasteScript={openPasteScreen} />
      </Screen>
    )
  }

  return (
    <Screen>
      {isSelecting ? (
        <SelectionHeader
          matches={matches}
          selectedCount={selectedCards.length}
          onSelect={selectCards}
          onDone={endSelection}
        />
      ) : (
        <TabHeader
          title="Library"
          subtitle={<LibrarySummary matches={matches} filters={filters} onChange={changeFilters} />}
          actions={
            <>
              {matches.length > 1 && <SelectButton onPress={() => selectCards([])} />}
              <IconButton icon="clipboard" label="Paste a script" onPress={openPasteScreen} />
              {newCardButton}
            </>
          }
        />
      )}
      {isFilterBarVisible && (
        <FilterBar
          filters={filters}
          isSearchVisible={!isSelecting || filters.query !== ''}
          onChange={changeFilters}
          onOpenSheet={() => setIsFilterSheetVisible(true)}
        />
      )}
      {matches.length > 0 && archivedMatchCount > 0 && filters.query.trim() !== '' && (
        <ArchiveHint
          matchCount={archivedMatchCount}
          onShow={() => changeFilters({ status: 'archived' })}
        />
      )}
      {matches.length > 0 ? (
        <CardList
          cards={matches}
          filters={filters}
          selectedIds={selectedIds}
          onToggleCard={toggleCard}
        />
      ) : (
        <NoMatches archivedCount={archivedMatchCount} filters={filters} onChange={changeFilters} />
      )}
      {isSelecting && <SelectionBar cards={selectedCards} onDone={endSelection} />}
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
