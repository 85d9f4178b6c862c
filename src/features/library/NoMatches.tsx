import type { ReactElement } from 'react'

import { ScreenScrollView } from '@/components/layout'
import { EmptyState } from '@/components/ui'
import { DEFAULT_FILTERS, hasActiveFilters } from '@/domain/cards/filters'
import { formatCount } from '@/domain/text'

import type { FilterProps } from './useLibraryFilters'

interface NoMatchesProps extends FilterProps {
  /** The number of archived cards that pass the other filters. */
  archivedCount: number
}

/** The state of a library that has cards, none of which passes the filters. */
export function NoMatches({ archivedCount, filters, onChange }: NoMatchesProps): ReactElement {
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
