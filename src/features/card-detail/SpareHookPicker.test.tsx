import { screen } from '@testing-library/react-native'

import type { VideoCard } from '@/domain/cards/card'
import { getCards } from '@/store/state/cardStore'
import { buildCard } from '@test/factories'
import { navigateTo, pressButton, renderApp } from '@test/renderApp'

async function renderCard(overrides: Partial<VideoCard>) {
  const card = buildCard(overrides)
  await renderApp({ cards: [card] })
  await navigateTo('CardDetail', { cardId: card.id })
  return card
}

describe('SpareHookPicker', () => {
  it('swaps a spare hook with the hook', async () => {
    const { id } = await renderCard({ hook: 'First', spareHooks: ['Second', 'Third'] })
    await pressButton('2 other hooks')

    await pressButton('Third')

    expect(getCards().get(id)).toMatchObject({ hook: 'Third', spareHooks: ['Second', 'First'] })
  })

  it('does not keep a blank hook', async () => {
    const { id } = await renderCard({ hook: ' ', spareHooks: ['Second'] })
    await pressButton('1 other hook')

    await pressButton('Second')

    expect(getCards().get(id)?.spareHooks).toEqual([])
  })

  it('is hidden without spare hooks', async () => {
    await renderCard({ spareHooks: [] })

    expect(screen.queryByRole('button', { name: /other hook/ })).not.toBeOnTheScreen()
  })
})
