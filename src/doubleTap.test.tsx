import { screen } from '@testing-library/react-native'

import { getCards, useCardStore } from '@/store/state/cardStore'
import { listRecords } from '@/store/state/records'
import { buildCard, buildScheduledCard, buildTeleprompterPreferences } from '@test/factories'
import { advanceTime, navigateTo, openTab, pressButton, renderApp } from '@test/renderApp'
import { doubleTap, tap } from '@test/touch'

const card = buildScheduledCard('2027-01-12T10:00', { hashtags: ['#hair', '#salon'] })

function getButton(name: string | RegExp) {
  return screen.getAllByRole('button', { name })[0]
}

async function openCard() {
  await renderApp({ cards: [card] })
  await navigateTo('CardDetail', { cardId: card.id })
}

async function startShootAll() {
  const cards = Array.from({ length: 3 }, () => buildCard({ hook: '', script: 'Rinse cool.' }))
  const batchCardIds = cards.map(({ id }) => id)
  await renderApp({ cards, preferences: buildTeleprompterPreferences() })
  await navigateTo('Teleprompter', { cardId: batchCardIds[0], batchCardIds })
}

// Reanimated unregisters an unmounted frame callback on a timer, and starts no other until then.
afterEach(() => advanceTime(0))

describe('a double tap', () => {
  it('on Move to tomorrow moves one shoot', async () => {
    const cards = ['2027-01-06T15:00', '2027-01-07T15:00'].map((time) => buildScheduledCard(time))
    await renderApp({ cards })

    await doubleTap(getButton(/^Move to tomorrow/), () => getButton(/^Move to tomorrow/))

    const days = listRecords(useCardStore).map(({ scheduledAt }) => scheduledAt?.slice(0, 10))
    expect(days.filter((day) => day === '2027-01-10')).toHaveLength(1)
  })

  it('on Skip video skips one card', async () => {
    await startShootAll()

    await doubleTap(getButton('Skip video'), () => getButton('Skip video'))

    expect(screen.getByText(/^Video 2 of 3/)).toBeOnTheScreen()
  })

  it('on Next video does not turn Mirror on', async () => {
    await startShootAll()
    await pressButton('Play')
    await advanceTime(1000)

    await doubleTap(getButton('Next video'), () => screen.getByRole('switch', { name: 'Mirror' }))

    expect(screen.getByRole('switch', { name: 'Mirror' })).not.toBeChecked()
  })

  it('on a hashtag removes one', async () => {
    await openCard()
    await pressButton(/^Edit hashtags/)

    await doubleTap(getButton('Remove #hair'), () => getButton('Remove #salon'))

    expect(getCards().get(card.id)?.hashtags).toEqual(['#salon'])
  })

  it('on a reminder does not select the day behind its sheet', async () => {
    await openCard()
    await pressButton(/^Shoot on/)
    const otherDay = screen.getByRole('radio', { name: /^Wednesday 20 January/ })
    await pressButton(/^Reminder/)

    await doubleTap(screen.getByRole('radio', { name: '1 h before' }), () => otherDay)

    expect(otherDay).not.toBeChecked()
  })
})

describe('quick taps', () => {
  it('tick several steps', async () => {
    await openCard()

    for (const checkbox of screen.getAllByRole('checkbox', { name: /^Step/ })) await tap(checkbox)

    expect(
      getCards()
        .get(card.id)
        ?.steps.map((step) => step.done),
    ).toEqual([true, true, true])
  })

  it('advance the Calendar by two months', async () => {
    await renderApp()
    await openTab('Calendar')

    await doubleTap(getButton('Next month'), () => getButton('Next month'))

    expect(screen.getByText('March 2027')).toBeOnTheScreen()
  })
})
