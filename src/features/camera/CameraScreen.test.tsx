import { act, fireEvent, screen } from '@testing-library/react-native'
import { addSeconds } from 'date-fns/addSeconds'

import { navigationRef } from '@/navigation/navigationRef'
import { getCards } from '@/store/cardStore'
import { useClipStore } from '@/store/clipStore'
import type { StoredData } from '@/store/storage/readStoredData'
import type { FakePermissionStates } from '@dev/fakes/permissions'
import { NOW } from '@test/clock'
import { buildCard, buildProEntitlement, buildSteps } from '@test/factories'
import { createFakeServices, type FakeServices } from '@test/fakes/services'
import { advanceTime, navigateTo, pressButton, renderApp, restartApp } from '@test/renderApp'
import {
  buildScript,
  buildTeleprompterPreferences,
  GRANTED_PERMISSIONS,
} from '@test/shootFactories'

import { STOP_TIMEOUT_MS } from './useRecorder'

/** The script takes four seconds. */
const card = buildCard({
  hook: '',
  script: buildScript(1),
  steps: buildSteps(['Wide', 'Hands'], 1),
})
const WITH_COUNTDOWN = { preferences: buildTeleprompterPreferences({ countdownSec: 3 }) }

let services: FakeServices

beforeEach(() => {
  services = createFakeServices()
  services.permissions.store.setState(GRANTED_PERMISSIONS)
})

// Reanimated unregisters an unmounted frame callback on a timer, and starts no other until then.
afterEach(() => jest.advanceTimersByTimeAsync(0))

async function openCamera(data: Partial<StoredData> = {}) {
  const preferences = buildTeleprompterPreferences()
  await renderApp(
    { cards: [card], entitlement: buildProEntitlement(), preferences, ...data },
    services,
  )
  await navigateTo('Camera', { cardId: card.id })
}

async function answerPrompts(answers: Partial<FakePermissionStates>) {
  services.permissions.store.setState(answers)
  await openCamera()
  await pressButton('Continue')
  await advanceTime(0)
}

async function recordFor(durationMs: number) {
  await pressButton('Start recording')
  await advanceTime(durationMs)
}

async function recordClip() {
  await recordFor(2000)
  await pressButton('Stop recording')
  await advanceTime(0)
}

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

describe('acceptance check 9: camera permission', () => {
  it.each([
    ['camera', 'Camera access is off'],
    ['microphone', 'Microphone access is off'],
    ['photoLibrary', 'Photos access is off'],
  ])('explains a denied %s permission', async (name, expectedTitle) => {
    await answerPrompts({ [name]: 'willDeny' })

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
  })

  it('opens Settings for a permission that was denied earlier', async () => {
    services.permissions.store.setState({ camera: 'blocked' })
    await openCamera()

    await pressButton('Open Settings')

    expect(services.permissions.openSettings).toHaveBeenCalledTimes(1)
  })

  it('shows the camera on return from Settings with the permission', async () => {
    await answerPrompts({ camera: 'willDeny' })

    services.permissions.store.setState({ camera: 'granted' })
    await act(async () => services.lifecycle.simulateForeground())

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled()
  })
})

describe('sound', () => {
  it('is recorded when every prompt is accepted', async () => {
    await answerPrompts({ camera: 'willGrant', microphone: 'willGrant', photoLibrary: 'willGrant' })

    await recordFor(0)

    expect(getRecordings()).toEqual([{ facing: 'front', isMuted: false }])
  })

  it('is off, with a label, after Record without sound', async () => {
    await answerPrompts({ microphone: 'willDeny' })
    await pressButton('Record without sound')

    await recordFor(0)

    expect(getRecordings()).toMatchObject([{ isMuted: true }])
    expect(screen.getByText('No sound')).toBeOnTheScreen()
  })
})

describe('reminder alerts', () => {
  it('are off while the Camera is focused', async () => {
    await openCamera()

    expect(services.notifications.areForegroundAlertsEnabled).toBe(false)
  })

  it('stay off when the Teleprompter replaces the Camera', async () => {
    services.permissions.store.setState({ camera: 'blocked' })
    await openCamera()

    await pressButton('Use the teleprompter')
    await advanceTime(1000)

    expect(services.notifications.areForegroundAlertsEnabled).toBe(false)
  })

  it('are on again after Close', async () => {
    await openCamera()

    await pressButton('Close')

    expect(services.notifications.areForegroundAlertsEnabled).toBe(true)
  })
})

