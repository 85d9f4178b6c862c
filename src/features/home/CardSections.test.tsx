import { screen } from '@testing-library/react-native'

import { buildCard, buildClip, buildScheduledCard } from '@test/factories'
import { openTab, pressButton, pressRadio, renderApp } from '@test/renderApp'

const NEXT_CARD = buildScheduledCard('2027-01-09T16:30')

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name })
}

describe('Finish filming', () => {
  it('lists a partly filmed card instead of Ready to post', async () => {
    const card = buildCard({ status: 'shot' })

    await renderApp({ cards: [NEXT_CARD, card], clips: [buildClip(card.id)] })

    expect(screen.getByRole('heading', { name: 'Finish filming' })).toBeOnTheScreen()
    expect(screen.queryByRole('heading', { name: 'Ready to post' })).not.toBeOnTheScreen()
  })
})

describe('Ready to post', () => {
  it('lists a shot card and no published one', async () => {
    await renderApp({
      cards: [
        buildCard({ title: 'Box dye', status: 'shot' }),
        buildCard({ title: 'Opening time', status: 'published' }),
      ],
    })

    expect(getButton(/^Box dye, Shot/)).toBeOnTheScreen()
    expect(screen.queryByText('Opening time')).not.toBeOnTheScreen()
  })

  it('opens the Library on shot cards with See all', async () => {
    await renderApp({ cards: [buildCard({ status: 'shot' })] })

    await pressButton('See all: Ready to post')

    expect(screen.getByRole('radio', { name: 'Shot' })).toBeChecked()
  })
})

describe('See all', () => {
  it('replaces the Library’s previous filter', async () => {
    const ideaCard = buildCard({ title: 'New stylist', status: 'idea', script: '' })
    await renderApp({ cards: [buildCard(), ideaCard] })
    await openTab('Library')
    await pressRadio('Published')
    await openTab('Home')

    await pressButton('See all: No date yet')

    expect(getButton(/^New stylist, Idea/)).toBeOnTheScreen()
  })

  it('replaces the Calendar’s previous month', async () => {
    await renderApp({ cards: [NEXT_CARD, buildScheduledCard('2027-01-12T09:00')] })
    await openTab('Calendar')
    await pressButton('Next month')
    await openTab('Home')

    await pressButton('See all: Coming up')

    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen()
  })
})
