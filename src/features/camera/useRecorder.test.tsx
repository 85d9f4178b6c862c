import { act, screen } from '@testing-library/react-native'
import { addSeconds } from 'date-fns/addSeconds'

import { navigationRef } from '@/navigation/navigationRef'
import { useClipStore } from '@/store/state/clipStore'
import {
  CAMERA_CARD,
  createCameraServices,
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

function writeTemporaryFile() {
  const temporaryFile = { uri: 'file:///cache/recording.mov', modifiedAtMs: Date.now() }
  jest.spyOn(services.clipFiles, 'listTemporaryFiles').mockReturnValue([temporaryFile])
}

function getSavedUris() {
  return services.mediaLibrary.store.getState().savedUris
}

function getRecordings() {
  return services.camera.store.getState().recordings
}

describe('the end of a recording', () => {
  it.each<[string, () => Promise<unknown>]>([
    ['Stop', () => pressButton('Stop recording')],
    ['back', () => act(async () => navigationRef.goBack())],
    ['the background', () => act(async () => services.lifecycle.setActive(false))],
    ['a deep link', () => navigateTo('Privacy')],
    ['the system', () => act(async () => services.camera.endRecording())],
    ['a camera error', () => act(async () => reportCameraError())],
  ])('saves the clip when %s ends it', async (_cause, endRecording) => {
    await renderCamera(services)
    await startRecording(2000)

    await endRecording()
    await advanceTime(0)

    expect([...useClipStore.getState().values()]).toMatchObject([
      { cardId: CAMERA_CARD.id, assetId: 'ph://asset-1', durationSec: expect.closeTo(2, 0) },
    ])
  })

  it('saves the clip at the time limit and says why it stopped', async () => {
    await renderCamera(services)

    await startRecording(180_000)

    expect(getSavedUris()).toHaveLength(1)
    expect(screen.getByText('Recording stopped at the 3:00 limit.')).toBeOnTheScreen()
  })

  it('repeats a stop that the camera ignored after a double tap', async () => {
    services.camera.store.setState({ failure: 'stop' })
    await renderCamera(services)
    await pressButton('Start recording')
    await pressButton('Stop recording')

    services.camera.store.setState({ failure: 'none' })
    await advanceTime(500)

    expect(getSavedUris()).toHaveLength(1)
  })

  it.each(['record', 'stop'] as const)(
    'shows an error when the camera fails to %s',
    async (failure) => {
      services.camera.store.setState({ failure })
      await renderCamera(services)

      await recordClip()
      await advanceTime(STOP_TIMEOUT_MS)

      expect(screen.getByRole('heading', { name: 'That take wasn’t recorded' })).toBeOnTheScreen()
    },
  )

  it.each(['record', 'stop'] as const)(
    'keeps no clip when the camera fails to %s',
    async (failure) => {
      services.camera.store.setState({ failure })
      await renderCamera(services)

      await recordClip()
      await advanceTime(STOP_TIMEOUT_MS)

      expect(useClipStore.getState().size).toBe(0)
    },
  )

  it('saves the file of a recording that the camera rejected', async () => {
    services.camera.store.setState({ failure: 'record' })
    await renderCamera(services)
    await startRecording(2000)
    writeTemporaryFile()

    await act(async () => services.camera.endRecording())

    expect(screen.getByText('Saved to Photos')).toBeOnTheScreen()
  })

  it('saves the video on Retry after the process ended during the recording', async () => {
    await renderCamera(services)
    await startRecording(2000)
    writeTemporaryFile()
    await restartApp(services)

    await pressButton('Retry')

    expect(await screen.findByText('1 take saved')).toBeOnTheScreen()
  })

  it('saves a file that arrives after the stop timeout', async () => {
    services.camera.store.setState({ failure: 'stop' })
    await renderCamera(services)
    await recordClip()
    await advanceTime(STOP_TIMEOUT_MS)

    await act(async () => services.camera.endRecording())

    expect(screen.getByText('Saved to Photos')).toBeOnTheScreen()
  })
})

describe('when Pro expires during a recording', () => {
  beforeEach(async () => {
    const expiresAt = addSeconds(NOW, 30).toISOString()
    await renderCamera(services, {
      entitlement: buildProEntitlement({ expiresAt, willRenew: false }),
    })
    await recordClip(70_000)
  })

  it('saves the whole clip', () => {
    expect(screen.getByRole('heading', { name: 'Take 1 · 1:10' })).toBeOnTheScreen()
    expect(getSavedUris()).toHaveLength(1)
  })

  it('opens the Paywall instead of the next recording', async () => {
    await pressButton('Retake')

    await startRecording()

    expect(screen.getByRole('heading', { name: 'Hookline Pro' })).toBeOnTheScreen()
    expect(getRecordings()).toHaveLength(1)
  })
})
