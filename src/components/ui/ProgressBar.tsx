import type { ReactElement } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { radii, resolveColor, spacing, useTheme, type ColorValue } from '@/theme'

interface ProgressBarProps {
  /** The accessibility label. */
  label: string
  /** The filled fraction, from 0 to 1. */
  progress: number
  /** Divides the bar into this many equal parts, as in the free plan's quota meter. */
  segmentCount?: number
  color?: ColorValue
  height?: number
  style?: StyleProp<ViewStyle>
}

/** A horizontal meter. */
export function ProgressBar({
  label,
  progress,
  segmentCount = 1,
  color = 'accent',
  height = 6,
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme()
  const backgroundColor = resolveColor(colors, color)

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={toPercentage(progress)}
      style={[styles.bar, { height }, style]}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={[styles.track, { backgroundColor: colors.divider }]}>
          <View
            style={[
              styles.fill,
              { backgroundColor, width: `${toPercentage(progress * segmentCount - index)}%` },
            ]}
          />
        </View>
      ))}
    </View>
  )
}

function toPercentage(fraction: number): number {
  return Math.round(Math.min(1, Math.max(0, fraction)) * 100)
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  track: { flex: 1, overflow: 'hidden', borderRadius: radii.capsule },
  fill: { height: '100%', borderRadius: radii.capsule },
})
