import { act, screen } from '@testing-library/react-native'

import { navigationRef } from '@/navigation/navigationRef'
import { SYNC_DELAY_MS } from '@/store/sync/debouncedSync'
import type { FakePermissionState } from '@dev/fakes/permissions'
import {
  buildBrand,
  buildCard,
  buildProEntitlement,
  buildScheduledCard,
  buildSecondBrand,
} from '@test/factories'
import { createFakeServices } from '@test/fakes/services'
import { advanceTime, openTab, pressButton, pressRadio, renderApp, user } from '@test/renderApp'

const TUESDAY_CARD = buildScheduledCard('2027-01-12T09:00', {
  title: 'Box dye',
  reminderOffsetMin: 60,
})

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

  it('counts the shoots of the visible month', async () => {
    await renderCalendar({ cards: [TUESDAY_CARD, buildScheduledCard('2027-02-03T09:00')] })

    await pressButton('Next month')

    expect(screen.getByText('1 shoot left in February')).toBeOnTheScreen()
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

    await pressRadio(/Tuesday 12 January, 1 shoot/)
    await pressButton('Box dye, Scheduled, 09:00, Reminder set')

    expect(await screen.findByDisplayValue('Box dye')).toBeOnTheScreen()
  })

  it('lists the upcoming shoots on an empty day', async () => {
    await renderCalendar({ cards: [TUESDAY_CARD] })

    expect(screen.getByText('Nothing planned')).toBeOnTheScreen()
    expect(screen.getByLabelText('Box dye, Scheduled, Tue 12 Jan, 09:00')).toBeOnTheScreen()
  })

  it('names the brand in each row when there are several brands', async () => {
    const brand = buildSecondBrand()
    const card = buildScheduledCard('2027-01-09T16:30', { brandId: brand.id })

    await renderCalendar({ brands: [buildBrand(), brand], cards: [card] })

    expect(screen.getByText('· Corner Bakery')).toBeOnTheScreen()
  })
})

describe('adding a shoot', () => {
  it('schedules an unscheduled card on the selected day', async () => {
    await renderCalendar({ cards: [buildCard({ title: 'Fringe mistakes' })] })
    await pressRadio(/Thursday 14 January/)

    await pressButton('Add a shoot')
    await pressButton(/^Fringe mistakes/)
    await pressButton('Save')

    expect(screen.getByRole('radio', { name: 'Thursday 14 January, 1 shoot' })).toBeChecked()
  })

  it('opens a new card that is scheduled on the selected day', async () => {
    await renderCalendar()
    await pressRadio(/Thursday 14 January/)

    await pressButton('Plan a shoot')
    await pressButton('New card')

    expect(await screen.findByLabelText(/^Shoot on, Thu 14 Jan, 10:00/)).toBeOnTheScreen()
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

describe('Shoot all', () => {
  const firstCard = buildScheduledCard('2027-01-09T12:00')
  const secondCard = buildScheduledCard('2027-01-09T16:30')
  const cards = [secondCard, buildScheduledCard('2027-01-09T08:00', { status: 'shot' }), firstCard]
  const params = { cardId: firstCard.id, batchCardIds: [firstCard.id, secondCard.id] }

  it.each(['Teleprompter', 'Camera'])(
    'opens the %s with the unshot cards of the day in order',
    async (name) => {
      await renderCalendar({ cards, entitlement: buildProEntitlement() })

      await pressButton('Shoot all')
      await pressButton(new RegExp(`^${name},`))

      expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params })
    },
  )

  it('opens the Paywall when a free user chooses the Camera', async () => {
    await renderCalendar({ cards })

    await pressButton('Shoot all')
    await pressButton(/^Camera,/)

    expect(await screen.findByRole('heading', { name: 'Hookline Pro' })).toBeOnTheScreen()
  })
})

describe('reminder warnings', () => {
  function createServices(permissionState: FakePermissionState) {
    const services = createFakeServices()
    services.permissions.store.setState({ notifications: permissionState })
    return services
  }

  it('offers Open Settings when notifications are blocked', async () => {
    const { permissions } = await renderCalendar(
      { cards: [TUESDAY_CARD] },
      createServices('blocked'),
    )

    await pressButton('Open Settings')

    expect(permissions.openSettings).toHaveBeenCalled()
  })

  it('schedules the reminders on return from granting the permission in Settings', async () => {
    const services = await renderCalendar({ cards: [TUESDAY_CARD] }, createServices('blocked'))

    services.permissions.store.setState({ notifications: 'granted' })
    await act(async () => services.lifecycle.simulateForeground())
    await advanceTime(SYNC_DELAY_MS)

    expect(services.notifications.getReminders()).toHaveLength(1)
    expect(screen.queryByText('Reminders are off')).not.toBeOnTheScreen()
  })

  it('requests the permission when the system can still ask', async () => {
    const { permissions } = await renderCalendar(
      { cards: [TUESDAY_CARD] },
      createServices('willGrant'),
    )

    await pressButton('Turn on')

    expect(await permissions.getStatus('notifications')).toBe('granted')
  })

  it('does not warn when no card has a reminder', async () => {
    await renderCalendar(
      { cards: [buildScheduledCard('2027-01-12T09:00')] },
      createServices('blocked'),
    )

    expect(screen.queryByText('Reminders are off')).not.toBeOnTheScreen()
  })

  it('offers the exact alarm setting on a phone that has it', async () => {
    const services = createServices('granted')
    services.notifications.hasExactAlarmSetting = true
    const openSetting = jest.spyOn(services.notifications, 'openExactAlarmSetting')
    await renderCalendar({}, services)

    await pressButton('On-time reminders')
    await pressButton('Open Settings')

    expect(openSetting).toHaveBeenCalled()
  })
})
