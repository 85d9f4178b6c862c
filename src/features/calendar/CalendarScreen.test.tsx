import { act, screen } from '@testing-library/react-native'

import { navigationRef } from '@/navigation/navigationRef'
import {
  buildBrand,
  buildProEntitlement,
  buildScheduledCard,
  buildSecondBrand,
  toTimestamp,
} from '@test/factories'
import { openTab, pressButton, pressRadio, renderApp } from '@test/renderApp'

const TUESDAY_CARD = buildScheduledCard('2027-01-12T09:00', {
  title: 'Box dye',
  reminderOffsetMin: 60,
})

const PLANNED_CARD = { ...TUESDAY_CARD, postAt: toTimestamp('2027-01-15T18:00') }

async function renderCalendar(...options: Parameters<typeof renderApp>) {
  const services = await renderApp(...options)
  await openTab('Calendar')
  return services
}

describe('month grid', () => {
  it('selects today initially', async () => {
    await renderCalendar()

    expect(screen.getByRole('radio', { name: 'Saturday 9 January, today' })).toBeChecked()
  })

  it('selects the new day when the app returns after midnight', async () => {
    const { lifecycle } = await renderCalendar()

    jest.setSystemTime(new Date('2027-01-10T00:05'))
    await act(async () => lifecycle.simulateForeground())

    expect(screen.getByRole('radio', { name: 'Sunday 10 January, today' })).toBeChecked()
  })

  it('advances the selection at midnight after a return from another month', async () => {
    const { lifecycle } = await renderCalendar()
    await pressButton('Next month')
    await pressButton('Previous month')

    jest.setSystemTime(new Date('2027-01-10T00:05'))
    await act(async () => lifecycle.simulateForeground())

    expect(screen.getByRole('radio', { name: 'Sunday 10 January, today' })).toBeChecked()
  })

  it('counts the videos of the visible month', async () => {
    await renderCalendar({ cards: [TUESDAY_CARD, buildScheduledCard('2027-02-03T09:00')] })

    await pressButton('Next month')

    expect(screen.getByText('February: 1 to shoot')).toBeOnTheScreen()
  })

  it('marks the day of an overdue shoot', async () => {
    await renderCalendar({ cards: [buildScheduledCard('2027-01-07T15:00')] })

    expect(screen.getByRole('radio', { name: 'Thursday 7 January, 1 overdue' })).toBeOnTheScreen()
  })

  it('returns from another month with Today', async () => {
    await renderCalendar()
    await pressButton('Previous month')

    await pressButton('Today')

    expect(screen.getByRole('radio', { name: 'Saturday 9 January, today' })).toBeChecked()
  })
})

describe('agenda', () => {
  it('opens a card of the selected day', async () => {
    await renderCalendar({ cards: [TUESDAY_CARD] })

    await pressRadio(/Tuesday 12 January, 1 to shoot/)
    await pressButton(/^Box dye, Scheduled/)

    expect(await screen.findByDisplayValue('Box dye')).toBeOnTheScreen()
  })

  it('lists the upcoming shoots on an empty day', async () => {
    await renderCalendar({ cards: [TUESDAY_CARD] })

    expect(screen.getByText('Nothing planned')).toBeOnTheScreen()
    expect(screen.getByRole('heading', { name: 'Tuesday 12 January' })).toBeOnTheScreen()
  })

  it('lists a post on its posting day', async () => {
    await renderCalendar({ cards: [PLANNED_CARD] })

    await pressRadio('Friday 15 January, 1 to post')

    expect(screen.getByLabelText('Box dye, Scheduled, Post at 18:00')).toBeOnTheScreen()
  })
})

describe('week view', () => {
  async function renderNextWeek() {
    await renderCalendar({ cards: [PLANNED_CARD] })
    await pressRadio('Monday 4 January')
    await pressButton('Week view')
    await pressButton('Next week')
  }

  it('shows only the seven days of the week', async () => {
    await renderNextWeek()

    expect(screen.getByRole('heading', { name: '11 – 17 Jan' })).toBeOnTheScreen()
    expect(screen.getAllByRole('radio')).toHaveLength(7)
  })

  it('lists the rest of the week after the selected day', async () => {
    await renderNextWeek()

    await pressRadio(/^Tuesday 12 January/)

    expect(screen.getByRole('heading', { name: 'Friday 15 January' })).toBeOnTheScreen()
  })
})

describe('several brands', () => {
  const brands = [buildBrand(), buildSecondBrand()]
  const cards = [
    TUESDAY_CARD,
    buildScheduledCard('2027-01-09T16:30', { brandId: buildSecondBrand().id }),
  ]

  it('names the brand of each shoot', async () => {
    await renderCalendar({ brands, cards })

    expect(screen.getByText('Corner Bakery · 1 video')).toBeOnTheScreen()
  })

  it('shows one brand when its chip is selected', async () => {
    await renderCalendar({ brands, cards })

    await pressRadio('Corner Bakery')

    expect(screen.getByText('January: 1 to shoot')).toBeOnTheScreen()
  })

  it('has no chips for a single brand', async () => {
    await renderCalendar()

    expect(screen.queryByRole('radio', { name: 'All' })).not.toBeOnTheScreen()
  })
})

describe('Shoot all', () => {
  const firstCard = buildScheduledCard('2027-01-09T12:00')
  const secondCard = buildScheduledCard('2027-01-09T12:00', { shootOrder: 1 })
  const cards = [secondCard, buildScheduledCard('2027-01-09T12:00', { status: 'shot' }), firstCard]
  const params = { cardId: firstCard.id, batchCardIds: [firstCard.id, secondCard.id] }

  it.each(['Teleprompter', 'Camera'])(
    'opens the %s with the unshot cards of the shoot in the planned order',
    async (name) => {
      await renderCalendar({ cards, entitlement: buildProEntitlement() })

      await pressButton('Shoot all')
      await pressButton(new RegExp(`^${name},`))

      expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params })
    },
  )

  it('is offered separately for each brand', async () => {
    const otherCards = cards.map((card) =>
      buildScheduledCard('2027-01-09T12:00', {
        brandId: buildSecondBrand().id,
        status: card.status,
      }),
    )

    await renderCalendar({
      brands: [buildBrand(), buildSecondBrand()],
      cards: [...cards, ...otherCards],
    })

    expect(screen.getAllByRole('button', { name: 'Shoot all' })).toHaveLength(2)
  })

  it('opens the Paywall when a free user chooses the Camera', async () => {
    await renderCalendar({ cards })

    await pressButton('Shoot all')
    await pressButton(/^Camera,/)

    expect(await screen.findByRole('heading', { name: 'Hookline Pro' })).toBeOnTheScreen()
  })
})
