import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, ChipGroup, Sheet, Text, type ChipOption } from '@/components/ui'
import { DEFAULT_FILTERS, hasActiveFilters } from '@/domain/cards/filters'
import { formatCount } from '@/domain/text'
import { useBrands } from '@/hooks/useBrands'
import { spacing } from '@/theme'

import { DATE_OPTIONS, STATUS_OPTIONS } from './filterOptions'
import type { FilterProps } from './useLibraryFilters'

interface FilterSheetProps extends FilterProps {
  visible: boolean
  matchCount: number
  onClose: () => void
}

export function FilterSheet({
  visible,
  filters,
  matchCount,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const brandOptions = useBrands().map(({ id, name }) => ({ value: id, label: name }))

  return (
    <Sheet
      visible={visible}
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
      <FilterGroup
        label="Status"
        options={STATUS_OPTIONS}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
      <FilterGroup
        label="Shoot date"
        options={DATE_OPTIONS}
        value={filters.hasDate}
        onChange={(hasDate) => onChange({ hasDate })}
      />
      <FilterGroup
        label="Brand"
        options={brandOptions}
        value={filters.brandId}
        onChange={(brandId) => onChange({ brandId })}
      />
      <FilterGroup
        label="Favourites"
        options={[{ value: true, label: 'Favourites only', icon: 'star' }]}
        value={filters.favouritesOnly ? true : null}
        onChange={(value) => onChange({ favouritesOnly: value === true })}
      />
    </Sheet>
  )
}

interface FilterGroupProps<Value> {
  label: string
  options: readonly ChipOption<Value>[]
  /** `null` selects "Any". */
  value: Value | null
  onChange: (value: Value | null) => void
}

function FilterGroup<Value>({ options, ...props }: FilterGroupProps<Value>): ReactElement {
  return (
    <View style={styles.group}>
      <Text variant="overline" color="textSecondary">
        {props.label}
      </Text>
      <ChipGroup options={[{ value: null, label: 'Any' }, ...options]} {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  footer: { flexDirection: 'row', gap: spacing.sm },
  showButton: { flex: 1 },
})
