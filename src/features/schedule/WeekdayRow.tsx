import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui'
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/theme'

import { ORDERED_WEEKDAYS } from './weekdays'

/** Hidden from screen readers, because each day's label names its weekday. */
export function WeekdayRow(): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {ORDERED_WEEKDAYS.map(({ name }) => (
        <Text
          key={name}
          variant="badge"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.weekday}
        >
          {name.charAt(0)}
        </Text>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: spacing.xs },
  weekday: { flex: 1 },
})
