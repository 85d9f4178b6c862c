import { screen } from '@testing-library/react-native'

import { getCards } from '@/store/state/cardStore'
import { buildScheduledCard } from '@test/factories'
import {
  advanceTime,
  navigateTo,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  user,
} from '@test/renderApp'

const titleOnlyCard = buildScheduledCard('2027-01-12T10:00', {
  source: 'manual',
  favourite: true,
  hook: '',
  steps: [],
  script: '',
  caption: '',
  hashtags: [],
})

async function clearOnlyText() {
  const services = await renderApp({ cards: [titleOnlyCard] })
  await navigateTo('CardDetail', { cardId: titleOnlyCard.id })
  await user.clear(screen.getByLabelText('Title'))
  return services
}

describe('a card without text', () => {
  it('stays after Back when it existed before the visit', async () => {
    await clearOnlyText()

    await pressButton('Back')

    expect(getCards().get(titleOnlyCard.id)?.title).toBe('')
  })

  it('stays after a restart when it existed before the visit', async () => {
    const services = await clearOnlyText()
    await advanceTime(1000)

    await restartApp(services)

    expect(getCards().get(titleOnlyCard.id)?.title).toBe('')
  })

  it('stays when it is new and was made a favourite', async () => {
    await renderApp()
    await openTab('Library')
    await pressButton('Write one myself')
    await user.press(screen.getByRole('switch', { name: 'Favourite' }))

    await pressButton('Back')

    expect(getCards().size).toBe(1)
  })
})
