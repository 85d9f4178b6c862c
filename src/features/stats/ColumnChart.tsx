import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui'
import { formatNumber } from '@/domain/text'
import { MAX_COMPACT_FONT_SCALE, spacing, useTheme, type HexColor } from '@/theme'

const MAX_COLUMN_HEIGHT = 92
const MIN_COLUMN_HEIGHT = 4

interface Column {
  count: number
  label: string
  /** What a screen reader says in place of `count` and `label`. */
  description: string
}

interface ColumnChartProps {
  /** The last column is the current period, and has a bold label. */
  columns: Column[]
  color: HexColor
}

export function ColumnChart({ columns, color }: ColumnChartProps): ReactElement {
  const { colors } = useTheme()
  const maxCount = Math.max(1, ...columns.map(({ count }) => count))

  return (
    <View style={styles.chart}>
      {columns.map(({ count, label, description }, index) => {
        const isCurrent = index === columns.length - 1
        const backgroundColor = count === 0 ? colors.divider : color
        const height = Math.max(MIN_COLUMN_HEIGHT, (count / maxCount) * MAX_COLUMN_HEIGHT)

        return (
          <View key={label} accessible role="img" aria-label={description} style={styles.column}>
            <Text
              variant="footnoteStrong"
              color={count === 0 ? 'textSecondary' : 'text'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {formatNumber(count)}
            </Text>
            <View style={[styles.bar, { height, backgroundColor }]} />
            <Text
              variant={isCurrent ? 'footnoteStrong' : 'footnote'}
              color={isCurrent ? 'text' : 'textSecondary'}
              align="center"
              numberOfLines={2}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {label}
            </Text>
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.xs },
  column: { flex: 1, gap: spacing.xs },
  bar: { marginHorizontal: spacing.xs, borderRadius: spacing.sm, borderCurve: 'continuous' },
})
