import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { ZoomIn } from 'react-native-reanimated'

import { Badge, Text, Touchable, useAnnouncement } from '@/components/ui'
import { shootingColors, spacing } from '@/theme'

interface CountdownProps {
  durationSec: number
  hint?: string
  onEnd: () => void
  onCancel: () => void
}

/** Counts down from its mount, in the centre of its parent. A tap on it cancels. */
export function Countdown({ durationSec, hint, onEnd, onCancel }: CountdownProps): ReactElement {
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
      <Animated.View key={remainingSec} entering={ZoomIn.duration(180)}>
        <Text variant="largeTitle" allowFontScaling={false} style={styles.number}>
          {remainingSec}
        </Text>
      </Animated.View>
      <Badge
        label={hint ? `${hint} · Tap to cancel` : 'Tap to cancel'}
        colors={{ text: shootingColors.text, background: shootingColors.panel }}
      />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // A shadow instead of a fill, so the user can still frame the camera picture behind it.
  number: {
    paddingHorizontal: spacing.xxl,
    fontSize: 104,
    lineHeight: 116,
    textShadowColor: shootingColors.overlay,
    textShadowOffset: { width: 0, height: 2 },
    textShadowRadius: 16,
  },
})
