import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { MarkingProps } from 'react-native-calendars/src/calendar/day/marking'
import type { DateData } from 'react-native-calendars/src/types'

import { Text, Touchable } from '@/components/ui'
import { MAX_COMPACT_FONT_SCALE, radii, useTheme, type ColorName } from '@/theme'

export const DAY_CELL_HEIGHT = 46

interface DayCellProps {
  date?: DateData
  marking?: MarkingProps
  onPress?: (date?: DateData) => void
}

/** One day of `MonthGrid`. The calendar library passes the props. */
export function DayCell({ date, marking = {}, onPress }: DayCellProps): ReactElement {
  const { colors } = useTheme()

  return (
    <Touchable
      role="radio"
      aria-label={marking.accessibilityLabel}
      aria-checked={marking.selected}
      onPress={() => onPress?.(date)}
      style={styles.cell}
    >
      <View
        collapsable={false}
        style={[
          styles.circle,
          marking.today && { backgroundColor: colors.accentBackground },
          marking.selected && { backgroundColor: colors.accentFill },
        ]}
      >
        <Text
          variant={marking.selected || marking.today ? 'headline' : 'body'}
          color={getTextColor(marking)}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {date?.day}
        </Text>
      </View>
      <View style={styles.dots}>
        {marking.dots?.map((dot) => (
          <View key={dot.key} style={[styles.dot, { backgroundColor: dot.color }]} />
        ))}
      </View>
    </Touchable>
  )
}

function getTextColor({ selected, today, inactive }: MarkingProps): ColorName {
  if (selected) return 'onFill'
  if (today) return 'accent'
  return inactive ? 'textSecondary' : 'text'
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 2,
    height: DAY_CELL_HEIGHT,
    paddingTop: 2,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: 17,
  },
  dots: { flexDirection: 'row', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: radii.capsule },
})
