import { useEffect, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

import { Text } from '@/components/ui'
import { radii, spacing, useTheme } from '@/theme'

import { Bubble } from './Bubble'

const DOT_DELAYS_MS = [0, 160, 320]
const PULSE_DURATION_MS = 480
const MIN_DOT_OPACITY = 0.25

export function PendingReply({ label }: { label: string }): ReactElement {
  return (
    <Bubble author="assistant">
      <View accessible role="progressbar" aria-label={label} style={styles.row}>
        {DOT_DELAYS_MS.map((delayMs) => (
          <PulsingDot key={delayMs} delayMs={delayMs} />
        ))}
        <Text color="textSecondary" style={styles.label}>
          {label}
        </Text>
      </View>
    </Bubble>
  )
}

function PulsingDot({ delayMs }: { delayMs: number }): ReactElement {
  const { colors } = useTheme()
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    const fade = withTiming(MIN_DOT_OPACITY, { duration: PULSE_DURATION_MS })
    opacity.set(withDelay(delayMs, withRepeat(fade, -1, true)))
  }, [delayMs, opacity])

  return <Animated.View style={[styles.dot, { backgroundColor: colors.accent }, pulseStyle]} />
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 7, height: 7, borderRadius: radii.capsule },
  label: { flexShrink: 1, marginLeft: 6 },
})
