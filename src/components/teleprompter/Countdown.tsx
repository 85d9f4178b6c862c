import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { ZoomIn } from 'react-native-reanimated'

import { Text, Touchable } from '@/components/ui'
import { useAnnouncement } from '@/components/ui/useAnnouncement'
import { radii, shootingColors, spacing } from '@/theme'

interface CountdownProps {
  durationSec: number
  onEnd: () => void
  onCancel: () => void
}

/** Counts down from its mount, in the centre of its parent. A tap on it cancels. */
export function Countdown({ durationSec, onEnd, onCancel }: CountdownProps): ReactElement {
  const [remainingSec, setRemainingSec] = useState(durationSec)
  const endCountdown = useEffectEvent(onEnd)
  useAnnouncement(String(remainingSec))

  useEffect(() => {
    const tickTimer = setInterval(() => setRemainingSec((sec) => Math.max(1, sec - 1)), 1000)
    const endTimer = setTimeout(() => endCountdown(), durationSec * 1000)
    return () => {
      clearInterval(tickTimer)
      clearTimeout(endTimer)
    }
  }, [durationSec])

  return (
    <Touchable
      aria-label="Cancel countdown"
      pressedScale={1}
      onPress={onCancel}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      <View style={styles.circle}>
        <Animated.View key={remainingSec} entering={ZoomIn.duration(180)}>
          <Text variant="largeTitle" allowFontScaling={false} style={styles.number}>
            {remainingSec}
          </Text>
        </Animated.View>
        <Text variant="footnoteStrong" color="textSecondary" allowFontScaling={false}>
          Tap to cancel
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 156,
    height: 156,
    paddingBottom: spacing.md,
    borderWidth: 2,
    borderRadius: radii.capsule,
    borderColor: shootingColors.text,
    backgroundColor: shootingColors.panel,
  },
  number: { fontSize: 84, lineHeight: 92, letterSpacing: 0 },
})
