import { useRef, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native'

import { sizes, spacing } from '@/theme'

import { Chip } from './Chip'
import { triggerHaptic } from './haptics'
import type { IconName } from './Icon'

export interface ChipOption<Value> {
  value: Value
  label: string
  icon?: IconName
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
}

/** A single choice among chips, each with the role `radio`. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
}: ChipGroupProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null)

  function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
    const x = Math.max(0, nativeEvent.layout.x - sizes.touchTarget * 3)
    scrollViewRef.current?.scrollTo({ x, animated: false })
  }

  function selectValue(nextValue: Value): void {
    triggerHaptic('selection')
    onChange(nextValue)
  }

  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, styles[layout]]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          disabled={option.disabled}
          selected={option.value === value}
          onLayout={option.value === value ? scrollToChip : undefined}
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
    >
      {group}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  scroll: { paddingHorizontal: spacing.gutter },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
})
