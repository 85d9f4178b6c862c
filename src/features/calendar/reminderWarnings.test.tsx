import { act, screen } from '@testing-library/react-native'

import { SYNC_DELAY_MS } from '@/store/sync/debouncedSync'
import type { FakePermissionState } from '@dev/fakes/permissions'
import { buildScheduledCard } from '@test/factories'
import { createFakeServices } from '@test/fakes/services'
import { advanceTime, openTab, pressButton, renderApp } from '@test/renderApp'

const TUESDAY_CARD = buildScheduledCard('2027-01-12T09:00', { reminderOffsetMin: 60 })

async function renderCalendar(...options: Parameters<typeof renderApp>) {
  const services = await renderApp(...options)
  await openTab('Calendar')
  return services
}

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
