import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui'
import { dateSettings } from '@/services/locale'
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/theme'

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday']

/** Hidden from screen readers, because each day's label names its weekday. */
export function WeekdayRow(): ReactElement {
  const { firstWeekday } = dateSettings
  const weekdays = [...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)]

  return (
    <View aria-hidden style={styles.row}>
      {weekdays.map((weekday) => (
        <Text
          key={weekday}
          variant="badge"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.weekday}
        >
          {weekday.charAt(0)}
        </Text>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: spacing.xs },
  weekday: { flex: 1 },
})
