export const MIN_CLIP_DURATION_SEC = 1
export const MAX_CLIP_DURATION_SEC = 180
export const TIME_LIMIT_WARNING_SEC = 10

export type StopReason = 'user' | 'timeLimit' | 'interruption'
export type RecorderFailure = 'camera' | 'recording' | 'stopTimeout'

export type RecorderState =
  | { status: 'preparing' }
  | { status: 'ready' }
  | { status: 'countdown' }
  | { status: 'recording'; startedAtMs: number }
  | { status: 'stopping'; durationSec: number; stopReason: StopReason }
  | { status: 'review'; clipId: string; stopReason: StopReason }
  | { status: 'failed'; failure: RecorderFailure }

export type RecorderEvent =
  | { type: 'cameraReady' }
  | { type: 'cameraReleased' }
  | { type: 'startRequested'; hasCountdown: boolean; nowMs: number }
  | { type: 'countdownEnded'; nowMs: number }
  | { type: 'stopRequested'; stopReason: StopReason; nowMs: number }
  | { type: 'completed'; clipId: string; nowMs: number }
  | { type: 'discarded' }
  | { type: 'reviewRequested'; clipId: string }
  | { type: 'failed'; failure: RecorderFailure }
  | { type: 'reset' }

export const INITIAL_RECORDER_STATE: RecorderState = { status: 'preparing' }

/** Returns the next state. An event that does not apply, such as a second tap, changes nothing. */
export function reduceRecorder(state: RecorderState, event: RecorderEvent): RecorderState {
  switch (event.type) {
    case 'cameraReady':
      return state.status === 'preparing' ? { status: 'ready' } : state
    case 'cameraReleased':
      if (state.status !== 'ready' && state.status !== 'countdown') return state
      return INITIAL_RECORDER_STATE
    case 'startRequested':
      if (state.status !== 'ready') return state
      if (event.hasCountdown) return { status: 'countdown' }
      return { status: 'recording', startedAtMs: event.nowMs }
    case 'countdownEnded':
      if (state.status !== 'countdown') return state
      return { status: 'recording', startedAtMs: event.nowMs }
    case 'stopRequested':
      if (state.status === 'countdown') return { status: 'ready' }
      if (state.status !== 'recording') return state
      return {
        status: 'stopping',
        durationSec: getElapsedSec(state.startedAtMs, event.nowMs),
        stopReason: event.stopReason,
      }
    case 'completed':
      // A file can still arrive after the stop timeout or a camera error.
      if (!isCapturing(state) && state.status !== 'failed') return state
      return {
        status: 'review',
        clipId: event.clipId,
        stopReason: getStopReason(state, event.nowMs),
      }
    case 'discarded':
      return isCapturing(state) ? INITIAL_RECORDER_STATE : state
    case 'reviewRequested':
      return isIdle(state) ? { status: 'review', clipId: event.clipId, stopReason: 'user' } : state
    case 'failed':
      if (event.failure !== 'camera' && !isCapturing(state)) return state
      if (isFinished(state)) return state
      return { status: 'failed', failure: event.failure }
    case 'reset':
      return isFinished(state) ? INITIAL_RECORDER_STATE : state
  }
}

/** Whether the preview is waiting for the user to start a recording. */
export function isIdle({ status }: RecorderState): boolean {
  return status === 'preparing' || status === 'ready'
}

/** Whether the camera is writing a file, which unmounting it would lose. */
export function isCapturing({ status }: RecorderState): boolean {
  return status === 'recording' || status === 'stopping'
}

export function getElapsedSec(startedAtMs: number, nowMs: number): number {
  return Math.min(MAX_CLIP_DURATION_SEC, Math.max(0, nowMs - startedAtMs) / 1000)
}

function isFinished({ status }: RecorderState): boolean {
  return status === 'review' || status === 'failed'
}

function getStopReason(state: RecorderState, nowMs: number): StopReason {
  if (state.status === 'stopping') return state.stopReason
  if (state.status === 'failed' && state.failure === 'stopTimeout') return 'user'
  const isAtLimit =
    state.status === 'recording' &&
    getElapsedSec(state.startedAtMs, nowMs) === MAX_CLIP_DURATION_SEC
  return isAtLimit ? 'timeLimit' : 'interruption'
}
