import { act, screen } from '@testing-library/react-native'

import { navigationRef } from '@/navigation/navigationRef'
import { getCards } from '@/store/state/cardStore'
import {
  CAMERA_CARD,
  createCameraServices,
  listClips,
  recordClip,
  renderCamera,
} from '@test/cameraActions'
import { buildSteps } from '@test/factories'
import type { FakeServices } from '@test/fakes/services'
import { advanceTime, navigateTo, openTab, pressButton, restartApp } from '@test/renderApp'

const card = { ...CAMERA_CARD, steps: buildSteps(['Wide', 'Hands']) }

let services: FakeServices

beforeEach(async () => {
  services = createCameraServices()
  await renderCamera(services, { cards: [card] })
  await recordClip()
})

// Reanimated unregisters an unmounted frame callback on a timer, and starts no other until then.
afterEach(() => jest.advanceTimersByTimeAsync(0))

function getTicks() {
  return getCards()
    .get(card.id)
    ?.steps.map(({ done }) => done)
}

function getSavedUris() {
  return services.mediaLibrary.store.getState().savedUris
}

describe('the review', () => {
  it('plays the take', () => {
    expect(screen.getByRole('button', { name: 'Pause the take' })).toBeOnTheScreen()
  })

  it('saves nothing while it is open', async () => {
    await advanceTime(5000)

    expect(getSavedUris()).toEqual([])
  })

  it.each<[string, () => Promise<unknown>]>([
    ['Keep', () => pressButton('Keep, next step')],
    ['Retake', () => pressButton('Retake')],
    ['back', () => act(async () => navigationRef.goBack())],
    ['the background', () => act(async () => services.lifecycle.setActive(false))],
    ['a deep link', () => navigateTo('Privacy')],
    ['termination', () => restartApp(services)],
  ])('saves the take when %s ends it', async (_cause, leaveReview) => {
    await leaveReview()
    await advanceTime(0)

    expect(getSavedUris()).toHaveLength(1)
  })

  it('offers no Discard once an interruption has saved the take', async () => {
    await act(async () => services.lifecycle.simulateForeground())

    expect(screen.queryByRole('button', { name: 'Discard' })).not.toBeOnTheScreen()
  })
})

describe('Keep, next step', () => {
  beforeEach(() => pressButton('Keep, next step'))

  it('ticks the step', () => {
    expect(getTicks()).toEqual([true, false])
  })

  it('stars the take', () => {
    expect(listClips()).toMatchObject([{ stepId: card.steps[0]?.id, isStarred: true }])
  })

  it('shows the next step', () => {
    expect(screen.getByText('Step 2 of 2 · Hands')).toBeOnTheScreen()
  })

  it('shows the card as partly filmed in the Library', async () => {
    await pressButton('Close')
    await openTab('Library')

    expect(screen.getByRole('button', { name: /1 of 2 steps filmed/ })).toBeOnTheScreen()
  })

  it('is followed by Keep, finish, which closes the Camera', async () => {
    await recordClip()

    await pressButton('Keep, finish')

    expect(navigationRef.getCurrentRoute()?.name).toBe('Home')
  })
})

describe('Keep, that was the whole video', () => {
  beforeEach(() => pressButton('Keep, that was the whole video'))

  it('ticks every step', () => {
    expect(getTicks()).toEqual([true, true])
  })

  it('stars the take under the whole video', () => {
    expect(listClips()).toMatchObject([{ stepId: null, isStarred: true }])
  })
})

describe('Retake', () => {
  beforeEach(() => pressButton('Retake'))

  it('leaves the take unstarred', () => {
    expect(listClips()).toMatchObject([{ isStarred: false }])
  })

  it('films the same step again', async () => {
    await recordClip()

    expect(screen.getByRole('heading', { name: 'Step 1 of 2 · Take 2' })).toBeOnTheScreen()
  })
})

describe('Discard', () => {
  beforeEach(() => pressButton('Discard'))

  it('keeps the take out of the photo library, also after a restart', async () => {
    await restartApp(services)

    expect(getSavedUris()).toEqual([])
  })

  it('leaves the card unshot', () => {
    expect(getCards().get(card.id)?.status).toBe('scripted')
  })

  it('returns to the review on Undo', async () => {
    await pressButton('Undo')

    expect(screen.getByRole('button', { name: 'Pause the take' })).toBeOnTheScreen()
  })

  it('saves the take on Undo after the Camera has closed', async () => {
    await pressButton('Close')

    await pressButton('Undo')

    expect(getSavedUris()).toHaveLength(1)
  })
})

describe('a failed save', () => {
  beforeEach(async () => {
    services.mediaLibrary.store.setState({ shouldFail: true })
    await pressButton('Keep, next step')
    services.mediaLibrary.store.setState({ shouldFail: false })
  })

  it('succeeds on Retry', async () => {
    await pressButton('Retry')

    expect(getSavedUris()).toHaveLength(1)
  })

  it('is shown although the notice of an earlier one was dismissed', async () => {
    services.mediaLibrary.store.setState({ shouldFail: true })
    await pressButton('Dismiss')
    await recordClip()

    await pressButton('Retake')

    expect(screen.getByText('2 takes not saved to Photos')).toBeOnTheScreen()
  })

  it('succeeds at the next launch', async () => {
    await restartApp(services)

    expect(getSavedUris()).toHaveLength(1)
  })
})
