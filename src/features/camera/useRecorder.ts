import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react'

import { showToast } from '@/components/ui'
import type { Clip } from '@/domain/clips/clip'
import {
  getElapsedSec,
  isCapturing,
  MAX_CLIP_DURATION_SEC,
  MIN_CLIP_DURATION_SEC,
  type RecorderEvent,
  type RecorderState,
  type StopReason,
} from '@/domain/recording/recorder'
import { useInterruption } from '@/features/shoot'
import type { RecorderHandle } from '@/services/camera'
import { useServices } from '@/services/ServicesContext'
import { useClipStore } from '@/store/state/clipStore'
import { finishClip, startClip, type RecordingEnd } from '@/store/use-cases/recordClip'
import { recoverClip } from '@/store/use-cases/recoverClip'

export const STOP_TIMEOUT_MS = 10_000
const STOP_RETRY_INTERVAL_MS = 250

interface RecorderOptions extends Pick<Clip, 'cardId' | 'stepId'> {
  state: RecorderState
  dispatch: (event: RecorderEvent) => void
  handleRef: RefObject<RecorderHandle | null>
  /** Returns the first block of the sentence on the reading line. */
  getBlockIndex: () => number
}

interface Recorder {
  /** The camera view's key. On iOS a view whose recording never finished cannot start another. */
  viewKey: number
  /** Stops a recording or cancels its countdown. */
  requestStop: (stopReason: StopReason) => void
  /** Returns to the preview, and abandons a recording whose file has not arrived. */
  resetRecorder: () => void
}

interface Recording {
  clip: Clip
  /** Set at the stop request, because the file may arrive much later. */
  end?: RecordingEnd
}

/** Runs the recorder's state machine: each effect makes the camera calls of one state. */
export function useRecorder({
  state,
  dispatch,
  handleRef,
  cardId,
  stepId,
  getBlockIndex,
}: RecorderOptions): Recorder {
  const navigation = useNavigation()
  const services = useServices()
  const [viewKey, setViewKey] = useState(0)
  const recordingRef = useRef<Recording>(null)

  function requestStop(stopReason: StopReason): void {
    dispatch({ type: 'stopRequested', stopReason, nowMs: Date.now() })
  }

  function replaceView(): void {
    recordingRef.current = null
    setViewKey((key) => key + 1)
  }

  function resetRecorder(): void {
    replaceView()
    dispatch({ type: 'reset' })
  }

  const measureEnd = useEffectEvent(({ clip, end }: Recording): RecordingEnd => {
    const durationSec = getElapsedSec(Date.parse(clip.recordedAt), Date.now())
    return end ?? { durationSec, endBlockIndex: getBlockIndex() }
  })

  const showResult = useEffectEvent((recording: Recording) => {
    // An abandoned recording must not change the state of the next one.
    if (recording !== recordingRef.current) return

    if (measureEnd(recording).durationSec < MIN_CLIP_DURATION_SEC) {
      showToast({ message: 'That was under a second, so it wasn’t kept.' })
      replaceView()
      dispatch({ type: 'discarded' })
    } else if (useClipStore.getState().has(recording.clip.id)) {
      dispatch({ type: 'completed', clipId: recording.clip.id, nowMs: Date.now() })
    } else {
      dispatch({ type: 'failed', failure: 'recording' })
    }
  })

  const startRecording = useEffectEvent(() => {
    const clip = startClip({ cardId, stepId, startBlockIndex: getBlockIndex() })
    const recording = { clip }
    recordingRef.current = recording
    handleRef.current
      ?.startRecording(MAX_CLIP_DURATION_SEC)
      .then((uri) => finishClip(services, clip.id, uri, measureEnd(recording)))
      .catch((error: unknown) => {
        services.reportError(error)
        // Android rejects when storage runs out, although its file holds the video up to then.
        recoverClip(services, clip)
      })
      .then(() => showResult(recording), services.reportError)
  })

  const stopAtTimeLimit = useEffectEvent(() => requestStop('timeLimit'))

  const reportStopTimeout = useEffectEvent(() => {
    services.reportError(new Error(`Recording did not stop within ${STOP_TIMEOUT_MS} ms`))
    dispatch({ type: 'failed', failure: 'stopTimeout' })
  })

  useEffect(() => {
    if (state.status !== 'recording') return undefined
    startRecording()
    const timer = setTimeout(() => stopAtTimeLimit(), MAX_CLIP_DURATION_SEC * 1000)
    return () => clearTimeout(timer)
  }, [state])

  useEffect(() => {
    if (state.status !== 'stopping') return undefined
    if (recordingRef.current) recordingRef.current.end = measureEnd(recordingRef.current)
    handleRef.current?.stopRecording()
    // iOS ignores a stop that precedes its asynchronous start, so the stop is repeated. The timeout
    // sums the intervals, because the clock also advances while the app is suspended.
    let elapsedMs = 0
    const timer = setInterval(() => {
      elapsedMs += STOP_RETRY_INTERVAL_MS
      if (elapsedMs < STOP_TIMEOUT_MS) handleRef.current?.stopRecording()
      else reportStopTimeout()
    }, STOP_RETRY_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [handleRef, state])

  useInterruption(() => requestStop('interruption'))
  usePreventRemove(isCapturing(state), () => requestStop('user'))

  // The camera view unmounts while another screen covers it, and must report that it is ready again.
  useEffect(
    () => navigation.addListener('blur', () => dispatch({ type: 'cameraReleased' })),
    [dispatch, navigation],
  )

  return { viewKey, requestStop, resetRecorder }
}
