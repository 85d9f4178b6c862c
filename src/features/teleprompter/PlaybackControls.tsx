import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui'
import { FontSizeSlider, SpeedSlider, type ScriptTiming } from '@/features/shoot'
import { updateTeleprompterPrefs, usePreferencesStore } from '@/store/state/preferencesStore'
import { shootingColors } from '@/theme'

import type { Playback } from './usePlayback'

const PLAY_BUTTON_SIZE = 66

interface PlaybackControlsProps {
  playback: Playback
  timing: ScriptTiming
  onOpenTiming: () => void
}

export function PlaybackControls({
  playback,
  timing,
  onOpenTiming,
}: PlaybackControlsProps): ReactElement {
  const { fontSize, mirror } = usePreferencesStore((state) => state.teleprompter)
  const [isFontSizeVisible, setIsFontSizeVisible] = useState(false)
  const isPaused = playback.status === 'paused'

  return (
    <>
      {isFontSizeVisible ? (
        <FontSizeSlider
          fontSize={fontSize}
          onChange={(value) => updateTeleprompterPrefs({ fontSize: value })}
        />
      ) : (
        <SpeedSlider timing={timing} />
      )}
      <View style={styles.buttons}>
        <IconButton
          icon="type"
          label="Adjust text size"
          variant="translucent"
          selected={isFontSizeVisible}
          onPress={() => setIsFontSizeVisible(!isFontSizeVisible)}
        />
        <IconButton
          icon="rotate-ccw"
          label="Back to the start"
          variant="translucent"
          onPress={playback.rewind}
        />
        <IconButton
          icon={isPaused ? 'play-filled' : 'pause-filled'}
          label={isPaused ? 'Play' : 'Pause'}
          variant="plain"
          size={PLAY_BUTTON_SIZE}
          color={shootingColors.background}
          onPress={playback.togglePlayback}
          style={styles.playButton}
        />
        <IconButton
          icon="columns"
          label="Mirror"
          variant="translucent"
          selected={mirror}
          onPress={() => updateTeleprompterPrefs({ mirror: !mirror })}
        />
        <IconButton icon="clock" label="Timing" variant="translucent" onPress={onOpenTiming} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  playButton: { backgroundColor: shootingColors.text },
})
