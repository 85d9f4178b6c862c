import { LinearGradient } from 'expo-linear-gradient'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Countdown, ScrollingScript } from '@/components/teleprompter'
import { Divider, useBottomOffset } from '@/components/ui'
import { isUnshot, type VideoCard } from '@/domain/cards/card'
import { getSpokenText } from '@/domain/script/spokenText'
import { getChecklist } from '@/domain/teleprompter/checklist'
import { ChecklistSheet, TimingSheet, useScriptTiming, type ShootBatch } from '@/features/shoot'
import { usePreferencesStore } from '@/store/state/preferencesStore'
import { radii, setOpacity, shootingColors, spacing } from '@/theme'

import { BatchBar } from './BatchBar'
import { FadingView } from './FadingView'
import { PlaybackControls } from './PlaybackControls'
import { ScriptEndActions } from './ScriptEndActions'
import { TeleprompterHeader } from './TeleprompterHeader'
import { useAutoHide } from './useAutoHide'
import { usePlayback } from './usePlayback'

/** Dims the script behind the countdown, and leaves its first lines readable. */
const COUNTDOWN_SCRIM = {
  colors: [setOpacity(shootingColors.background, 0), setOpacity(shootingColors.background, 0.85)],
  locations: [0.24, 0.4],
} as const

type SheetName = 'checklist' | 'timing'

interface ScriptPlayerProps {
  card: VideoCard
  batch: ShootBatch | null
}

export function ScriptPlayer({ card, batch }: ScriptPlayerProps): ReactElement {
  const preferences = usePreferencesStore((state) => state.teleprompter)
  const { fontSize, mirror, countdownSec } = preferences
  const spokenText = getSpokenText(card)
  const timing = useScriptTiming(card)
  const playback = usePlayback({ spokenText, durationSec: timing.durationSec, countdownSec })
  const isCountingDown = playback.status === 'countdown'
  const isAutoHidden = useAutoHide(isCountingDown || playback.status === 'playing', preferences)
  const areControlsHidden = isCountingDown || isAutoHidden
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null)
  const bottomOffset = useBottomOffset()
  const hasEnded = playback.status === 'ended'

  function openSheet(name: SheetName): void {
    playback.pause()
    setVisibleSheet(name)
  }

  function closeSheet(): void {
    setVisibleSheet(null)
  }

  return (
    <>
      <TeleprompterHeader
        scroll={playback.scroll}
        checklist={getChecklist(card)}
        areButtonsHidden={areControlsHidden}
        onOpenChecklist={() => openSheet('checklist')}
      />
      <View style={[styles.body, { marginBottom: bottomOffset }]}>
        <View style={StyleSheet.absoluteFill}>
          <ScrollingScript
            scroll={playback.scroll}
            variant="fullScreen"
            fontSize={fontSize}
            isMirrored={mirror}
            onTap={playback.togglePlayback}
          />
          {isCountingDown && (
            <LinearGradient {...COUNTDOWN_SCRIM} style={StyleSheet.absoluteFill}>
              <Countdown
                durationSec={countdownSec}
                onEnd={playback.play}
                onCancel={playback.pause}
              />
            </LinearGradient>
          )}
        </View>
        <FadingView testID="playback-panel" isHidden={areControlsHidden} style={styles.panel}>
          {batch && (!hasEnded || isUnshot(card)) && (
            <>
              <BatchBar batch={batch} card={card} />
              <Divider />
            </>
          )}
          <View style={styles.panelContent}>
            {hasEnded ? (
              <ScriptEndActions card={card} batch={batch} onRestart={playback.restart} />
            ) : (
              <PlaybackControls
                playback={playback}
                timing={timing}
                onOpenTiming={() => openSheet('timing')}
              />
            )}
          </View>
        </FadingView>
      </View>
      {visibleSheet === 'checklist' && <ChecklistSheet card={card} onClose={closeSheet} />}
      {visibleSheet === 'timing' && <TimingSheet timing={timing} onClose={closeSheet} />}
    </>
  )
}

const styles = StyleSheet.create({
  body: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    marginHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.sheet,
    borderCurve: 'continuous',
    borderColor: shootingColors.panelBorder,
    backgroundColor: shootingColors.panel,
    // Fades the script out before it passes behind the panel.
    boxShadow: `0 0 36px 36px ${shootingColors.background}`,
  },
  panelContent: { gap: spacing.xs, paddingHorizontal: '4.5%', paddingBottom: spacing.lg },
})
