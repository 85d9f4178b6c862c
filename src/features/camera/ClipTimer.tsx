import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, Text } from '@/components/ui'
import { formatDuration } from '@/domain/dates'
import {
  getElapsedSec,
  MAX_CLIP_DURATION_SEC,
  TIME_LIMIT_WARNING_SEC,
} from '@/domain/recording/recorder'
import { MAX_COMPACT_FONT_SCALE, radii, shootingColors, spacing } from '@/theme'

const UPDATE_INTERVAL_MS = 250

const TONE_COLORS = {
  idle: { text: shootingColors.text, background: shootingColors.overlay },
  recording: { text: 'onFill', background: shootingColors.recordFill },
  warning: { text: shootingColors.background, background: shootingColors.direction },
} as const

interface ClipTimerProps {
  elapsedSec: number
  tone?: keyof typeof TONE_COLORS
}

export function ClipTimer({ elapsedSec, tone = 'idle' }: ClipTimerProps): ReactElement {
  const { text, background } = TONE_COLORS[tone]
  const label =
    tone === 'warning'
      ? `Stops in ${MAX_CLIP_DURATION_SEC - elapsedSec} s`
      : `${formatDuration(elapsedSec)} / ${formatDuration(MAX_CLIP_DURATION_SEC)}`

  return (
    <View accessible role="timer" style={[styles.timer, { backgroundColor: background }]}>
      {tone === 'recording' && <View style={styles.dot} />}
      {tone === 'warning' && <Icon name="alert-triangle" size={15} color={text} />}
      <Text
        variant="subheadStrong"
        color={text}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  )
}

/** The warning is only visual, because the microphone would record a sound or a vibration. */
export function RunningClipTimer({ startedAtMs }: { startedAtMs: number }): ReactElement {
  const [elapsedSec, setElapsedSec] = useState(0)
  const isNearLimit = MAX_CLIP_DURATION_SEC - elapsedSec <= TIME_LIMIT_WARNING_SEC

  useEffect(() => {
    const timer = setInterval(
      () => setElapsedSec(Math.floor(getElapsedSec(startedAtMs, Date.now()))),
      UPDATE_INTERVAL_MS,
    )
    return () => clearInterval(timer)
  }, [startedAtMs])

  return <ClipTimer elapsedSec={elapsedSec} tone={isNearLimit ? 'warning' : 'recording'} />
}

const styles = StyleSheet.create({
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.capsule,
  },
  dot: { width: 10, height: 10, borderRadius: radii.capsule, backgroundColor: shootingColors.text },
  label: { fontVariant: ['tabular-nums'] },
})
