import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton, Text } from '@/components/ui'
import { FontSizeSlider, SpeedSlider, type ScriptTiming } from '@/features/shoot'
import { updateTeleprompterPrefs, usePreferencesStore } from '@/store/state/preferencesStore'
import { shootingColors, sizes } from '@/theme'

import { PanelSections } from './PanelSections'
import type { Playback } from './usePlayback'
import { ScrollModeSwitch } from './voice/ScrollModeSwitch'
import type { VoiceMode } from './voice/useVoiceMode'

const PLAY_BUTTON_SIZE = 66

interface PlaybackControlsProps {
  playback: Playback
  timing: ScriptTiming
  voiceMode: VoiceMode
  isWide: boolean
  onOpenTiming: () => void
}

export function PlaybackControls({
  playback,
  timing,
  voiceMode,
  isWide,
  onOpenTiming,
}: PlaybackControlsProps): ReactElement {
  const { fontSize, mirror } = usePreferencesStore((state) => state.teleprompter)
  const [isFontSizeVisible, setIsFontSizeVisible] = useState(false)
  const isPaused = playback.status === 'paused'

  const paceControl =
    voiceMode.scrollMode === 'voice' ? (
      <Text variant="footnote" color="textSecondary" align="center">
        Your voice stays on this phone.
      </Text>
    ) : (
      <SpeedSlider timing={timing} />
    )

  const buttons = (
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
  )

  return (
    <PanelSections isWide={isWide} buttons={buttons}>
      <ScrollModeSwitch value={voiceMode.scrollMode} onChange={voiceMode.setScrollMode} />
      <View style={styles.setting}>
        {isFontSizeVisible ? (
          <FontSizeSlider
            fontSize={fontSize}
            onChange={(value) => updateTeleprompterPrefs({ fontSize: value })}
          />
        ) : (
          paceControl
        )}
      </View>
    </PanelSections>
  )
}

const styles = StyleSheet.create({
  setting: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  playButton: { backgroundColor: shootingColors.text },
})
