import type { ReactElement } from 'react'

import { ScreenScrollView } from '@/components/layout'
import { EmptyState } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { DEFAULT_FILTERS, filterCards, hasActiveFilters } from '@/domain/cards/filters'
import { formatCount } from '@/domain/text'

import type { FilterProps } from './useLibraryFilters'

interface NoMatchesProps extends FilterProps {
  cards: readonly VideoCard[]
}

/** The state of a library that has cards, none of which passes the filters. */
export function NoMatches({ cards, filters, onChange }: NoMatchesProps): ReactElement {
  const archivedCount =
    filters.status === null ? filterCards(cards, { ...filters, status: 'archived' }).length : 0

  return (
    <ScreenScrollView bottomInset="floatingBar">
      {archivedCount > 0 ? (
        <EmptyState
          icon="archive"
          iconColor="teal"
          title={hasActiveFilters(filters) ? 'No matches' : 'Everything is archived'}
          message={`Found ${formatCount(archivedCount, 'card')} in your archive.`}
          primaryAction={{
            label: 'Show archived',
            onPress: () => onChange({ status: 'archived' }),
          }}
        />
      ) : (
        <EmptyState
          icon="search"
          title="No matches"
          message="Try other words or fewer filters."
          primaryAction={{ label: 'Show all cards', onPress: () => onChange(DEFAULT_FILTERS) }}
        />
      )}
    </ScreenScrollView>
  )
}
