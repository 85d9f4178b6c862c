import { act, screen } from '@testing-library/react-native'
import { addSeconds } from 'date-fns/addSeconds'

import { navigationRef } from '@/navigation/navigationRef'
import {
  createCameraServices,
  listClips,
  recordClip,
  renderCamera,
  startRecording,
} from '@test/cameraActions'
import { NOW } from '@test/clock'
import { buildProEntitlement } from '@test/factories'
import type { FakeServices } from '@test/fakes/services'
import { advanceTime, navigateTo, pressButton, restartApp } from '@test/renderApp'

import { STOP_TIMEOUT_MS } from './useRecorder'

let services: FakeServices

beforeEach(() => {
  services = createCameraServices()
})

// Reanimated unregisters an unmounted frame callback on a timer, and starts no other until then.
afterEach(() => jest.advanceTimersByTimeAsync(0))

function reportCameraError() {
  screen.UNSAFE_getByType(services.camera.RecorderView).props.onError(new Error('Session reset'))
}

/** Settles the oldest pending recording, without a request from the app. */
async function endRecording(failure: 'none' | 'record' | 'storage' = 'none') {
  services.camera.store.setState({ failure })
  await act(async () => services.camera.endRecording())
  await advanceTime(0)
}

describe('the end of a recording', () => {
  it.each<[string, string, () => Promise<unknown>]>([
    ['review', 'Stop', () => pressButton('Stop recording')],
    ['review', 'back', () => act(async () => navigationRef.goBack())],
    ['review', 'the system', () => endRecording()],
    ['review', 'full storage', () => endRecording('storage')],
    ['review', 'a camera error', () => act(async () => reportCameraError())],
    ['saved', 'the background', () => act(async () => services.lifecycle.setActive(false))],
    ['saved', 'a deep link', () => navigateTo('Privacy')],
    ['saved', 'termination', () => restartApp(services)],
  ])('leaves the clip in the state %s when %s ends it', async (state, _cause, interrupt) => {
    await renderCamera(services)
    await startRecording(2000)

    await interrupt()
    await advanceTime(0)

    expect(listClips()).toMatchObject([{ state, durationSec: expect.closeTo(2.4, 0) }])
  })

  it('keeps the whole clip at the time limit', async () => {
    await renderCamera(services)

    await startRecording(180_000)

    expect(listClips()).toMatchObject([{ durationSec: 180 }])
  })

  it('says when the time limit was the cause', async () => {
    await renderCamera(services)

    await startRecording(180_000)

    expect(screen.getByText('Recording stopped at the 3:00 limit.')).toBeOnTheScreen()
  })

  it('repeats a stop that the camera ignored', async () => {
    services.camera.store.setState({ failure: 'stop' })
    await renderCamera(services)
    await recordClip()

    services.camera.store.setState({ failure: 'none' })
    await advanceTime(500)

    expect(listClips()).toMatchObject([{ state: 'review' }])
  })
})

describe('a recording under one second', () => {
  beforeEach(async () => {
    await renderCamera(services)
    await recordClip(0)
  })

  it('leaves no clip', () => {
    expect(listClips()).toEqual([])
  })

  it('shows a message', () => {
    expect(screen.getByText('That was under a second, so it wasn’t kept.')).toBeOnTheScreen()
  })

  it('returns to the preview', () => {
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled()
  })
})

describe('a recording that wrote no file', () => {
  beforeEach(async () => {
    services.camera.store.setState({ failure: 'record' })
    await renderCamera(services)
    await recordClip()
  })

  it('shows an error', () => {
    expect(screen.getByRole('heading', { name: 'That take wasn’t recorded' })).toBeOnTheScreen()
  })

  it('leaves no clip', () => {
    expect(listClips()).toEqual([])
  })
})

describe('after the stop timeout', () => {
  beforeEach(async () => {
    services.camera.store.setState({ failure: 'stop' })
    await renderCamera(services)
    await recordClip()
    await advanceTime(STOP_TIMEOUT_MS)
  })

  it('says that the take may still arrive', () => {
    expect(screen.getByRole('heading', { name: 'Still finishing that take' })).toBeOnTheScreen()
  })

  it('gives a late file the duration at the stop', async () => {
    await endRecording()

    expect(listClips()).toMatchObject([{ state: 'review', durationSec: expect.closeTo(2.4, 0) }])
  })

  it('reviews a file that arrives after Retry', async () => {
    await pressButton('Retry')

    await endRecording()

    expect(screen.getByRole('heading', { name: 'Step 2 of 2 · Take 1' })).toBeOnTheScreen()
  })

  it('saves a file that arrives after the Camera has closed', async () => {
    await pressButton('Close')

    await endRecording()

    expect(listClips()).toMatchObject([{ state: 'saved' }])
  })

  it('saves the file at the next launch when it never arrives', async () => {
    await restartApp(services)

    expect(listClips()).toMatchObject([{ state: 'saved' }])
  })

  it.each(['none', 'record'] as const)(
    'continues the next recording when the abandoned one settles with the failure "%s"',
    async (failure) => {
      await pressButton('Retry')
      await startRecording(2000)

      await endRecording(failure)

      expect(screen.getByRole('button', { name: 'Stop recording' })).toBeEnabled()
    },
  )
})

describe('when Pro expires during a recording', () => {
  beforeEach(async () => {
    const expiresAt = addSeconds(NOW, 30).toISOString()
    await renderCamera(services, {
      entitlement: buildProEntitlement({ expiresAt, willRenew: false }),
    })
    await recordClip(70_000)
    await pressButton('Retake')
  })

  it('saves the whole clip', () => {
    expect(listClips()).toMatchObject([{ state: 'saved', durationSec: expect.closeTo(70.4, 0) }])
  })

  it('opens the Paywall instead of the next recording', async () => {
    await startRecording()

    expect(navigationRef.getCurrentRoute()?.name).toBe('Paywall')
  })
})
