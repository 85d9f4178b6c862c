import { useEffect, useRef, useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Chip, triggerHaptic } from '@/components/ui'
import type { CardStatus } from '@/domain/cards/card'
import type { CardFilters } from '@/domain/cards/filters'
import { spacing } from '@/theme'

import { STATUS_OPTIONS } from './filterOptions'
import type { FilterProps } from './useLibraryFilters'

/** The distance from the screen's edge to the selected status chip. */
const SELECTED_CHIP_INSET = 160

/** One scrolling row: All, Favourites and the statuses. Favourites combines with a status. */
export function QuickFilters({ filters, onChange }: FilterProps): ReactElement {
  const { status, favouritesOnly } = filters
  const scrollViewRef = useRef<ScrollView>(null)
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<CardStatus, number>>>({})
  const selectedOffset = status === null ? 0 : (chipOffsets[status] ?? 0)

  // Home and the filter sheet can select a status whose chip is off screen.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET) })
  }, [selectedOffset])

  function applyChanges(changes: Partial<CardFilters>): void {
    triggerHaptic('selection')
    onChange(changes)
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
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
      {STATUS_OPTIONS.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          selected={status === value}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets((offsets) => ({ ...offsets, [value]: layout.x }))
          }
          onPress={() => applyChanges({ status: status === value ? null : value })}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
})
