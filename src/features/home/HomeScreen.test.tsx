import { act, screen } from '@testing-library/react-native'
import { millisecondsInMinute } from 'date-fns/constants'

import { navigationRef } from '@/navigation/navigationRef'
import { getWidgetProps } from '@/widgets/widgetProps'
import {
  buildBrand,
  buildCard,
  buildProEntitlement,
  buildScheduledCard,
  buildSecondBrand,
  toTimestamp,
} from '@test/factories'
import { advanceTime, pressButton, renderApp } from '@test/renderApp'

const NEXT_CARD = buildScheduledCard('2027-01-09T16:30', { title: 'Box dye' })
const OVERDUE_CARD = buildScheduledCard('2027-01-07T15:00', { title: 'Fringe mistakes' })

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name })
}

describe('next video', () => {
  it('shows the earliest upcoming card of the active brand', async () => {
    const otherBrand = buildSecondBrand()
    const cards = [
      buildScheduledCard('2027-01-09T12:00', { brandId: otherBrand.id }),
      buildScheduledCard('2027-01-12T09:00'),
      NEXT_CARD,
    ]

    await renderApp({ brands: [buildBrand(), otherBrand], cards })

    expect(getButton('Next video · Today, 16:30, Box dye')).toBeOnTheScreen()
  })

  it.each([
    ['Teleprompter', 'Teleprompter'],
    ['Record', 'Camera'],
  ])('opens the card with "%s" in the %s', async (label, name) => {
    await renderApp({ cards: [NEXT_CARD], entitlement: buildProEntitlement() })

    await pressButton(label)

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name,
      params: { cardId: NEXT_CARD.id },
    })
  })

  it.each(['Teleprompter', 'Record'])('starts the whole shoot with "%s"', async (label) => {
    const secondCard = buildScheduledCard('2027-01-09T16:30', { shootOrder: 1 })
    await renderApp({ cards: [secondCard, NEXT_CARD], entitlement: buildProEntitlement() })

    await pressButton(label)

    expect(navigationRef.getCurrentRoute()?.params).toEqual({
      cardId: NEXT_CARD.id,
      batchCardIds: [NEXT_CARD.id, secondCard.id],
    })
  })

  it('opens the Paywall when a free user presses Record', async () => {
    await renderApp({ cards: [NEXT_CARD] })

    await pressButton('Record')

    expect(await screen.findByRole('heading', { name: 'Hookline Pro' })).toBeOnTheScreen()
  })

  it('offers Write script instead of an empty Teleprompter', async () => {
    await renderApp({ cards: [{ ...NEXT_CARD, hook: '', script: '' }] })

    await pressButton('Write script')

    expect(await screen.findByDisplayValue('Box dye')).toBeOnTheScreen()
  })

  it('stays on the cover when its time arrives', async () => {
    await renderApp({ cards: [buildScheduledCard('2027-01-09T10:01'), NEXT_CARD] })

    await advanceTime(millisecondsInMinute)

    expect(getButton(/^Due now · Today, 10:01/)).toBeOnTheScreen()
  })
})

describe('with nothing planned', () => {
  it('opens the Chat when there are no cards', async () => {
    await renderApp()

    await pressButton('Write with AI')

    expect(screen.getByRole('tab', { name: 'Chat' })).toBeSelected()
  })

  it('schedules a script that has no date', async () => {
    await renderApp({ cards: [buildCard()] })

    await pressButton('Pick a date')
    await pressButton('Save')

    expect(getButton(/^Next video · Tomorrow, 10:00/)).toBeOnTheScreen()
  })

  it('lists the other cards that have no date', async () => {
    const ideaCard = buildCard({ title: 'New stylist', status: 'idea', script: '' })

    await renderApp({ cards: [buildCard(), ideaCard] })

    expect(getButton(/^New stylist, Idea/)).toBeOnTheScreen()
  })

  it('opens the Chat with a template of the brand’s sector', async () => {
    await renderApp()

    await pressButton(/^Before and after/)

    expect(screen.getByRole('tab', { name: 'Chat' })).toBeSelected()
  })

  it('opens an idea that has no script', async () => {
    await renderApp({ cards: [buildCard({ title: 'New stylist', status: 'idea', script: '' })] })

    await pressButton('Write script')

    expect(await screen.findByDisplayValue('New stylist')).toBeOnTheScreen()
  })
})

describe('an overdue shoot of another brand', () => {
  const brands = [buildBrand(), buildSecondBrand()]
  const cards = [
    buildCard({ status: 'published' }),
    { ...OVERDUE_CARD, brandId: buildSecondBrand().id },
  ]

  it('prevents the claim that nothing is left to shoot', async () => {
    await renderApp({ brands, cards })

    expect(screen.queryByText(/Nothing is left to shoot/)).not.toBeOnTheScreen()
    expect(screen.getByText('Corner Bakery has 1 overdue shoot')).toBeOnTheScreen()
  })

  it('is shown with one tap', async () => {
    await renderApp({ brands, cards })

    await pressButton('Show')

    expect(getButton(/^Fringe mistakes, Due/)).toBeOnTheScreen()
  })
})

describe('shortcuts', () => {
  it.each([
    ['New chat', 'Chat'],
    ['New card', 'CardDetail'],
    [/^Paste a script/, 'Paste'],
    ['Library', 'Library'],
    ['Calendar', 'Calendar'],
    ['Stats', 'Stats'],
    ['Settings', 'Settings'],
  ])('"%s" opens the %s screen', async (label, routeName) => {
    await renderApp()

    await pressButton(label)

    expect(navigationRef.getCurrentRoute()?.name).toBe(routeName)
  })
})

describe('acceptance check 12: downgrade', () => {
  async function expireSubscription() {
    const entitlement = buildProEntitlement({
      expiresAt: toTimestamp('2027-01-09T10:01'),
      willRenew: false,
    })
    const services = await renderApp({ cards: [NEXT_CARD], entitlement })
    expect(services.widget.getContent().kind).toBe('card')
    await advanceTime(millisecondsInMinute)
    return {
      links: services.links,
      widgetProps: getWidgetProps(services.widget.getContent(), new Date()),
    }
  }

  it('shows the upgrade message in the widget', async () => {
    const { widgetProps } = await expireSubscription()

    expect(widgetProps.title).toBe('Upgrade to Hookline Pro')
  })

  it('opens the Paywall from the widget', async () => {
    const { links, widgetProps } = await expireSubscription()

    await act(async () => links.receiveUrl(widgetProps.url))

    expect(await screen.findByRole('heading', { name: 'Hookline Pro' })).toBeOnTheScreen()
  })
})
