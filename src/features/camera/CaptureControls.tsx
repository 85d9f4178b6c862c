import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Countdown } from '@/components/teleprompter'
import { ToastAnchor, triggerHaptic } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { isIdle, type RecorderEvent, type RecorderState } from '@/domain/recording/recorder'
import type { ScriptTiming, ShootBatch } from '@/features/shoot'
import { useAccess } from '@/hooks/useAccess'
import { usePreferencesStore } from '@/store/state/preferencesStore'
import { spacing, useIsNarrowWindow } from '@/theme'

import { CameraFooter } from './CameraFooter'
import { OverlayButton } from './OverlayButton'
import { RecordButton } from './RecordButton'
import { ScriptToolbar } from './ScriptToolbar'
import { StepSheet } from './StepSheet'
import type { StepSequence } from './useStepSequence'

interface CaptureControlsProps {
  card: VideoCard
  batch: ShootBatch | null
  state: RecorderState
  dispatch: (event: RecorderEvent) => void
  sequence: StepSequence
  timing: ScriptTiming
  isMuted: boolean
  isScriptScrolling: boolean
  /** The height of the preview beneath the script. The buttons stay within it. */
  previewHeight: number
  isLengthNoticeDismissed: boolean
  onDismissLengthNotice: () => void
  onRewind: () => void
  onStop: () => void
  onSwitchCamera: () => void
  onOpenTeleprompter: () => void
}

/** Everything beneath the script. While the script scrolls, only Stop and the footer remain. */
export function CaptureControls({
  dispatch,
  sequence,
  isScriptScrolling,
  previewHeight,
  onRewind,
  onStop,
  onSwitchCamera,
  ...footerProps
}: CaptureControlsProps): ReactElement {
  const { card, state, timing } = footerProps
  const navigation = useNavigation()
  const { isAllowed, openPaywall } = useAccess()
  const countdownSec = usePreferencesStore(({ teleprompter }) => teleprompter.countdownSec)
  const [isStepSheetOpen, setIsStepSheetOpen] = useState(false)
  // In a narrow window the toolbar covers the face, so it opens from a button.
  const isNarrow = useIsNarrowWindow()
  const [isToolbarOpen, setIsToolbarOpen] = useState(false)
  const isLocked = !isAllowed({ feature: 'camera' })

  // Access is checked only here, so an expiry never interrupts a recording.
  function startRecording(): void {
    if (isLocked) {
      openPaywall('camera')
      return
    }
    triggerHaptic('impact')
    sequence.prepareScript()
    dispatch({ type: 'startRequested', hasCountdown: countdownSec > 0, nowMs: Date.now() })
  }

  function stopRecording(): void {
    triggerHaptic('impact')
    onStop()
  }

  return (
    <>
      <View style={[styles.overlay, { height: previewHeight }]}>
        <View style={styles.header}>
          {isIdle(state) && (
            <OverlayButton icon="x" label="Close" onPress={() => navigation.goBack()} />
          )}
          <View style={styles.scriptButtons}>
            {isIdle(state) && isNarrow && (
              <OverlayButton
                icon={isToolbarOpen ? 'check' : 'sliders'}
                label={isToolbarOpen ? 'Close script settings' : 'Script settings'}
                onPress={() => setIsToolbarOpen(!isToolbarOpen)}
              />
            )}
            {timing.durationSec > 0 && !isScriptScrolling && (
              <OverlayButton icon="rotate-ccw" label="Rewind script" onPress={onRewind} />
            )}
          </View>
        </View>
        <View style={styles.center}>
          {isIdle(state) && (isToolbarOpen || !isNarrow) && (
            <View>
              <ToastAnchor />
              <ScriptToolbar timing={timing} />
            </View>
          )}
          {state.status === 'countdown' && (
            <Countdown
              durationSec={countdownSec}
              // iOS records in the phone's physical orientation, although the app is portrait only.
              hint="Keep the phone upright"
              onEnd={() => dispatch({ type: 'countdownEnded', nowMs: Date.now() })}
              onCancel={stopRecording}
            />
          )}
        </View>
        <View style={styles.buttons}>
          <ToastAnchor />
          {isIdle(state) && (
            <OverlayButton icon="list" label="Steps" onPress={() => setIsStepSheetOpen(true)} />
          )}
          <RecordButton
            status={state.status}
            isLocked={isLocked}
            onRecord={startRecording}
            onStop={stopRecording}
          />
          {isIdle(state) && (
            <OverlayButton icon="refresh-cw" label="Switch camera" onPress={onSwitchCamera} />
          )}
        </View>
      </View>
      <CameraFooter {...footerProps} takeNumber={sequence.takeNumber} isLocked={isLocked} />
      {isStepSheetOpen && isIdle(state) && (
        <StepSheet card={card} sequence={sequence} onClose={() => setIsStepSheetOpen(false)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  overlay: { flexShrink: 1, gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: 'row' },
  scriptButtons: { flexDirection: 'row', gap: spacing.sm, marginLeft: 'auto' },
  center: { flex: 1, justifyContent: 'flex-end' },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
})
