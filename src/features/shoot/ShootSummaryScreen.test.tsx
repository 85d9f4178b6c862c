import { act, screen, within } from '@testing-library/react-native'

import { deleteCards, getCards } from '@/store/state/cardStore'
import {
  buildCard,
  buildProEntitlement,
  buildTeleprompterPreferences,
  GRANTED_PERMISSIONS,
} from '@test/factories'
import { createFakeServices } from '@test/fakes/services'
import { advanceTime, navigateTo, pressButton, renderApp } from '@test/renderApp'

const firstCard = buildCard({ title: 'First', hook: '', script: 'Rinse cool.' })
const secondCard = buildCard({ title: 'Second', hook: '', script: 'Wait two days before washing.' })

// Reanimated unregisters an unmounted frame callback on a timer, and starts no other until then.
afterEach(() => jest.advanceTimersByTimeAsync(0))

async function startShootAll(screenName: 'Teleprompter' | 'Camera') {
  const services = createFakeServices()
  services.permissions.store.setState(GRANTED_PERMISSIONS)
  await renderApp(
    {
      cards: [firstCard, secondCard],
      entitlement: buildProEntitlement(),
      preferences: buildTeleprompterPreferences(),
    },
    services,
  )
  await navigateTo(screenName, {
    cardId: firstCard.id,
    batchCardIds: [firstCard.id, secondCard.id],
  })
}

describe.each(['Teleprompter', 'Camera'] as const)('Shoot all in the %s', (screenName) => {
  it('opens the next card on Skip', async () => {
    await startShootAll(screenName)

    await pressButton('Skip')

    expect(screen.getByText('2 of 2')).toBeOnTheScreen()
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

  it('hides Skip during a recording', async () => {
    await startShootAll('Camera')

    await pressButton('Start recording')

    expect(screen.queryByRole('button', { name: 'Skip' })).not.toBeOnTheScreen()
  })

  it('keeps the chosen camera for the next card', async () => {
    await startShootAll('Camera')
    await pressButton('Switch camera')

    await pressButton('Skip')

    expect(screen.getByLabelText('Picture from the back camera')).toBeOnTheScreen()
  })

  it('leaves out a card that was deleted during the run', async () => {
    await startShootAll('Teleprompter')

    await act(async () => deleteCards((card) => card.id === secondCard.id))

    expect(screen.getByText('1 of 1')).toBeOnTheScreen()
  })
})

describe('the summary after one recorded and one skipped card', () => {
  beforeEach(async () => {
    await startShootAll('Camera')
    await pressButton('Start recording')
    await pressButton('Stop recording')
    await pressButton('Next video')
    await pressButton('Skip')
  })

  it('shows the totals', () => {
    expect(screen.getByText('1 of 2 videos shot · 1 take')).toBeOnTheScreen()
  })

  it('lists the skipped card as still to shoot', () => {
    const section = within(screen.getByLabelText('Still to shoot'))

    expect(section.getByRole('button', { name: /^Second/ })).toBeOnTheScreen()
  })
})
