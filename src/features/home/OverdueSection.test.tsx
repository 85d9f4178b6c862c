import { screen } from '@testing-library/react-native'
import { millisecondsInMinute } from 'date-fns/constants'

import { getCards } from '@/store/state/cardStore'
import { buildScheduledCard, toTimestamp } from '@test/factories'
import { advanceTime, pressButton, renderApp } from '@test/renderApp'

const CARD = buildScheduledCard('2027-01-07T15:00', { title: 'Fringe mistakes' })

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name })
}

describe('an overdue shoot', () => {
  it('has its card count in the badge, where a long title cannot truncate it', async () => {
    await renderApp({ cards: [CARD, buildScheduledCard('2027-01-07T15:00', { shootOrder: 1 })] })

    expect(screen.getByText('2 videos due Thu 7 Jan')).toBeOnTheScreen()
  })
})

describe('Move to tomorrow', () => {
  it('keeps the time of day', async () => {
    await renderApp({ cards: [CARD] })

    await pressButton('Move to tomorrow: Fringe mistakes')

    expect(getButton('Next video · Tomorrow, 15:00, Fringe mistakes')).toBeOnTheScreen()
  })

  it('moves every card of the shoot', async () => {
    const secondCard = buildScheduledCard('2027-01-07T15:00', { shootOrder: 1 })
    await renderApp({ cards: [CARD, secondCard] })

    await pressButton('Move to tomorrow: Fringe mistakes and 1 more')

    expect(getCards().get(secondCard.id)?.scheduledAt).toBe(toTimestamp('2027-01-10T15:00'))
  })

  it('is reverted by Undo', async () => {
    await renderApp({ cards: [CARD] })
    await pressButton('Move to tomorrow: Fringe mistakes')

    await pressButton('Undo')

    expect(getButton('Fringe mistakes, Due Thu 7 Jan, 15:00')).toBeOnTheScreen()
  })

  it('offers to move a posting date that it passes', async () => {
    await renderApp({ cards: [{ ...CARD, postAt: toTimestamp('2027-01-10T09:00') }] })

    await pressButton('Move to tomorrow: Fringe mistakes')

    expect(screen.getByRole('checkbox', { name: /^Move 1 posting date too/ })).toBeChecked()
  })
})

describe('an overdue row', () => {
  it('can be marked as shot', async () => {
    await renderApp({ cards: [CARD] })

    await pressButton('More: Fringe mistakes')
    await pressButton('Mark as shot')

    expect(getButton(/^Fringe mistakes, Shot/)).toBeOnTheScreen()
  })

  it('leaves its schedule sheet open when a later shoot displaces it', async () => {
    const laterCards = ['2027-01-08T15:00', '2027-01-09T09:01'].map((localTime) =>
      buildScheduledCard(localTime),
    )
    await renderApp({ cards: [CARD, ...laterCards] })
    await pressButton('More: Fringe mistakes')
    await pressButton('Move shoot')

    await advanceTime(millisecondsInMinute)

    expect(getButton('Save')).toBeOnTheScreen()
  })

  it('is listed on request when it is beyond the first two', async () => {
    const cards = [3, 4, 5, 6, 7].map((day) => buildScheduledCard(`2027-01-0${day}T15:00`))
    await renderApp({ cards })

    await pressButton('3 more')

    expect(screen.getAllByText('Move to tomorrow')).toHaveLength(5)
  })
})
