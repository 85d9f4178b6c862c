import { act, fireEvent, screen } from '@testing-library/react-native'

import { showToast } from '@/components/ui'
import { getCards } from '@/store/state/cardStore'
import { indexById } from '@/store/state/records'
import { buildCard, buildScheduledCard } from '@test/factories'
import { createFakeServices } from '@test/fakes/services'
import { navigateTo, pressButton, renderApp } from '@test/renderApp'

describe('UndoToast', () => {
  it('offers a deleted card again after a removed step is restored', async () => {
    const cards = [buildCard(), buildCard()]
    await renderApp({ cards })
    await navigateTo('CardDetail', { cardId: cards[0].id })
    await pressButton('More')
    await pressButton('Delete')
    await navigateTo('CardDetail', { cardId: cards[1].id })
    fireEvent(screen.getByLabelText('Step 1'), 'focus')
    await pressButton('Remove step 1')

    await pressButton('Undo')
    await pressButton('Undo')

    expect(getCards()).toEqual(indexById(cards))
  })

  it('stays when a later toast appears', async () => {
    const card = buildCard()
    await renderApp({ cards: [card] })
    await navigateTo('CardDetail', { cardId: card.id })
    await pressButton('More')
    await pressButton('Delete')

    await act(async () => showToast({ message: 'Caption copied' }))

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen()
  })

  it('stays beside a warning that the same action causes', async () => {
    const card = buildScheduledCard('2027-01-07T15:00', { reminderOffsetMin: 60 })
    const services = createFakeServices()
    services.permissions.store.setState({ notifications: 'blocked' })
    await renderApp({ cards: [card] }, services)
    await pressButton(/^Move to tomorrow/)
    await screen.findByText('Reminders are off')

    await pressButton('Undo')

    expect(getCards().get(card.id)).toEqual(card)
  })
})
