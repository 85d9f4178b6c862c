import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton, ProgressBar, Text } from '@/components/ui'
import { parseClipFileName } from '@/domain/clips/clipFileName'
import { formatDuration } from '@/domain/dates'
import type { CameraFacing, PlayerViewProps } from '@/services/camera'
import { radii, shootingColors, spacing } from '@/theme'

import { CameraScene } from './CameraScene'

const FRAMES_PER_SECOND = 4

interface FakePlayerProps extends PlayerViewProps {
  facing: CameraFacing
}

/** Animates the fake camera's picture for the clip's duration, with controls like the system's. */
export function FakePlayer({ uri, facing }: FakePlayerProps): ReactElement {
  const [isPlaying, setIsPlaying] = useState(true)
  const [frameIndex, setFrameIndex] = useState(0)
  const clip = parseClipFileName(uri.slice(uri.lastIndexOf('/') + 1))
  const durationSec = Math.max(1, clip?.durationSec ?? 0)
  const positionSec = (frameIndex / FRAMES_PER_SECOND) % durationSec

  useEffect(() => {
    if (!isPlaying) return undefined
    const timer = setInterval(() => setFrameIndex((index) => index + 1), 1000 / FRAMES_PER_SECOND)
    return () => clearInterval(timer)
  }, [isPlaying])

  return (
    <View style={styles.player}>
      <CameraScene facing={facing} isMouthOpen={frameIndex % 2 === 1} />
      <View style={styles.controls}>
        <IconButton
          icon={isPlaying ? 'pause-filled' : 'play-filled'}
          label={isPlaying ? 'Pause the take' : 'Play the take'}
          variant="plain"
          color="text"
          onPress={() => setIsPlaying(!isPlaying)}
        />
        <ProgressBar
          label="Playback position"
          progress={positionSec / durationSec}
          color="text"
          height={4}
          style={styles.progress}
        />
        <Text variant="footnoteStrong" style={styles.time}>
          {formatDuration(positionSec)}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  player: { flex: 1, justifyContent: 'flex-end' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: spacing.md,
    borderRadius: radii.capsule,
    backgroundColor: shootingColors.overlay,
  },
  progress: { flex: 1 },
  time: { paddingHorizontal: spacing.md, fontVariant: ['tabular-nums'] },
})
