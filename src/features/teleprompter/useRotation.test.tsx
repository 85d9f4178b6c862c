import { screen } from '@testing-library/react-native'

import { createFakeServices } from '@test/fakes/services'
import { navigateTo, pressButton, renderApp } from '@test/renderApp'
import { TELEPROMPTER_CARD as card, renderTeleprompter } from '@test/teleprompterActions'

async function renderInLandscape() {
  const { orientation } = await renderTeleprompter()
  await pressButton('Rotate')
  return () => orientation.store.getState().orientation
}

describe('Rotate', () => {
  it('locks the window to landscape', async () => {
    const getOrientation = await renderInLandscape()

    expect(getOrientation()).toBe('landscape')
  })

  it.each(['Rotate', 'Close', 'Edit script'])('returns to portrait on %s', async (buttonName) => {
    const getOrientation = await renderInLandscape()

    await pressButton(buttonName)

    expect(getOrientation()).toBe('portrait')
  })

  it('returns to portrait when another screen covers the Teleprompter', async () => {
    const getOrientation = await renderInLandscape()

    await navigateTo('Privacy')

    expect(getOrientation()).toBe('portrait')
  })

  it('returns to landscape after an edit', async () => {
    const getOrientation = await renderInLandscape()
    await pressButton('Edit script')

    await pressButton('Done')

    expect(getOrientation()).toBe('landscape')
  })

  it('is not offered where the system ignores a lock', async () => {
    const services = createFakeServices()
    services.orientation.store.setState({ canLock: false })
    await renderApp({ cards: [card] }, services)

    await navigateTo('Teleprompter', { cardId: card.id })

    expect(screen.queryByRole('button', { name: 'Rotate' })).not.toBeOnTheScreen()
  })
})
