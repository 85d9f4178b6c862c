import { act, screen } from '@testing-library/react-native'
import { millisecondsInMinute } from 'date-fns/constants'

import type { VideoCard } from '@/domain/cards/card'
import { getCardUrl } from '@/domain/deepLinks'
import { SYNC_DELAY_MS } from '@/store/sync/debouncedSync'
import type { FakePermissionState } from '@dev/fakes/permissions'
import { buildScheduledCard } from '@test/factories'
import { createFakeServices } from '@test/fakes/services'
import { advanceTime, navigateTo, pressButton, pressRadio, renderApp } from '@test/renderApp'

const CARD = buildScheduledCard('2027-01-12T16:30', { reminderOffsetMin: 60 })

function createServices(permissionState: FakePermissionState) {
  const services = createFakeServices()
  services.permissions.store.setState({ notifications: permissionState })
  return services
}

async function renderCard(card: VideoCard, services = createServices('granted')) {
  await renderApp({ cards: [card] }, services)
  await navigateTo('CardDetail', { cardId: card.id })
  return services
}

async function saveShootDay(dayLabel: string) {
  await pressButton(/^Shoot on/)
  await pressRadio(dayLabel)
  await pressButton('Save')
  await advanceTime(SYNC_DELAY_MS)
}

describe('the chosen reminder', () => {
  it('returns when a card that was saved on a past day moves to tomorrow', async () => {
    const { notifications } = await renderCard(CARD)
    await saveShootDay('Thursday 7 January')

    await pressButton('Back')
    await pressButton(/^Move to tomorrow/)
    await advanceTime(SYNC_DELAY_MS)

    expect(notifications.getReminders()).toMatchObject([
      { triggerAt: new Date('2027-01-10T15:30') },
    ])
  })

  it('is shown shortened while the shoot is too close for it', async () => {
    await renderCard({ ...CARD, reminderOffsetMin: 1440 })

    await saveShootDay('Today')

    expect(screen.getByLabelText('Shoot on, Today, 16:30, 1 h before')).toBeOnTheScreen()
  })

  it('returns in full when a close shoot is postponed', async () => {
    await renderCard({ ...CARD, reminderOffsetMin: 1440 })
    await saveShootDay('Today')

    await saveShootDay('Next weekend')

    expect(screen.getByLabelText('Shoot on, Sat 16 Jan, 16:30, 1 day before')).toBeOnTheScreen()
  })
})

describe('a reminder that will not trigger', () => {
  async function renderWithSchedulingError() {
    const services = { ...createServices('granted'), reportError: jest.fn() }
    const schedule = jest.spyOn(services.notifications, 'schedule')
    schedule.mockRejectedValue(new Error('Scheduling failed'))
    await renderCard(CARD, services)
    await advanceTime(SYNC_DELAY_MS)
    return { notifications: services.notifications, schedule }
  }

  it('is shown as off while notifications are denied', async () => {
    await renderCard(CARD, createServices('blocked'))

    expect(screen.getByLabelText('Shoot on, Tue 12 Jan, 16:30, Reminder off')).toBeOnTheScreen()
  })

  it('is shown as off when scheduling fails', async () => {
    await renderWithSchedulingError()

    expect(screen.getByLabelText('Shoot on, Tue 12 Jan, 16:30, Reminder off')).toBeOnTheScreen()
  })

  it('is scheduled by a retry while the app stays open', async () => {
    const { notifications, schedule } = await renderWithSchedulingError()

    schedule.mockRestore()
    await advanceTime(millisecondsInMinute)

    expect(notifications.getReminders()).toHaveLength(1)
    expect(screen.getByLabelText('Shoot on, Tue 12 Jan, 16:30, 1 h before')).toBeOnTheScreen()
  })
})

describe('the reminder of a shoot with several cards', () => {
  it('opens its day in the Calendar', async () => {
    const cards = [CARD, buildScheduledCard('2027-01-12T16:30', { reminderOffsetMin: 60 })]
    const { notifications } = await renderApp({ cards }, createServices('granted'))
    await advanceTime(SYNC_DELAY_MS)

    await act(async () =>
      notifications.getReminders().forEach(({ url }) => notifications.openUrl(url)),
    )

    expect(await screen.findByRole('radio', { name: /^Tuesday 12 January/ })).toBeChecked()
  })
})

describe('a tap on a reminder', () => {
  it('opens the card in the running app', async () => {
    const { notifications } = await renderApp({ cards: [CARD] })

    await act(async () => notifications.openUrl(getCardUrl(CARD.id)))

    expect(await screen.findByDisplayValue(CARD.title)).toBeOnTheScreen()
  })

  it('opens the card from a cold start', async () => {
    const services = createFakeServices()
    services.notifications.initialUrl = getCardUrl(CARD.id)

    await renderApp({ cards: [CARD] }, services)

    expect(await screen.findByDisplayValue(CARD.title)).toBeOnTheScreen()
  })

  it('shows a message when the card was deleted', async () => {
    const { notifications } = await renderApp()

    await act(async () => notifications.openUrl(getCardUrl(CARD.id)))

    expect(await screen.findByText('This card was deleted')).toBeOnTheScreen()
  })
})
