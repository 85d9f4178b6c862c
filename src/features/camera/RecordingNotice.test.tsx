import { screen } from '@testing-library/react-native'

import { CAMERA_CARD, createCameraServices, recordClip, renderCamera } from '@test/cameraActions'
import { buildScript } from '@test/factories'
import { pressButton } from '@test/renderApp'

// Reanimated unregisters an unmounted frame callback on a timer, and starts no other until then.
afterEach(() => jest.advanceTimersByTimeAsync(0))

describe('the notice about a long script', () => {
  beforeEach(() =>
    renderCamera(createCameraServices(), { cards: [{ ...CAMERA_CARD, script: buildScript(50) }] }),
  )

  it('says that the script will not fit', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('This 3:20 script won’t fit in 3:00.')
  })

  it('closes on Dismiss', async () => {
    await pressButton('Dismiss')

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
  })

  it('stays closed after a take', async () => {
    await pressButton('Dismiss')
    await recordClip()

    await pressButton('Retake')

    expect(screen.queryByText(/won’t fit/)).not.toBeOnTheScreen()
  })

  it('fits the script within the time limit', async () => {
    await pressButton('Fit to 2:55')

    expect(screen.getByRole('button', { name: 'Speed, 171 wpm' })).toBeOnTheScreen()
  })
})
