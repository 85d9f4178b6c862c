import { useIsFocused } from '@react-navigation/native'
import { useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { VideoCard } from '@/domain/cards/card'
import { isCapturing } from '@/domain/recording/recorder'
import { getSpokenText } from '@/domain/script/spokenText'
import { useScriptTiming, type ShootBatch } from '@/features/shoot'
import type { CameraFacing, RecorderHandle } from '@/services/camera'
import { useServices } from '@/services/ServicesContext'

import { CameraScript } from './CameraScript'
import { CaptureControls } from './CaptureControls'
import { ClipReview } from './ClipReview'
import { RecorderFailureView } from './RecorderFailureView'
import { useRecorder } from './useRecorder'
import { VideoFrame } from './VideoFrame'

interface CaptureSessionProps {
  card: VideoCard
  batch: ShootBatch | null
  facing: CameraFacing
  isMuted: boolean
  onSwitchCamera: () => void
  onOpenTeleprompter: () => void
}

/** Records and reviews the clips of one card. */
export function CaptureSession({ facing, ...props }: CaptureSessionProps): ReactElement {
  const { card, batch, isMuted, onOpenTeleprompter } = props
  const { camera, reportError } = useServices()
  const isFocused = useIsFocused()
  const handleRef = useRef<RecorderHandle>(null)
  const recorder = useRecorder(card.id, handleRef)
  const { state, dispatch } = recorder
  const spokenText = getSpokenText(card)
  const timing = useScriptTiming(card)
  const [frameHeight, setFrameHeight] = useState(0)
  const scriptHeight = spokenText === '' ? 0 : frameHeight / 3
  // On iOS a view whose recording never finished cannot start another, so a reset replaces it.
  const [resetCount, setResetCount] = useState(0)

  function resetRecorder(): void {
    setResetCount(resetCount + 1)
    dispatch({ type: 'reset' })
  }

  function handleCameraError(error: Error): void {
    reportError(error)
    // Closes the file of a running recording, which Retry would otherwise discard.
    handleRef.current?.stopRecording()
    dispatch({ type: 'failed', failure: 'camera' })
  }

  if (state.status === 'review') {
    return (
      <ClipReview
        card={card}
        clipId={state.clipId}
        stopReason={state.stopReason}
        batch={batch}
        onRetake={resetRecorder}
      />
    )
  }

  return (
    <View style={styles.fill}>
      <View aria-hidden={state.status === 'failed'} style={StyleSheet.absoluteFill}>
        <VideoFrame key={resetCount} onHeightChange={setFrameHeight}>
          {(isFocused || isCapturing(state)) && (
            <camera.RecorderView
              ref={handleRef}
              facing={facing}
              isMuted={isMuted}
              onReady={() => dispatch({ type: 'cameraReady' })}
              onError={handleCameraError}
            />
          )}
          {spokenText !== '' && (
            <CameraScript
              spokenText={spokenText}
              durationSec={timing.durationSec}
              isRecording={state.status === 'recording'}
              height={scriptHeight}
            />
          )}
        </VideoFrame>
      </View>
      {state.status === 'failed' ? (
        <RecorderFailureView
          failure={state.failure}
          onRetry={resetRecorder}
          onOpenTeleprompter={onOpenTeleprompter}
        />
      ) : (
        <View style={[styles.fill, { marginTop: scriptHeight }]}>
          <CaptureControls
            {...props}
            recorder={recorder}
            timing={timing}
            previewHeight={frameHeight - scriptHeight}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
