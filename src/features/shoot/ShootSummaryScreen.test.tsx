import { act, screen, within } from '@testing-library/react-native'

import { deleteCards, getCards } from '@/store/state/cardStore'
import type { StoredData } from '@/store/storage/readStoredData'
import { createCameraServices, recordClip } from '@test/cameraActions'
import {
  buildCard,
  buildClip,
  buildProEntitlement,
  buildTeleprompterPreferences,
} from '@test/factories'
import { advanceTime, navigateTo, pressButton, renderApp } from '@test/renderApp'

const firstCard = buildCard({ title: 'First', hook: '', script: 'Rinse cool.' })
const secondCard = buildCard({ title: 'Second', hook: '', script: 'Wait two days before washing.' })

// Reanimated unregisters an unmounted frame callback on a timer, and starts no other until then.
afterEach(() => jest.advanceTimersByTimeAsync(0))

async function startShootAll(
  screenName: 'Teleprompter' | 'Camera',
  data: Partial<StoredData> = {},
) {
  const services = createCameraServices()
  await renderApp(
    {
      cards: [firstCard, secondCard],
      entitlement: buildProEntitlement(),
      preferences: buildTeleprompterPreferences(),
      ...data,
    },
    services,
  )
  await navigateTo(screenName, {
    cardId: firstCard.id,
    batchCardIds: [firstCard.id, secondCard.id],
  })
  return services
}

describe.each(['Teleprompter', 'Camera'] as const)('Shoot all in the %s', (screenName) => {
  it('opens the next card on Skip', async () => {
    await startShootAll(screenName)

    await pressButton('Skip video')

    expect(screen.getByText(secondCard.script)).toBeOnTheScreen()
  })

  it('returns to a skipped card', async () => {
    await startShootAll(screenName)
    await pressButton('Skip video')

    await pressButton('Previous video')

    expect(screen.getByText(/^Video 1 of 2/)).toBeOnTheScreen()
  })

  it('continues after the current card was deleted', async () => {
    await startShootAll(screenName)
    await act(async () => deleteCards((card) => card.id === firstCard.id))

    await pressButton('Next video')

    expect(screen.getByText(secondCard.script)).toBeOnTheScreen()
  })
})

describe('Shoot all', () => {
  it('marks the card as shot on Next video at the end of its script', async () => {
    await startShootAll('Teleprompter')
    await pressButton('Play')
    await advanceTime(1000)

    await pressButton('Next video')

    expect(getCards().get(firstCard.id)?.status).toBe('shot')
  })

  it('marks a card without a script or steps as shot', async () => {
    await startShootAll('Teleprompter', { cards: [{ ...firstCard, script: '', steps: [] }] })

    await pressButton('Mark as shot')

    expect(getCards().get(firstCard.id)?.status).toBe('shot')
  })

  it('hides Skip during a recording', async () => {
    await startShootAll('Camera')

    await pressButton('Start recording')

    expect(screen.queryByRole('button', { name: 'Skip video' })).not.toBeOnTheScreen()
  })

  it('keeps the chosen camera for the next card', async () => {
    await startShootAll('Camera')
    await pressButton('Switch camera')

    await pressButton('Skip video')

    expect(screen.getByLabelText('Picture from the back camera')).toBeOnTheScreen()
  })

  it('leaves out a card that was deleted during the run', async () => {
    await startShootAll('Teleprompter')

    await act(async () => deleteCards((card) => card.id === secondCard.id))

    expect(screen.getByText('Video 1 of 1')).toBeOnTheScreen()
  })
})

describe('the summary', () => {
  async function filmFirstAndSkipSecond() {
    await recordClip()
    await pressButton('Keep, that was the whole video')
    await pressButton('Skip video')
  }

  function getRow(sectionTitle: string) {
    return within(screen.getByLabelText(sectionTitle)).getByRole('button')
  }

  it('counts only the takes of this run', async () => {
    await startShootAll('Camera', { clips: [buildClip(firstCard.id)] })

    await filmFirstAndSkipSecond()

    expect(screen.getByText('1 of 2 videos filmed · 1 take')).toBeOnTheScreen()
  })

  it('lists a skipped card as still to shoot', async () => {
    await startShootAll('Camera')

    await filmFirstAndSkipSecond()

    expect(getRow('Still to shoot')).toHaveAccessibleName(/^Second/)
  })

  it.each([
    ['slow', () => new Promise<string>(() => undefined)],
    ['failing', () => Promise.reject(new Error('No space left on device'))],
  ])('lists a card as filmed while its save is %s', async (_description, saveVideo) => {
    const { mediaLibrary } = await startShootAll('Camera')
    jest.spyOn(mediaLibrary, 'saveVideo').mockImplementation(saveVideo)

    await filmFirstAndSkipSecond()

    expect(getRow('Filmed, not saved yet')).toHaveAccessibleName(/^First/)
  })

  it('lists a partly filmed card under Finish filming', async () => {
    await startShootAll('Camera')
    await recordClip()
    await pressButton('Keep, next step')

    await pressButton('Next video')
    await pressButton('Skip video')

    expect(getRow('Finish filming')).toHaveAccessibleName(/^First/)
  })

  it('opens the skipped cards on Shoot the rest', async () => {
    await startShootAll('Camera')
    await filmFirstAndSkipSecond()

    await pressButton('Shoot the rest')

    expect(screen.getByText(secondCard.script)).toBeOnTheScreen()
  })
})
