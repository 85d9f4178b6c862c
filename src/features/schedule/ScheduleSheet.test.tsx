import { screen } from '@testing-library/react-native'

import type { VideoCard } from '@/domain/cards/card'
import { getCardUrl } from '@/domain/deepLinks'
import type { StoredData } from '@/store/storage/readStoredData'
import { SYNC_DELAY_MS } from '@/store/sync/debouncedSync'
import { buildCard, buildPreferences, buildScheduledCard, toTimestamp } from '@test/factories'
import {
  advanceTime,
  navigateTo,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
} from '@test/renderApp'

const IDEA_CARD = buildCard({ status: 'idea', script: '' })
const SCHEDULED_CARD = buildScheduledCard('2027-01-10T10:00', { reminderOffsetMin: 60 })

async function renderSheet(card: VideoCard, data: Partial<StoredData> = {}) {
  const services = await renderApp({ cards: [card], ...data })
  await navigateTo('CardDetail', { cardId: card.id })
  await pressButton(/^Shoot on/)
  return services
}

async function selectReminder(label: string) {
  await pressButton(/^Reminder/)
  await pressRadio(label)
}

async function saveSheet() {
  await pressButton('Save')
  await advanceTime(SYNC_DELAY_MS)
}

describe('acceptance check 6: scheduling', () => {
  async function scheduleIdeaForTomorrow() {
    const preferences = buildPreferences({ defaultReminderOffsetMin: null })
    const services = await renderSheet(IDEA_CARD, { preferences })
    await pressRadio('Tomorrow')
    await selectReminder('1 h before')
    await saveSheet()
    return services
  }

  it('moves an idea to scheduled', async () => {
    await scheduleIdeaForTomorrow()

    expect(screen.getByRole('button', { name: 'Status, Scheduled' })).toBeOnTheScreen()
  })

  it('lists the card on its day in the Calendar', async () => {
    await scheduleIdeaForTomorrow()

    await pressButton('Back')
    await openTab('Calendar')
    await pressRadio('Sunday 10 January, 1 to shoot')

    expect(screen.getByLabelText(new RegExp(`^${IDEA_CARD.title}, Scheduled`))).toBeOnTheScreen()
  })

  it('schedules a notification for one hour before the shoot', async () => {
    const { notifications } = await scheduleIdeaForTomorrow()

    expect(notifications.getReminders()).toMatchObject([
      { triggerAt: new Date('2027-01-10T09:00'), url: getCardUrl(IDEA_CARD.id) },
    ])
  })
})

describe('acceptance check 7: clearing the date', () => {
  it('moves the card to scripted', async () => {
    await renderSheet(SCHEDULED_CARD)

    await pressButton('Clear date')

    expect(screen.getByRole('button', { name: 'Status, Scripted' })).toBeOnTheScreen()
  })

  it('cancels the notification', async () => {
    const { notifications } = await renderSheet(IDEA_CARD)
    await saveSheet()
    expect(notifications.getReminders()).toHaveLength(1)

    await pressButton(/^Shoot on/)
    await pressButton('Clear date')
    await advanceTime(SYNC_DELAY_MS)

    expect(notifications.getReminders()).toEqual([])
  })
})

