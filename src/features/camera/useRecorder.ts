import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useEffectEvent, useReducer, useRef, type RefObject } from 'react'

import { triggerHaptic } from '@/components/ui'
import type { Clip } from '@/domain/clips/clip'
import { findTemporaryFile } from '@/domain/clips/temporaryFile'
import {
  getElapsedSec,
  INITIAL_RECORDER_STATE,
  isCapturing,
  MAX_CLIP_DURATION_SEC,
  reduceRecorder,
  type RecorderEvent,
  type RecorderState,
  type StopReason,
} from '@/domain/recording/recorder'
import { useInterruption } from '@/features/shoot'
import type { RecorderHandle } from '@/services/camera'
import { useServices } from '@/services/ServicesContext'
import { finishClip, saveClip, startClip } from '@/store/state/clipSaveStore'
import { removeClip } from '@/store/state/clipStore'

export const STOP_TIMEOUT_MS = 10_000
const STOP_RETRY_INTERVAL_MS = 250

export interface Recorder {
  state: RecorderState
  dispatch: (event: RecorderEvent) => void
  /** Stops a recording or cancels its countdown. */
  requestStop: (stopReason: StopReason) => void
}

/** Runs the recorder's state machine: each effect makes the camera calls of one state. */
export function useRecorder(cardId: string, handleRef: RefObject<RecorderHandle | null>): Recorder {
  const navigation = useNavigation()
  const services = useServices()
  const [state, dispatch] = useReducer(reduceRecorder, INITIAL_RECORDER_STATE)
  const unfinishedClipRef = useRef<Clip>(null)

  function requestStop(stopReason: StopReason): void {
    dispatch({ type: 'stopRequested', stopReason, nowMs: Date.now() })
  }

  /** The one completion path, whatever ended the recording. */
  const completeRecording = useEffectEvent(async (uri: string, unfinishedClip: Clip) => {
    unfinishedClipRef.current = null
    const nowMs = Date.now()
    const startedAtMs = Date.parse(unfinishedClip.recordedAt)
    const durationSec =
      state.status === 'stopping' ? state.durationSec : getElapsedSec(startedAtMs, nowMs)
    const clip = finishClip(services, unfinishedClip, { uri, durationSec })
    dispatch({ type: 'completed', clipId: clip.id, nowMs })
    const result = await saveClip(services, clip)
    triggerHaptic(result === 'saved' ? 'success' : 'error')
  })

  /** Android rejects when storage runs out, although its file holds the video up to then. */
  const recoverUri = useEffectEvent((error: unknown, unfinishedClip: Clip) => {
    const file = findTemporaryFile(unfinishedClip, services.clipFiles.listTemporaryFiles())
    if (file === undefined) throw error
    services.reportError(error)
    return file.uri
  })

  const failRecording = useEffectEvent((error: unknown) => {
    services.reportError(error)
    if (unfinishedClipRef.current) removeClip(unfinishedClipRef.current)
    dispatch({ type: 'failed', failure: 'recording' })
  })

  const stopAtTimeLimit = useEffectEvent(() => requestStop('timeLimit'))

  useEffect(() => {
    if (state.status !== 'recording') return undefined
    const clip = startClip(cardId)
    unfinishedClipRef.current = clip
    handleRef.current
      ?.startRecording(MAX_CLIP_DURATION_SEC)
      .catch((error: unknown) => recoverUri(error, clip))
      .then((uri) => completeRecording(uri, clip))
      .catch((error: unknown) => failRecording(error))
    const timer = setTimeout(() => stopAtTimeLimit(), MAX_CLIP_DURATION_SEC * 1000)
    return () => clearTimeout(timer)
  }, [cardId, handleRef, state])

  useEffect(() => {
    if (state.status !== 'stopping') return undefined
    handleRef.current?.stopRecording()
    // iOS ignores a stop that precedes its asynchronous start, so the stop is repeated. The timeout
    // sums the intervals, because the clock also advances while the app is suspended.
    let elapsedMs = 0
    const timer = setInterval(() => {
      elapsedMs += STOP_RETRY_INTERVAL_MS
      if (elapsedMs < STOP_TIMEOUT_MS) handleRef.current?.stopRecording()
      else failRecording(new Error(`Recording did not stop within ${STOP_TIMEOUT_MS} ms`))
    }, STOP_RETRY_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [handleRef, state])

  useInterruption(() => requestStop('interruption'))
  usePreventRemove(isCapturing(state), () => requestStop('user'))

  // The camera view unmounts while another screen covers it, and must report that it is ready again.
  useEffect(
    () => navigation.addListener('blur', () => dispatch({ type: 'cameraReleased' })),
    [navigation],
  )

  return { state, dispatch, requestStop }
}
