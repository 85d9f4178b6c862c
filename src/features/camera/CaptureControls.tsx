import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Countdown } from '@/components/teleprompter'
import { triggerHaptic } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { isIdle } from '@/domain/recording/recorder'
import { ChecklistSheet, type ScriptTiming, type ShootBatch } from '@/features/shoot'
import { useAccess } from '@/hooks/useAccess'
import { usePreferencesStore } from '@/store/state/preferencesStore'
import { spacing } from '@/theme'

import { CameraFooter } from './CameraFooter'
import { CameraHeader } from './CameraHeader'
import { OverlayButton } from './OverlayButton'
import { RecordButton } from './RecordButton'
import { RecordingNotice } from './RecordingNotice'
import { ScriptToolbar } from './ScriptToolbar'
import type { Recorder } from './useRecorder'

interface CaptureControlsProps {
  card: VideoCard
  batch: ShootBatch | null
  recorder: Recorder
  timing: ScriptTiming
  isMuted: boolean
  /** The height of the preview beneath the script. The buttons stay within it. */
  previewHeight: number
  onSwitchCamera: () => void
  onOpenTeleprompter: () => void
}

/** The header, toolbar, buttons and footer beneath the script. */
export function CaptureControls({
  card,
  batch,
  recorder: { state, dispatch, requestStop },
  timing,
  isMuted,
  previewHeight,
  onSwitchCamera,
  onOpenTeleprompter,
}: CaptureControlsProps): ReactElement {
  const { isAllowed, openPaywall } = useAccess()
  const countdownSec = usePreferencesStore(({ teleprompter }) => teleprompter.countdownSec)
  const [isChecklistVisible, setIsChecklistVisible] = useState(false)
  const isLocked = !isAllowed({ feature: 'camera' })

  // Access is checked only here, so an expiry never interrupts a recording.
  function startRecording(): void {
    if (isLocked) {
      openPaywall('camera')
      return
    }
    triggerHaptic('impact')
    dispatch({ type: 'startRequested', hasCountdown: countdownSec > 0, nowMs: Date.now() })
  }

  function stopRecording(): void {
    triggerHaptic('impact')
    requestStop('user')
  }

  return (
    <>
      <View style={[styles.overlay, { height: previewHeight }]}>
        <CameraHeader state={state} card={card} batch={batch} />
        <View style={styles.center}>
          {isIdle(state) && (
            <ScrollView alwaysBounceVertical={false} style={styles.notice}>
              <RecordingNotice
                timing={timing}
                isLocked={isLocked}
                onOpenTeleprompter={onOpenTeleprompter}
              />
            </ScrollView>
          )}
          {state.status === 'countdown' ? (
            <Countdown
              durationSec={countdownSec}
              // iOS records in the phone's physical orientation, although the app is portrait only.
              hint="Keep the phone upright"
              onEnd={() => dispatch({ type: 'countdownEnded', nowMs: Date.now() })}
              onCancel={stopRecording}
            />
          ) : (
            <ScriptToolbar timing={timing} isIdle={isIdle(state)} />
          )}
        </View>
        <View style={styles.buttons}>
          <OverlayButton
            icon="check-square"
            label="Steps"
            onPress={() => setIsChecklistVisible(true)}
          />
          <RecordButton
            status={state.status}
            isLocked={isLocked}
            onRecord={startRecording}
            onStop={stopRecording}
          />
          <OverlayButton
            icon="refresh-cw"
            label="Switch camera"
            disabled={!isIdle(state)}
            onPress={onSwitchCamera}
          />
        </View>
      </View>
      <CameraFooter card={card} batch={batch} isMuted={isMuted} />
      {isChecklistVisible && (
        <ChecklistSheet card={card} onClose={() => setIsChecklistVisible(false)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  overlay: { flexShrink: 1, gap: spacing.sm, padding: spacing.md },
  center: { flex: 1, justifyContent: 'flex-end', gap: spacing.xs },
  notice: { flexGrow: 0 },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
})
