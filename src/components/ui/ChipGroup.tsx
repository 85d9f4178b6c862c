import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native'

import { spacing } from '@/theme'

import { Chip } from './Chip'
import { triggerHaptic } from './haptics'
import type { IconName } from './Icon'

/** The distance from the start of a scrolling row to its selected chip. */
const SELECTED_CHIP_INSET = 132

export interface ChipOption<Value> {
  value: Value
  label: string
  icon?: IconName
  /** Content before the label, instead of `icon`. */
  leading?: ReactNode
  disabled?: boolean
}

export interface ChipGroupProps<Value> {
  /** The accessibility label of the group. */
  label: string
  options: readonly ChipOption<Value>[]
  /** No chip is selected when this matches no option. */
  value: Value | undefined
  onChange: (value: Value) => void
  /** `scroll` is one row that extends through the parent's 16 pt gutter to the screen's edges. */
  layout?: 'wrap' | 'scroll'
  /** With `layout="scroll"`: chips at the start of the row that are not part of the choice. */
  leading?: ReactNode
}

/** A single choice among chips, each with the role `radio`. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
  leading,
}: ChipGroupProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null)
  const [groupOffset, setGroupOffset] = useState(0)
  const [chipOffsets, setChipOffsets] = useState(new Map<Value | undefined, number>())
  const chipOffset = chipOffsets.get(value)
  const selectedOffset = chipOffset === undefined ? 0 : groupOffset + chipOffset

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET) })
  }, [selectedOffset])

  function recordChipOffset(chipValue: Value, { nativeEvent }: LayoutChangeEvent): void {
    setChipOffsets((offsets) => new Map(offsets).set(chipValue, nativeEvent.layout.x))
  }

  function selectValue(nextValue: Value): void {
    triggerHaptic('selection')
    onChange(nextValue)
  }

  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={(event) => setGroupOffset(event.nativeEvent.layout.x)}
      style={[styles.group, layout === 'wrap' && styles.wrap]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          leading={option.leading}
          disabled={option.disabled}
          selected={option.value === value}
          onLayout={(event) => recordChipOffset(option.value, event)}
          onPress={() => selectValue(option.value)}
        />
      ))}
    </View>
  )

  if (layout === 'wrap') return group
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {leading}
      {group}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  scrollContent: { columnGap: spacing.sm, paddingHorizontal: spacing.gutter },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
})
