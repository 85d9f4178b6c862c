import { screen } from '@testing-library/react-native'

import type { StoredData } from '@/store/storage/readStoredData'
import { buildCard, buildScheduledCard } from '@test/factories'
import { openTab, pressButton, pressRadio, renderApp, user } from '@test/renderApp'

async function renderCalendar(data?: Partial<StoredData>) {
  await renderApp(data)
  await openTab('Calendar')
}

async function addBothCards() {
  await pressButton('Add a shoot')
  await user.press(screen.getByRole('checkbox', { name: /^Fringe mistakes/ }))
  await user.press(screen.getByRole('checkbox', { name: /^Box dye/ }))
  await pressButton('Add 2 cards')
}

describe('AddShootSheet', () => {
  it('schedules several cards on the selected day', async () => {
    await renderCalendar({
      cards: [buildCard({ title: 'Fringe mistakes' }), buildCard({ title: 'Box dye' })],
    })
    await pressRadio(/Thursday 14 January/)

    await addBothCards()
    await pressButton('Save')

    expect(screen.getByRole('radio', { name: 'Thursday 14 January, 2 to shoot' })).toBeChecked()
  })

  it('keeps the reminder of an overdue card that is added with an undated one', async () => {
    const overdueCard = buildScheduledCard('2027-01-05T09:00', {
      title: 'Box dye',
      reminderOffsetMin: 0,
    })
    await renderCalendar({ cards: [buildCard({ title: 'Fringe mistakes' }), overdueCard] })
    await pressRadio(/Thursday 14 January/)

    await addBothCards()

    expect(screen.getByLabelText('Reminder, At time')).toBeOnTheScreen()
  })

  it('opens a new card that is scheduled on the selected day', async () => {
    await renderCalendar()
    await pressRadio(/Thursday 14 January/)

    await pressButton('Plan a shoot')
    await pressButton('New card')

    expect(await screen.findByLabelText(/^Shoot on, Thu 14 Jan, 10:00/)).toBeOnTheScreen()
  })

  it('joins the shoot that the brand already has on that day', async () => {
    await renderCalendar({ cards: [buildScheduledCard('2027-01-12T09:00')] })
    await pressRadio(/Tuesday 12 January/)

    await pressButton('Add a shoot')
    await pressButton('New card')

    expect(await screen.findByLabelText(/^Shoot on, Tue 12 Jan, 09:00/)).toBeOnTheScreen()
  })

  it('adds to today when a past day is selected', async () => {
    await renderCalendar()
    await pressRadio(/Monday 4 January/)

    await pressButton('Add a shoot')

    expect(screen.getByRole('heading', { name: 'Add to 9 January' })).toBeOnTheScreen()
  })

  it('finds a card beyond the listed ones by search', async () => {
    const oldestCard = buildCard({
      title: 'Fringe mistakes',
      updatedAt: '2026-01-01T09:00:00.000Z',
    })
    await renderCalendar({ cards: [oldestCard, ...Array.from({ length: 12 }, () => buildCard())] })
    await pressButton('Add a shoot')

    await user.paste(screen.getByLabelText('Search unscheduled cards'), 'fringe')

    expect(screen.getByText('Fringe mistakes')).toBeOnTheScreen()
  })
})
