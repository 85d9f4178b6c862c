import { screen } from '@testing-library/react-native'

import { getCards } from '@/store/state/cardStore'
import type { StoredData } from '@/store/storage/readStoredData'
import { buildBrand, buildCard, buildSecondBrand } from '@test/factories'
import {
  navigateTo,
  openTab,
  pressButton,
  pressRadio,
  pressTwice,
  renderApp,
  restartApp,
  user,
} from '@test/renderApp'

const EMPTY_MESSAGE = 'No cards yet — ask the chat for ideas'

async function renderLibrary(data?: Partial<StoredData>) {
  const services = await renderApp(data)
  await openTab('Library')
  return services
}

describe('New card', () => {
  it('adds a card with a title to the list as an idea', async () => {
    await renderLibrary()
    await pressButton('New card')

    await user.paste(screen.getByLabelText('Title'), 'Meet the team')
    await pressButton('Back')

    expect(screen.getByRole('button', { name: 'Meet the team, Idea' })).toBeOnTheScreen()
  })

  it('clears a filter that would hide the new card', async () => {
    await renderLibrary({ cards: [buildCard({ status: 'shot' }), buildCard()] })
    await pressRadio('Shot')
    await pressButton('New card')

    await user.paste(screen.getByLabelText('Title'), 'Meet the team')
    await pressButton('Back')

    expect(screen.getByRole('button', { name: 'Meet the team, Idea' })).toBeOnTheScreen()
  })

  it('gives the card the brand of the filter', async () => {
    const bakery = buildSecondBrand()
    await renderLibrary({ brands: [buildBrand(), bakery], cards: [buildCard()] })
    await navigateTo('Tabs', { screen: 'Library', params: { filters: { brandId: bakery.id } } })

    await pressButton('New card')

    expect(screen.getByRole('heading', { name: 'Corner Bakery' })).toBeOnTheScreen()
  })

  it('creates one card on a double tap', async () => {
    await renderLibrary()

    await pressTwice('New card')

    expect(getCards().size).toBe(1)
  })

  it('creates another card after a return to the Library', async () => {
    await renderLibrary()
    await pressButton('New card')
    await user.paste(screen.getByLabelText('Title'), 'Meet the team')
    await pressButton('Back')

    await pressButton('New card')

    expect(getCards().size).toBe(2)
  })

  it('offers no Undo for the deletion of an empty card', async () => {
    await renderLibrary()
    await pressButton('New card')

    await pressButton('More')
    await pressButton('Delete')

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen()
  })

  it('discards a card that is left empty', async () => {
    await renderLibrary()
    await pressButton('Write one myself')

    await pressButton('Back')

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen()
  })

  it('discards a card that is still empty when the process ends', async () => {
    const services = await renderLibrary()
    await pressButton('New card')

    await restartApp(services)
    await openTab('Library')

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen()
  })
})
