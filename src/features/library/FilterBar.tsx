import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Chip, IconButton, SearchField } from '@/components/ui'
import { useBrands } from '@/hooks/useBrands'
import { spacing } from '@/theme'

import { DATE_OPTIONS } from './filterOptions'
import { QuickFilters } from './QuickFilters'
import type { FilterProps } from './useLibraryFilters'

interface FilterBarProps extends FilterProps {
  isSearchVisible: boolean
  onOpenSheet: () => void
}

/** The search field, the quick filters, and a chip for each filter that only the sheet can set. */
export function FilterBar({
  filters,
  onChange,
  isSearchVisible,
  onOpenSheet,
}: FilterBarProps): ReactElement {
  const brand = useBrands().find(({ id }) => id === filters.brandId)
  const dateOption = DATE_OPTIONS.find(({ value }) => value === filters.hasDate)

  return (
    <View style={styles.bar}>
      {isSearchVisible && (
        <View style={styles.searchRow}>
          <SearchField
            label="Search cards"
            value={filters.query}
            onChangeText={(query) => onChange({ query })}
            style={styles.searchField}
          />
          <IconButton icon="sliders" label="Filters" onPress={onOpenSheet} />
        </View>
      )}
      <QuickFilters filters={filters} onChange={onChange} />
      <View style={styles.activeFilters}>
        {brand && <ActiveFilter label={brand.name} onRemove={() => onChange({ brandId: null })} />}
        {dateOption && (
          <ActiveFilter label={dateOption.label} onRemove={() => onChange({ hasDate: null })} />
        )}
      </View>
    </View>
  )
}

function ActiveFilter({ label, onRemove }: { label: string; onRemove: () => void }): ReactElement {
  return (
    <Chip
      selected
      role="button"
      label={label}
      aria-label={`Remove filter ${label}`}
      trailingIcon="x"
      onPress={onRemove}
      style={styles.activeFilter}
    />
  )
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  searchField: { flex: 1 },
  activeFilters: { flexDirection: 'row', gap: spacing.sm },
  activeFilter: { flexShrink: 1 },
})
