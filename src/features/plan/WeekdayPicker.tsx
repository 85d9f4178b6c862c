import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text, Touchable, triggerHaptic } from '@/components/ui'
import { ORDERED_WEEKDAYS } from '@/features/schedule'
import { MAX_COMPACT_FONT_SCALE, radii, spacing, useTheme } from '@/theme'

interface WeekdayPickerProps {
  value: readonly number[]
  onChange: (weekdays: number[]) => void
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactElement {
  const { colors } = useTheme()
  const selectedStyle = { backgroundColor: colors.accentFill, borderColor: colors.accentFill }

  function toggleWeekday(weekday: number): void {
    triggerHaptic('selection')
    onChange(value.includes(weekday) ? value.filter((day) => day !== weekday) : [...value, weekday])
  }

  return (
    <View role="group" aria-label="Posting days" style={styles.row}>
      {ORDERED_WEEKDAYS.map(({ name, weekday }) => {
        const isSelected = value.includes(weekday)
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => toggleWeekday(weekday)}
            style={styles.cell}
          >
            <View
              style={[styles.circle, isSelected ? selectedStyle : { borderColor: colors.divider }]}
            >
              <Text
                variant="subheadStrong"
                color={isSelected ? 'onFill' : 'text'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {name.charAt(0)}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  cell: { flex: 1, alignItems: 'center', paddingVertical: spacing.md },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '88%',
    maxWidth: 40,
    aspectRatio: 1,
    borderWidth: 1,
    borderRadius: radii.capsule,
  },
})
