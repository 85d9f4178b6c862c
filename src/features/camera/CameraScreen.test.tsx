import { act, fireEvent, screen } from '@testing-library/react-native'

import type { FakePermissionStates } from '@dev/fakes/permissions'
import {
  CAMERA_CARD,
  createCameraServices,
  listClips,
  renderCamera,
  startRecording,
} from '@test/cameraActions'
import { buildTeleprompterPreferences } from '@test/factories'
import type { FakeServices } from '@test/fakes/services'
import { advanceTime, navigateTo, pressButton } from '@test/renderApp'

const WITH_COUNTDOWN = { preferences: buildTeleprompterPreferences({ countdownSec: 3 }) }

let services: FakeServices

beforeEach(() => {
  services = createCameraServices()
})

// Reanimated unregisters an unmounted frame callback on a timer, and starts no other until then.
afterEach(() => jest.advanceTimersByTimeAsync(0))

async function answerPrompts(answers: Partial<FakePermissionStates>) {
  services.permissions.store.setState(answers)
  await renderCamera(services)
  await pressButton('Continue')
  await advanceTime(0)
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
    await renderCamera(services)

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

    await startRecording()

    expect(getRecordings()).toEqual([{ facing: 'front', isMuted: false }])
  })

  it('is off after Record without sound', async () => {
    await answerPrompts({ microphone: 'willDeny' })
    await pressButton('Record without sound')

    await startRecording()

    expect(getRecordings()).toMatchObject([{ isMuted: true }])
  })

  it('is labelled as off after Record without sound', async () => {
    await answerPrompts({ microphone: 'willDeny' })

    await pressButton('Record without sound')

    expect(screen.getByText('No sound')).toBeOnTheScreen()
  })
})

describe('reminder alerts', () => {
  it('are off while the Camera is focused', async () => {
    await renderCamera(services)

    expect(services.notifications.areForegroundAlertsEnabled).toBe(false)
  })

  it('stay off when the Teleprompter replaces the Camera', async () => {
    services.permissions.store.setState({ camera: 'blocked' })
    await renderCamera(services)

    await pressButton('Use the teleprompter')
    await advanceTime(1000)

    expect(services.notifications.areForegroundAlertsEnabled).toBe(false)
  })

  it('are on again after Close', async () => {
    await renderCamera(services)

    await pressButton('Close')

    expect(services.notifications.areForegroundAlertsEnabled).toBe(true)
  })
})

describe('before a recording', () => {
  it('shows the current step', async () => {
    await renderCamera(services)

    expect(screen.getByText('Step 2 of 2 · Hands')).toBeOnTheScreen()
  })

  it('names the card', async () => {
    await renderCamera(services)

    expect(screen.getByText(CAMERA_CARD.title)).toBeOnTheScreen()
  })

  it('switches to the back camera', async () => {
    await renderCamera(services)

    await pressButton('Switch camera')

    expect(screen.getByLabelText('Picture from the back camera')).toBeOnTheScreen()
  })

  it('records nothing when the countdown is cancelled', async () => {
    await renderCamera(services, WITH_COUNTDOWN)
    await startRecording(2000)

    await pressButton('Cancel countdown')
    await advanceTime(3000)

    expect(getRecordings()).toEqual([])
  })

  it('releases the camera while another screen covers it', async () => {
    await renderCamera(services)

    await navigateTo('Privacy')

    expect(screen.queryByLabelText(/^Picture from/, { includeHiddenElements: true })).toBeNull()
  })

  it('starts an unavailable camera again on Retry', async () => {
    services.camera.store.setState({ failure: 'mount' })
    await renderCamera(services)
    services.camera.store.setState({ failure: 'none' })

    await pressButton('Retry')

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled()
  })
})

describe('during a recording', () => {
  it('starts the timer after the countdown', async () => {
    await renderCamera(services, WITH_COUNTDOWN)
    await startRecording(3000)

    await advanceTime(4100)

    expect(screen.getByRole('timer')).toHaveTextContent('0:04 / 3:00')
  })

  it('pauses the script during the countdown', async () => {
    await renderCamera(services, WITH_COUNTDOWN)
    await startRecording(3000)
    await advanceTime(2000)

    await pressButton('Stop recording')

    expect(listClips()).toMatchObject([{ state: 'review', endBlockIndex: 0 }])
  })

  it('pauses only the script when the script is activated', async () => {
    await renderCamera(services)
    await startRecording()

    fireEvent(screen.getByRole('region', { name: 'Script' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    })
    await advanceTime(5000)
    await pressButton('Stop recording')

    expect(listClips()).toMatchObject([{ durationSec: expect.closeTo(5.4, 0), endBlockIndex: 0 }])
  })

  it('keeps the take number', async () => {
    await renderCamera(services)

    await startRecording(1000)

    expect(screen.getByText(/Take 1$/)).toBeOnTheScreen()
  })

  it('shows no button but Stop', async () => {
    await renderCamera(services)

    await startRecording()

    expect(screen.getByRole('button')).toHaveAccessibleName('Stop recording')
  })

  it('warns ten seconds before the time limit', async () => {
    await renderCamera(services)

    await startRecording(170_000)

    expect(screen.getByText('Stops in 10 s')).toBeOnTheScreen()
  })
})
