import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, ChipField, Sheet } from '@/components/ui'
import { DEFAULT_FILTERS, hasActiveFilters } from '@/domain/cards/filters'
import { formatCount } from '@/domain/text'
import { useBrandOptions } from '@/features/brands'
import { spacing } from '@/theme'

import { DATE_OPTIONS, STATUS_OPTIONS } from './filterOptions'
import type { FilterProps } from './useLibraryFilters'

const ANY_OPTION = { value: null, label: 'Any' }

interface FilterSheetProps extends FilterProps {
  matchCount: number
  onClose: () => void
}

export function FilterSheet({
  filters,
  matchCount,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const brandOptions = useBrandOptions()

  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <View style={styles.footer}>
          <Button
            label="Reset"
            variant="secondary"
            disabled={!hasActiveFilters(filters)}
            onPress={() => onChange(DEFAULT_FILTERS)}
          />
          <Button
            label={`Show ${formatCount(matchCount, 'card')}`}
            onPress={onClose}
            style={styles.showButton}
          />
        </View>
      }
    >
      <ChipField
        label="Status"
        options={[ANY_OPTION, ...STATUS_OPTIONS]}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
      <ChipField
        label="Shoot date"
        options={[ANY_OPTION, ...DATE_OPTIONS]}
        value={filters.hasDate}
        onChange={(hasDate) => onChange({ hasDate })}
      />
      {brandOptions.length > 1 && (
        <ChipField
          label="Brand"
          options={[ANY_OPTION, ...brandOptions]}
          value={filters.brandId}
          onChange={(brandId) => onChange({ brandId })}
        />
      )}
      <ChipField
        label="Favourites"
        options={[ANY_OPTION, { value: true, label: 'Favourites only', icon: 'star' }]}
        value={filters.favouritesOnly ? true : null}
        onChange={(value) => onChange({ favouritesOnly: value === true })}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  showButton: { flex: 1 },
})
