import { isSameMonth } from 'date-fns/isSameMonth'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Icon, Text, Touchable } from '@/components/ui'
import { MonthGrid, WeekGrid, type DayGridProps } from '@/features/schedule'
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/theme'

interface CalendarGridProps extends DayGridProps {
  isWeek: boolean
  onToggleView: () => void
}

/** The month of `selectedDay`, which collapses to its week. */
export function CalendarGrid({
  isWeek,
  onToggleView,
  ...gridProps
}: CalendarGridProps): ReactElement {
  const { selectedDay, now, onSelectDay } = gridProps
  const label = isWeek ? 'Month' : 'Week'

  const toggleButton = (
    <Touchable aria-label={`${label} view`} onPress={onToggleView} style={styles.toggle}>
      <Text variant="subheadStrong" color="accent" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
      <Icon name={isWeek ? 'chevron-down' : 'chevron-up'} size={15} color="accent" />
    </Touchable>
  )

  if (isWeek) return <WeekGrid {...gridProps} headerAction={toggleButton} />
  return (
    <MonthGrid
      {...gridProps}
      month={selectedDay}
      headerAction={toggleButton}
      onChangeMonth={(month) => onSelectDay(isSameMonth(month, now) ? now : month)}
    />
  )
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
  },
})
