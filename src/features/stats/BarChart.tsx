import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { ProgressBar, Text } from '@/components/ui'
import { formatCount, formatNumber } from '@/domain/text'
import { MAX_COMPACT_FONT_SCALE, spacing, type HexColor } from '@/theme'

const DIGIT_WIDTH = 10

interface Bar {
  id: string
  label: string
  /** A number of cards. */
  count: number
  color: HexColor
}

interface BarChartProps {
  bars: Bar[]
  labelWidth: `${number}%`
}

/** Horizontal bars, scaled to the largest count. */
export function BarChart({ bars, labelWidth }: BarChartProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE)
  const maxCount = Math.max(1, ...bars.map(({ count }) => count))
  // Every count gets the width of the largest, so that all tracks have the same length.
  const countWidth = formatNumber(maxCount).length * DIGIT_WIDTH * fontScale

  return (
    <View style={styles.chart}>
      {bars.map(({ id, label, count, color }) => (
        <View
          key={id}
          accessible
          role="img"
          aria-label={`${label}: ${formatCount(count, 'card')}`}
          style={styles.row}
        >
          <Text
            variant="subhead"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={{ width: labelWidth }}
          >
            {label}
          </Text>
          <View aria-hidden style={styles.track}>
            <ProgressBar label={label} progress={count / maxCount} color={color} height={14} />
          </View>
          <Text
            variant="subheadStrong"
            align="right"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={{ minWidth: countWidth }}
          >
            {formatNumber(count)}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1 },
})
