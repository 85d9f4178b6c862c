import { useReducer, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { useScriptScroll } from '@/components/teleprompter'
import type { VideoCard } from '@/domain/cards/card'
import { INITIAL_RECORDER_STATE, reduceRecorder } from '@/domain/recording/recorder'
import { getSpokenText } from '@/domain/script/spokenText'
import { findSentenceStart } from '@/domain/teleprompter/scriptBlocks'
import { useScriptTiming, type ShootBatch } from '@/features/shoot'
import type { CameraFacing, RecorderHandle } from '@/services/camera'

import { CameraPreview } from './CameraPreview'
import { CameraScript } from './CameraScript'
import { CaptureControls } from './CaptureControls'
import { ClipReview } from './ClipReview'
import { RecorderFailureView } from './RecorderFailureView'
import { StepLabel } from './StepLabel'
import { TEXT_BACKDROP_COLOR } from './textBackdrop'
import { useRecorder } from './useRecorder'
import { useReviewedTake } from './useReviewedTake'
import { useStepSequence } from './useStepSequence'
import { FRAME_ASPECT_RATIO, useMaxFrameHeight, VideoFrame } from './VideoFrame'

/** The controls are as wide as the frame, unless a short window makes it narrower than this. */
const MIN_CONTROLS_WIDTH = 390

interface CaptureSessionProps {
  card: VideoCard
  batch: ShootBatch | null
  facing: CameraFacing
  isMuted: boolean
  onSwitchCamera: () => void
  onOpenTeleprompter: () => void
}

/** Records and reviews the takes of one card, step by step. */
export function CaptureSession({ facing, ...props }: CaptureSessionProps): ReactElement {
  const { card, batch, isMuted, onOpenTeleprompter } = props
  const [state, dispatch] = useReducer(reduceRecorder, INITIAL_RECORDER_STATE)
  const isRecording = state.status === 'recording'
  const [isScriptPaused, setIsScriptPaused] = useState(false)
  if (isScriptPaused && !isRecording) setIsScriptPaused(false)
  const isScriptScrolling = isRecording && !isScriptPaused

  const spokenText = getSpokenText(card)
  const timing = useScriptTiming(card)
  const scroll = useScriptScroll({
    spokenText,
    durationSec: timing.durationSec,
    isPlaying: isScriptScrolling,
  })
  const sequence = useStepSequence(card, scroll)
  const handleRef = useRef<RecorderHandle>(null)
  const { viewKey, requestStop, resetRecorder } = useRecorder({
    state,
    dispatch,
    handleRef,
    cardId: card.id,
    stepId: sequence.stepId,
    getBlockIndex: () => findSentenceStart(scroll.blocks, scroll.position.get()),
  })
  const reviewedTake = useReviewedTake(card.id, state, dispatch)
  const [isLengthNoticeDismissed, setIsLengthNoticeDismissed] = useState(false)
  const maxFrameHeight = useMaxFrameHeight()
  // The initial values are estimates, so that the controls do not jump on the first layout event.
  const [frameHeight, setFrameHeight] = useState(maxFrameHeight)
  const scriptPanelHeight = spokenText === '' ? undefined : frameHeight / 3
  const [panelHeight, setPanelHeight] = useState(scriptPanelHeight ?? 0)
  const controlsWidth = Math.max(MIN_CONTROLS_WIDTH, frameHeight * FRAME_ASPECT_RATIO)

  if (state.status === 'review' && reviewedTake) {
    return (
      <ClipReview
        card={card}
        take={reviewedTake}
        stopReason={state.stopReason}
        sequence={sequence}
        batch={batch}
        onResume={resetRecorder}
      />
    )
  }

  return (
    <View style={styles.fill}>
      <View aria-hidden={state.status === 'failed'} style={StyleSheet.absoluteFill}>
        <VideoFrame onHeightChange={setFrameHeight}>
          <CameraPreview
            key={viewKey}
            ref={handleRef}
            state={state}
            dispatch={dispatch}
            facing={facing}
            isMuted={isMuted}
          />
          <View
            testID="script-panel"
            onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
            style={[styles.panel, { height: scriptPanelHeight }]}
          >
            <StepLabel card={card} stepId={sequence.stepId} />
            {spokenText !== '' && (
              <CameraScript
                scroll={scroll}
                isPaused={isScriptPaused}
                onTap={() => setIsScriptPaused(!isScriptPaused)}
              />
            )}
          </View>
        </VideoFrame>
      </View>
      {state.status === 'failed' ? (
        <RecorderFailureView
          failure={state.failure}
          onRetry={resetRecorder}
          onOpenTeleprompter={onOpenTeleprompter}
        />
      ) : (
        <View style={[styles.controls, { maxWidth: controlsWidth, marginTop: panelHeight }]}>
          <CaptureControls
            {...props}
            state={state}
            dispatch={dispatch}
            sequence={sequence}
            timing={timing}
            isScriptScrolling={isScriptScrolling}
            previewHeight={frameHeight - panelHeight}
            isLengthNoticeDismissed={isLengthNoticeDismissed}
            onDismissLengthNotice={() => setIsLengthNoticeDismissed(true)}
            onRewind={() => scroll.scrollToBlock(0)}
            onStop={() => requestStop('user')}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { flex: 1, alignSelf: 'center', width: '100%' },
  panel: { backgroundColor: TEXT_BACKDROP_COLOR },
})
