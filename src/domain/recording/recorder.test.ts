import { getElapsedSec, reduceRecorder, type RecorderEvent, type RecorderState } from './recorder'

const STATES = {
  preparing: { status: 'preparing' },
  ready: { status: 'ready' },
  countdown: { status: 'countdown' },
  recording: { status: 'recording', startedAtMs: 1000 },
  stopping: { status: 'stopping', durationSec: 8, stopReason: 'user' },
  review: { status: 'review', clipId: 'clip', stopReason: 'user' },
  failed: { status: 'failed', failure: 'camera' },
} satisfies Record<RecorderState['status'], RecorderState>

const EVENTS = {
  cameraReady: { type: 'cameraReady' },
  cameraReleased: { type: 'cameraReleased' },
  startWithCountdown: { type: 'startRequested', hasCountdown: true, nowMs: 1000 },
  startWithoutCountdown: { type: 'startRequested', hasCountdown: false, nowMs: 1000 },
  countdownEnded: { type: 'countdownEnded', nowMs: 1000 },
  stopRequested: { type: 'stopRequested', stopReason: 'user', nowMs: 9000 },
  completed: { type: 'completed', clipId: 'clip', nowMs: 9500 },
  discarded: { type: 'discarded' },
  reviewRequested: { type: 'reviewRequested', clipId: 'clip' },
  cameraFailed: { type: 'failed', failure: 'camera' },
  recordingFailed: { type: 'failed', failure: 'recording' },
  reset: { type: 'reset' },
} satisfies Record<string, RecorderEvent>

const INTERRUPTED_REVIEW: RecorderState = { ...STATES.review, stopReason: 'interruption' }
const FAILED_RECORDING: RecorderState = { status: 'failed', failure: 'recording' }

const TRANSITIONS: [keyof typeof STATES, keyof typeof EVENTS, RecorderState][] = [
  ['preparing', 'cameraReady', STATES.ready],
  ['preparing', 'cameraFailed', STATES.failed],
  ['preparing', 'reviewRequested', STATES.review],
  ['ready', 'reviewRequested', STATES.review],
  ['ready', 'startWithCountdown', STATES.countdown],
  ['ready', 'startWithoutCountdown', STATES.recording],
  ['ready', 'cameraReleased', STATES.preparing],
  ['ready', 'cameraFailed', STATES.failed],
  ['countdown', 'countdownEnded', STATES.recording],
  ['countdown', 'stopRequested', STATES.ready],
  ['countdown', 'cameraReleased', STATES.preparing],
  ['countdown', 'cameraFailed', STATES.failed],
  ['recording', 'stopRequested', STATES.stopping],
  ['recording', 'completed', INTERRUPTED_REVIEW],
  ['recording', 'cameraFailed', STATES.failed],
  ['recording', 'recordingFailed', FAILED_RECORDING],
  ['recording', 'discarded', STATES.preparing],
  ['stopping', 'discarded', STATES.preparing],
  ['stopping', 'completed', STATES.review],
  ['stopping', 'cameraFailed', STATES.failed],
  ['stopping', 'recordingFailed', FAILED_RECORDING],
  ['review', 'reset', STATES.preparing],
  ['failed', 'completed', INTERRUPTED_REVIEW],
  ['failed', 'reset', STATES.preparing],
]

describe('reduceRecorder', () => {
  it.each(TRANSITIONS)('goes from %s on %s to %j', (status, eventName, expectedState) => {
    expect(reduceRecorder(STATES[status], EVENTS[eventName])).toEqual(expectedState)
  })

  describe.each(Object.values(STATES))('in $status', (state) => {
    const otherEvents = Object.entries(EVENTS).filter(([name]) =>
      TRANSITIONS.every(([status, eventName]) => status !== state.status || eventName !== name),
    )

    it.each(otherEvents)('ignores %s', (_name, event) => {
      expect(reduceRecorder(state, event)).toBe(state)
    })
  })

  it('gives the time limit as the reason when the camera ends a full-length recording', () => {
    const state = reduceRecorder(STATES.recording, { ...EVENTS.completed, nowMs: 181_000 })

    expect(state).toMatchObject({ status: 'review', stopReason: 'timeLimit' })
  })
})

describe('getElapsedSec', () => {
  it('never exceeds the time limit', () => {
    expect(getElapsedSec(0, 500_000)).toBe(180)
  })

  it('returns 0 when the clock has moved backwards', () => {
    expect(getElapsedSec(5000, 1000)).toBe(0)
  })
})