describe('date and time', () => {
  it('saves a day of another month', async () => {
    await renderSheet(IDEA_CARD)

    await pressButton('Next month')
    await pressRadio('Wednesday 3 February')
    await saveSheet()

    expect(screen.getByLabelText(/^Shoot on, Wed 3 Feb, 10:00/)).toBeOnTheScreen()
  })

  it('saves the time from the time picker', async () => {
    await renderSheet(IDEA_CARD)

    await pressButton('Time, 10:00')
    await pressRadio('Hour 16')
    await pressButton('Done')
    await saveSheet()

    expect(screen.getByLabelText(/^Shoot on, Tomorrow, 16:00/)).toBeOnTheScreen()
  })

  it('stays on today when only the time of a shoot that has begun changes', async () => {
    jest.setSystemTime(new Date('2027-01-09T10:05'))
    await renderSheet(buildScheduledCard('2027-01-09T10:00'))

    await pressButton('Time, 10:00')
    await pressRadio('Hour 15')
    await pressButton('Done')
    await saveSheet()

    expect(screen.getByLabelText(/^Shoot on, Today, 15:00/)).toBeOnTheScreen()
  })

  it('restores the chosen time after Today has replaced it', async () => {
    await renderSheet(buildScheduledCard('2027-01-13T08:30'))

    await pressRadio('Today')
    await pressRadio('Wednesday 13 January')

    expect(screen.getByRole('button', { name: 'Time, 08:30' })).toBeOnTheScreen()
  })

  it('names another shoot on the selected day', async () => {
    await renderSheet(IDEA_CARD, {
      cards: [IDEA_CARD, buildScheduledCard('2027-01-10T15:00', { title: 'Box dye' })],
    })

    expect(screen.getByText('Also at 15:00: Box dye')).toBeOnTheScreen()
  })

  it('opens on the past date of a shot card', async () => {
    await renderSheet(buildScheduledCard('2027-01-05T16:30', { status: 'shot' }))

    expect(screen.getByRole('radio', { name: 'Tuesday 5 January' })).toBeChecked()
  })

  it('does not offer to move the posting date of a fully filmed card', async () => {
    await renderSheet(buildCard({ status: 'shot', postAt: toTimestamp('2027-01-09T18:00') }))

    expect(screen.queryByRole('checkbox', { name: /posting date/ })).not.toBeOnTheScreen()
  })

  it('keeps the saved date when the sheet is closed', async () => {
    await renderSheet(SCHEDULED_CARD)

    await pressRadio('Next weekend')
    await pressButton('Close')

    expect(screen.getByLabelText(/^Shoot on, Tomorrow, 10:00/)).toBeOnTheScreen()
  })
})

describe('reminder options', () => {
  it('selects the default from Settings', async () => {
    await renderSheet(IDEA_CARD, { preferences: buildPreferences({ defaultReminderOffsetMin: 0 }) })

    expect(screen.getByLabelText('Reminder, At time')).toBeOnTheScreen()
  })

  it('hides the reminder for a shot card', async () => {
    await renderSheet(buildCard({ status: 'shot' }))

    expect(screen.queryByRole('button', { name: /^Reminder/ })).not.toBeOnTheScreen()
  })

  it('offers a reminder when a shot card is set back to Scheduled', async () => {
    const card = buildScheduledCard('2027-01-05T16:30', { status: 'shot', reminderOffsetMin: 60 })
    await renderApp({ cards: [card] })
    await navigateTo('CardDetail', { cardId: card.id })

    await pressButton('Status, Shot')
    await pressRadio(/^Scheduled/)

    expect(screen.getByLabelText('Reminder, 1 h before')).toBeOnTheScreen()
  })

  it('disables a reminder that would be in the past, with the reason', async () => {
    await renderSheet(buildScheduledCard('2027-01-09T16:30'))

    await pressButton(/^Reminder/)

    expect(screen.getByRole('radio', { name: '1 day before, Already passed' })).toBeDisabled()
  })

  it('shows the reason when it shortens the preferred reminder', async () => {
    await renderSheet(buildScheduledCard('2027-01-12T16:30', { reminderOffsetMin: 1440 }))

    await pressRadio('Today')

    expect(
      screen.getByLabelText('Reminder, Too late for 1 day before, 1 h before'),
    ).toBeOnTheScreen()
  })

  it('restores the preferred reminder when a later day makes it possible again', async () => {
    await renderSheet(buildScheduledCard('2027-01-09T10:30', { reminderOffsetMin: 1440 }))

    await pressRadio('Next weekend')

    expect(screen.getByLabelText('Reminder, 1 day before')).toBeOnTheScreen()
  })
})

describe('notification permission', () => {
  it('is not requested for a date without a reminder', async () => {
    const { permissions } = await renderSheet(IDEA_CARD)

    await selectReminder('None')
    await saveSheet()

    expect(await permissions.getStatus('notifications')).toBe('requestable')
  })

  it('warns when it is denied', async () => {
    const { permissions } = await renderSheet(IDEA_CARD)
    permissions.store.setState({ notifications: 'willDeny' })

    await saveSheet()

    expect(screen.getByText('Reminders are off')).toBeOnTheScreen()
  })

  it('keeps the date when it is denied', async () => {
    const { permissions } = await renderSheet(IDEA_CARD)
    permissions.store.setState({ notifications: 'willDeny' })

    await saveSheet()

    expect(screen.getByLabelText(/^Shoot on, Tomorrow, 10:00/)).toBeOnTheScreen()
  })
})