describe('before a recording', () => {
  it('shows the current step', async () => {
    await openCamera()

    expect(screen.getByText(/^Step 2 of 2 · Take 1/)).toBeOnTheScreen()
    expect(screen.getByText('Hands')).toBeOnTheScreen()
  })

  it('switches to the back camera', async () => {
    await openCamera()

    await pressButton('Switch camera')

    expect(screen.getByLabelText('Picture from the back camera')).toBeOnTheScreen()
  })

  it('says when the script will not fit', async () => {
    await openCamera({ cards: [{ ...card, script: buildScript(50) }] })

    expect(screen.getByRole('alert')).toHaveTextContent('This 3:20 script won’t fit in 3:00.')
  })

  it('fits a long script within the time limit', async () => {
    await openCamera({ cards: [{ ...card, script: buildScript(50) }] })

    await pressButton('Fit to 2:55')

    expect(screen.getByRole('button', { name: 'Speed, 171 wpm' })).toBeOnTheScreen()
  })

  it('records nothing when the countdown is cancelled', async () => {
    await openCamera(WITH_COUNTDOWN)
    await recordFor(2000)

    await pressButton('Cancel countdown')
    await advanceTime(3000)

    expect(getRecordings()).toEqual([])
  })

  it('releases the camera while another screen covers it', async () => {
    await openCamera()

    await navigateTo('Privacy')

    expect(screen.queryByLabelText(/^Picture from/, { includeHiddenElements: true })).toBeNull()
  })

  it('starts an unavailable camera again on Try again', async () => {
    services.camera.store.setState({ failure: 'mount' })
    await openCamera()
    services.camera.store.setState({ failure: 'none' })

    await pressButton('Try again')

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled()
  })
})

