import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text, Touchable, triggerHaptic } from '@/components/ui'
import { MAX_COMPACT_FONT_SCALE, useTheme, type ColorName } from '@/theme'

import { DayMarks } from './DayMarks'
import type { DayMarking } from './useDayMarkings'

export const DAY_CELL_HEIGHT = 48

interface DayCellProps {
  dayOfMonth?: number
  marking: DayMarking
  /** Shows the number of videos beside each mark. */
  hasNumbers?: boolean
  onPress: () => void
}

export function DayCell({
  dayOfMonth,
  marking,
  hasNumbers = false,
  onPress,
}: DayCellProps): ReactElement {
  const { colors } = useTheme()

  function selectDay(): void {
    triggerHaptic('selection')
    onPress()
  }

  return (
    <Touchable
      role="radio"
      aria-label={marking.accessibilityLabel}
      aria-checked={marking.selected}
      onPress={selectDay}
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
          {dayOfMonth}
        </Text>
      </View>
      {marking.counts && <DayMarks counts={marking.counts} hasNumbers={hasNumbers} />}
    </Touchable>
  )
}

function getTextColor({ selected, today, inactive }: DayMarking): ColorName {
  if (selected) return 'onFill'
  if (today) return 'accent'
  return inactive ? 'textSecondary' : 'text'
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 1,
    minHeight: DAY_CELL_HEIGHT,
    paddingTop: 2,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: 17,
  },
})
