import type { ReactElement } from 'react'

import { Chip, ChipGroup, triggerHaptic } from '@/components/ui'
import type { CardFilters } from '@/domain/cards/filters'

import { STATUS_OPTIONS } from './filterOptions'
import type { FilterProps } from './useLibraryFilters'

/** One scrolling row: All, Favourites and the statuses. Favourites combines with a status. */
export function QuickFilters({ filters, onChange }: FilterProps): ReactElement {
  const { status, favouritesOnly } = filters

  function applyChanges(changes: Partial<CardFilters>): void {
    triggerHaptic('selection')
    onChange(changes)
  }

  return (
    <ChipGroup
      label="Status"
      layout="scroll"
      leading={
        <>
          <Chip
            label="All"
            selected={status === null && !favouritesOnly}
            onPress={() => applyChanges({ status: null, favouritesOnly: false })}
          />
          <Chip
            label="Favourites"
            icon={favouritesOnly ? 'star-filled' : 'star'}
            selected={favouritesOnly}
            onPress={() => applyChanges({ favouritesOnly: !favouritesOnly })}
          />
        </>
      }
      options={STATUS_OPTIONS}
      value={status ?? undefined}
      onChange={(nextStatus) => onChange({ status: nextStatus === status ? null : nextStatus })}
    />
  )
}