describe('during a recording', () => {
  it('starts the recording and the script together after the countdown', async () => {
    await openCamera(WITH_COUNTDOWN)
    await recordFor(3000)

    await advanceTime(4100)

    expect(screen.getByRole('timer')).toHaveTextContent('0:04 / 3:00')
    expect(screen.getByRole('button', { name: 'Restart script' })).toBeOnTheScreen()
  })

  it('pauses only the script when the script is activated', async () => {
    await openCamera()
    await recordFor(0)

    fireEvent(screen.getByRole('region', { name: 'Script' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    })
    await advanceTime(5000)

    expect(screen.getByRole('timer')).toHaveTextContent('0:05 / 3:00')
    expect(screen.queryByRole('button', { name: 'Restart script' })).not.toBeOnTheScreen()
  })

  it('keeps the take number', async () => {
    await openCamera()

    await recordFor(1000)

    expect(screen.getByText(/Take 1$/)).toBeOnTheScreen()
  })

  it('disables the camera switch', async () => {
    await openCamera()

    await recordFor(0)

    expect(screen.getByRole('button', { name: 'Switch camera' })).toBeDisabled()
  })

  it('warns ten seconds before the time limit', async () => {
    await openCamera()

    await recordFor(170_000)

    expect(screen.getByText('Stops in 10 s')).toBeOnTheScreen()
  })
})

describe('the end of a recording', () => {
  it.each<[string, () => Promise<unknown>]>([
    ['Stop', () => pressButton('Stop recording')],
    ['back', () => act(async () => navigationRef.goBack())],
    ['the background', () => act(async () => services.lifecycle.setActive(false))],
    ['a deep link', () => navigateTo('Privacy')],
    ['the system', () => act(async () => services.camera.endRecording())],
    ['a camera error', () => act(async () => reportCameraError())],
  ])('saves the clip when %s ends it', async (_cause, endRecording) => {
    await openCamera()
    await recordFor(2000)

    await endRecording()
    await advanceTime(0)

    expect([...useClipStore.getState().values()]).toMatchObject([
      { cardId: card.id, assetId: 'ph://asset-1', durationSec: expect.closeTo(2, 0) },
    ])
  })

  it('saves the clip at the time limit and says why it stopped', async () => {
    await openCamera()

    await recordFor(180_000)

    expect(getSavedUris()).toHaveLength(1)
    expect(screen.getByText('Recording stopped at the 3:00 limit.')).toBeOnTheScreen()
  })

  it('repeats a stop that the camera ignored after a double tap', async () => {
    services.camera.store.setState({ failure: 'stop' })
    await openCamera()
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
      await openCamera()

      await recordClip()
      await advanceTime(STOP_TIMEOUT_MS)

      expect(screen.getByRole('heading', { name: 'That take was not recorded' })).toBeOnTheScreen()
    },
  )

  it.each(['record', 'stop'] as const)(
    'keeps no clip when the camera fails to %s',
    async (failure) => {
      services.camera.store.setState({ failure })
      await openCamera()

      await recordClip()
      await advanceTime(STOP_TIMEOUT_MS)

      expect(useClipStore.getState().size).toBe(0)
    },
  )

  it('saves the file of a recording that the camera rejected', async () => {
    services.camera.store.setState({ failure: 'record' })
    await openCamera()
    await recordFor(2000)
    writeTemporaryFile()

    await act(async () => services.camera.endRecording())

    expect(screen.getByText('Saved to Photos')).toBeOnTheScreen()
  })

  it('saves the video on Retry after the process ended during the recording', async () => {
    await openCamera()
    await recordFor(2000)
    writeTemporaryFile()
    await restartApp(services)

    await pressButton('Retry')

    expect(await screen.findByText('1 take saved')).toBeOnTheScreen()
  })

  it('saves a file that arrives after the stop timeout', async () => {
    services.camera.store.setState({ failure: 'stop' })
    await openCamera()
    await recordClip()
    await advanceTime(STOP_TIMEOUT_MS)

    await act(async () => services.camera.endRecording())

    expect(screen.getByText('Saved to Photos')).toBeOnTheScreen()
  })
})

describe('review', () => {
  it('moves the card to shot', async () => {
    await openCamera()

    await recordClip()

    expect(getCards().get(card.id)?.status).toBe('shot')
  })

  it('plays the clip back', async () => {
    await openCamera()

    await recordClip()

    expect(screen.getByRole('button', { name: 'Pause the take' })).toBeOnTheScreen()
  })

  it('keeps the first clip after Retake', async () => {
    await openCamera()
    await recordClip()

    await pressButton('Retake')
    await recordClip()

    expect(screen.getByRole('heading', { name: 'Take 2 · 0:02' })).toBeOnTheScreen()
  })

  it('ticks the filmed step and returns to the camera on Next step', async () => {
    await openCamera({ cards: [{ ...card, steps: buildSteps(['Wide', 'Hands']) }] })
    await recordClip()

    await pressButton(/^Next step/)

    expect(screen.getByText('Step 2 of 2 · Take 2')).toBeOnTheScreen()
  })

  it('offers no next step after the last one', async () => {
    await openCamera()

    await recordClip()

    expect(screen.queryByRole('button', { name: /^Next step/ })).not.toBeOnTheScreen()
  })

  it('closes the Camera on Done', async () => {
    await openCamera()
    await recordClip()

    await pressButton('Done')

    expect(navigationRef.getCurrentRoute()?.name).toBe('Home')
  })
})

describe('a failed save', () => {
  beforeEach(async () => {
    services.mediaLibrary.store.setState({ shouldFail: true })
    await openCamera()
    await recordClip()
    services.mediaLibrary.store.setState({ shouldFail: false })
  })

  it('succeeds on Retry', async () => {
    await pressButton('Retry')

    expect(await screen.findByText('Saved to Photos')).toBeOnTheScreen()
  })

  it('succeeds on Retry from Home after a restart', async () => {
    await restartApp(services)

    await pressButton('Retry')

    expect(await screen.findByText('1 take saved')).toBeOnTheScreen()
  })
})

describe('when Pro expires during a recording', () => {
  beforeEach(async () => {
    const expiresAt = addSeconds(NOW, 30).toISOString()
    await openCamera({ entitlement: buildProEntitlement({ expiresAt, willRenew: false }) })
    await recordFor(70_000)
    await pressButton('Stop recording')
    await advanceTime(0)
  })

  it('saves the whole clip', () => {
    expect(screen.getByRole('heading', { name: 'Take 1 · 1:10' })).toBeOnTheScreen()
    expect(getSavedUris()).toHaveLength(1)
  })

  it('opens the Paywall instead of the next recording', async () => {
    await pressButton('Retake')

    await recordFor(0)

    expect(screen.getByRole('heading', { name: 'Hookline Pro' })).toBeOnTheScreen()
    expect(getRecordings()).toHaveLength(1)
  })
})
