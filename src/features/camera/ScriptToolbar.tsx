import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Chip, IconButton } from '@/components/ui'
import {
  FontSizeSlider,
  formatCountdown,
  SpeedSlider,
  TimingSheet,
  type ScriptTiming,
} from '@/features/shoot'
import { updateTeleprompterPrefs, usePreferencesStore } from '@/store/state/preferencesStore'
import { radii, shootingColors, spacing } from '@/theme'

/** The script's speed, size and timing. A slider opens in place, so the script stays in view. */
export function ScriptToolbar({ timing }: { timing: ScriptTiming }): ReactElement {
  const { cameraFontSize, countdownSec } = usePreferencesStore((state) => state.teleprompter)
  const [visibleControl, setVisibleControl] = useState<'speed' | 'fontSize' | 'timing' | null>(null)

  function closeControl(): void {
    setVisibleControl(null)
  }

  if (visibleControl === 'speed' || visibleControl === 'fontSize') {
    return (
      <View style={styles.sliderPanel}>
        <View style={styles.slider}>
          {visibleControl === 'speed' ? (
            <SpeedSlider timing={timing} />
          ) : (
            <FontSizeSlider
              fontSize={cameraFontSize}
              onChange={(value) => updateTeleprompterPrefs({ cameraFontSize: value })}
            />
          )}
        </View>
        <IconButton
          icon="check"
          label="Close slider"
          variant="plain"
          color="accent"
          onPress={closeControl}
        />
      </View>
    )
  }

  // With large text the row scrolls, because a second row would cover the user's face.
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.chipScrollView}
      contentContainerStyle={styles.chips}
    >
      {timing.durationSec > 0 && (
        <>
          <Chip
            icon="fast-forward"
            label={`${timing.wordsPerMinute} wpm`}
            aria-label={`Speed, ${timing.wordsPerMinute} wpm`}
            onPress={() => setVisibleControl('speed')}
          />
          <Chip
            icon="type"
            label={`${cameraFontSize} pt`}
            aria-label={`Text size, ${cameraFontSize} pt`}
            onPress={() => setVisibleControl('fontSize')}
          />
        </>
      )}
      <Chip
        icon="clock"
        label={formatCountdown(countdownSec)}
        aria-label={`Timing, countdown ${formatCountdown(countdownSec)}`}
        onPress={() => setVisibleControl('timing')}
      />
      {visibleControl === 'timing' && <TimingSheet timing={timing} onClose={closeControl} />}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  chipScrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  chips: { flexGrow: 1, paddingHorizontal: spacing.md, justifyContent: 'center', columnGap: 6 },
  sliderPanel: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.capsule,
    backgroundColor: shootingColors.panel,
  },
  slider: { flex: 1 },
})
