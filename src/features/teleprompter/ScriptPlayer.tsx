import { LinearGradient } from 'expo-linear-gradient'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Countdown, ScrollingScript } from '@/components/teleprompter'
import { Chip, Divider, useBottomOffset } from '@/components/ui'
import { isUnshot, type VideoCard } from '@/domain/cards/card'
import { setScript } from '@/domain/cards/status'
import { getSpokenText, type SpokenFields } from '@/domain/script/spokenText'
import { getChecklist } from '@/domain/teleprompter/checklist'
import { findBlockAfterEdit, findCaret, type Caret } from '@/domain/teleprompter/scriptEdit'
import { ChecklistSheet, TimingSheet, useScriptTiming, type ShootBatch } from '@/features/shoot'
import { updateCard } from '@/store/state/cardStore'
import { usePreferencesStore } from '@/store/state/preferencesStore'
import { setOpacity, shootingColors, spacing } from '@/theme'

import { BatchBar } from './BatchBar'
import { PlaybackControls } from './PlaybackControls'
import { PlayerPanel } from './PlayerPanel'
import { ScriptEditSheet } from './ScriptEditSheet'
import { ScriptEndActions } from './ScriptEndActions'
import { TeleprompterHeader } from './TeleprompterHeader'
import { useAutoHide } from './useAutoHide'
import { usePlayback } from './usePlayback'
import type { Rotation } from './useRotation'
import { useVoiceMode } from './voice/useVoiceMode'
import { VoiceFailureBanner } from './voice/VoiceFailureBanner'

/** Dims the script behind the countdown, and leaves its first lines readable. */
const COUNTDOWN_SCRIM = {
  colors: [setOpacity(shootingColors.background, 0), setOpacity(shootingColors.background, 0.85)],
  locations: [0.24, 0.4],
} as const

/** Above the keyboard, a portrait phone can also be wider than it is tall. */
const MAX_PORTRAIT_WIDTH = 500

type OpenSheet = { name: 'checklist' | 'timing' } | { name: 'editor'; caret: Caret }

interface ScriptPlayerProps {
  card: VideoCard
  batch: ShootBatch | null
  rotation: Rotation
}

export function ScriptPlayer({ card, batch, rotation }: ScriptPlayerProps): ReactElement {
  const preferences = usePreferencesStore((state) => state.teleprompter)
  const { fontSize, mirror, countdownSec } = preferences
  const timing = useScriptTiming(card)
  const voiceMode = useVoiceMode(card.brandId)
  const spokenText = getSpokenText(card)
  const playback = usePlayback({
    spokenText,
    durationSec: timing.durationSec,
    countdownSec,
    fontSize,
    voiceMode,
  })
  const { scroll, status } = playback
  const isCountingDown = status === 'countdown'
  const isRunning = isCountingDown || status === 'playing'
  const isAutoHidden = useAutoHide(isRunning, preferences)
  const areControlsHidden = isCountingDown || isAutoHidden
  const [sheet, setSheet] = useState<OpenSheet | null>(null)
  const [isWide, setIsWide] = useState(false)
  const bottomOffset = useBottomOffset()

  function openSheet(nextSheet: OpenSheet): void {
    playback.pause()
    rotation.setIsTyping(nextSheet.name === 'editor')
    setSheet(nextSheet)
  }

  function closeSheet(): void {
    rotation.setIsTyping(false)
    setSheet(null)
  }

  function openEditor(): void {
    openSheet({ name: 'editor', caret: findCaret(card, scroll.position.get()) })
  }

  function saveEdit({ hook, script }: SpokenFields): void {
    if (hook === card.hook && script === card.script) return
    updateCard(card.id, (storedCard) => ({ ...setScript(storedCard, script), hook }))
    scroll.scrollToBlock(findBlockAfterEdit(card, { hook, script }, scroll.position.get()))
  }

  const tools = !isRunning && (
    <View style={styles.tools}>
      <Chip label="Edit" aria-label="Edit script" icon="edit-3" onPress={openEditor} />
      {rotation.canRotate && (
        <Chip label="Rotate" icon="smartphone" onPress={rotation.toggleLandscape} />
      )}
    </View>
  )
  const failureBanner = voiceMode.failure && (
    <VoiceFailureBanner failure={voiceMode.failure} voiceMode={voiceMode} />
  )

  return (
    <>
      <TeleprompterHeader
        scroll={scroll}
        checklist={getChecklist(card)}
        isListening={playback.isListening}
        areButtonsHidden={areControlsHidden}
        tools={isWide && tools}
        onOpenChecklist={() => openSheet({ name: 'checklist' })}
      />
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setIsWide(layout.width > Math.max(layout.height, MAX_PORTRAIT_WIDTH))
        }
        style={[styles.body, { marginBottom: bottomOffset }]}
      >
        <View style={StyleSheet.absoluteFill}>
          <ScrollingScript
            scroll={scroll}
            variant={isWide ? 'landscape' : 'fullScreen'}
            fontSize={fontSize}
            isMirrored={mirror}
            spokenPosition={playback.spokenPosition}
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
        <PlayerPanel isHidden={areControlsHidden} accessory={failureBanner ?? (!isWide && tools)}>
          {batch && (status !== 'ended' || isUnshot(card)) && (
            <>
              <BatchBar batch={batch} card={card} />
              <Divider />
            </>
          )}
          {status === 'ended' ? (
            <ScriptEndActions
              card={card}
              batch={batch}
              playback={playback}
              timing={timing}
              isWide={isWide}
            />
          ) : (
            <PlaybackControls
              playback={playback}
              timing={timing}
              voiceMode={voiceMode}
              isWide={isWide}
              onOpenTiming={() => openSheet({ name: 'timing' })}
            />
          )}
        </PlayerPanel>
      </View>
      {sheet?.name === 'checklist' && <ChecklistSheet card={card} onClose={closeSheet} />}
      {sheet?.name === 'timing' && <TimingSheet timing={timing} onClose={closeSheet} />}
      {sheet?.name === 'editor' && (
        <ScriptEditSheet
          fields={card}
          initialCaret={sheet.caret}
          onSave={saveEdit}
          onClose={closeSheet}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  body: { flex: 1, justifyContent: 'flex-end' },
  tools: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
})
