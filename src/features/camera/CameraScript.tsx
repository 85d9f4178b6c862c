import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { ScrollingScript, useScriptScroll } from '@/components/teleprompter'
import { Badge } from '@/components/ui'
import { usePreferencesStore } from '@/store/state/preferencesStore'
import { spacing } from '@/theme'

import { OverlayButton } from './OverlayButton'
import { TEXT_BACKDROP_COLOR } from './textBackdrop'

interface CameraScriptProps {
  spokenText: string
  durationSec: number
  isRecording: boolean
  height: number
}

/** The script in the top third of the preview. A tap pauses it while the recording continues. */
export function CameraScript({
  spokenText,
  durationSec,
  isRecording,
  height,
}: CameraScriptProps): ReactElement {
  const fontSize = usePreferencesStore((state) => state.teleprompter.cameraFontSize)
  const [isPaused, setIsPaused] = useState(false)
  const scroll = useScriptScroll({ spokenText, durationSec, isPlaying: isRecording && !isPaused })

  return (
    <View style={[styles.overlay, { height }]}>
      <ScrollingScript
        scroll={scroll}
        variant="overlay"
        fontSize={fontSize}
        onTap={() => setIsPaused(isRecording && !isPaused)}
      />
      <View style={styles.corner}>
        {isPaused && <Badge icon="pause" label="Script paused" />}
        {scroll.isAtEnd && (
          <OverlayButton
            icon="rotate-ccw"
            label="Restart script"
            onPress={() => scroll.scrollToBlock(0)}
          />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: { backgroundColor: TEXT_BACKDROP_COLOR },
  corner: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    alignItems: 'flex-end',
    gap: spacing.sm,
  },
})
