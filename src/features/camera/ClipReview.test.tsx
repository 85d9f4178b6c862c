import { screen } from '@testing-library/react-native'

import { navigationRef } from '@/navigation/navigationRef'
import { getCards } from '@/store/state/cardStore'
import { CAMERA_CARD, createCameraServices, recordClip, renderCamera } from '@test/cameraActions'
import { buildSteps } from '@test/factories'
import type { FakeServices } from '@test/fakes/services'
import { pressButton, restartApp } from '@test/renderApp'

let services: FakeServices

beforeEach(() => {
  services = createCameraServices()
})

// Reanimated unregisters an unmounted frame callback on a timer, and starts no other until then.
afterEach(() => jest.advanceTimersByTimeAsync(0))

describe('review', () => {
  it('moves the card to shot', async () => {
    await renderCamera(services)

    await recordClip()

    expect(getCards().get(CAMERA_CARD.id)?.status).toBe('shot')
  })

  it('plays the clip back', async () => {
    await renderCamera(services)

    await recordClip()

    expect(screen.getByRole('button', { name: 'Pause the take' })).toBeOnTheScreen()
  })

  it('keeps the first clip after Retake', async () => {
    await renderCamera(services)
    await recordClip()

    await pressButton('Retake')
    await recordClip()

    expect(screen.getByRole('heading', { name: 'Take 2 · 0:02' })).toBeOnTheScreen()
  })

  it('ticks the filmed step and returns to the camera on Next step', async () => {
    await renderCamera(services, {
      cards: [{ ...CAMERA_CARD, steps: buildSteps(['Wide', 'Hands']) }],
    })
    await recordClip()

    await pressButton(/^Next step/)

    expect(screen.getByText('Step 2 of 2 · Take 2')).toBeOnTheScreen()
  })

  it('offers no next step after the last one', async () => {
    await renderCamera(services)

    await recordClip()

    expect(screen.queryByRole('button', { name: /^Next step/ })).not.toBeOnTheScreen()
  })

  it('closes the Camera on Done', async () => {
    await renderCamera(services)
    await recordClip()

    await pressButton('Done')

    expect(navigationRef.getCurrentRoute()?.name).toBe('Home')
  })
})

describe('a failed save', () => {
  beforeEach(async () => {
    services.mediaLibrary.store.setState({ shouldFail: true })
    await renderCamera(services)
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
