import type { VideoCard } from '@/domain/cards/card'
import { clearSchedule, setStatus } from '@/domain/cards/status'
import { updateBrand, useBrandStore } from '@/store/state/brandStore'
import { setCardFields, updateCard, useCardStore } from '@/store/state/cardStore'
import { usePermissionStore } from '@/store/state/permissionStore'
import { indexById } from '@/store/state/records'
import { createFakeLifecycleService } from '@dev/fakes/lifecycle'
import { createFakeNotificationService } from '@dev/fakes/notifications'
import { buildBrand, buildCard, buildScheduledCard, toTimestamp } from '@test/factories'

import { SYNC_DELAY_MS } from './debouncedSync'
import { startReminderSync } from './reminderSync'

const CARD = buildScheduledCard('2027-01-10T16:00', { reminderOffsetMin: 60 })

let stopSync = () => {}

afterEach(() => stopSync())

async function startSync(cards: VideoCard[], notifications = createFakeNotificationService()) {
  stopSync()
  useBrandStore.setState(indexById([buildBrand()]), true)
  useCardStore.setState(indexById(cards), true)
  usePermissionStore.setState({ notifications: 'granted' })
  const services = {
    notifications,
    lifecycle: createFakeLifecycleService(),
    reportError: jest.fn(),
  }
  stopSync = startReminderSync(services)
  await waitForSync()
  return services
}

function waitForSync() {
  return jest.advanceTimersByTimeAsync(SYNC_DELAY_MS)
}

describe('startReminderSync', () => {
  it('schedules the reminders of the stored cards at startup', async () => {
    const { notifications } = await startSync([CARD])

    expect(notifications.getReminders()).toMatchObject([
      { triggerAt: new Date('2027-01-10T15:00') },
    ])
  })

  it('cancels a notification of an earlier process whose card no longer exists', async () => {
    const { notifications } = await startSync([CARD])

    await startSync([], notifications)

    expect(notifications.getReminders()).toEqual([])
  })

  it('updates the text when the brand is renamed', async () => {
    const { notifications } = await startSync([CARD])

    updateBrand(buildBrand(), buildBrand({ name: 'Luna Hair' }))
    await waitForSync()

    expect(notifications.getReminders()).toMatchObject([{ body: 'Today, 16:00 · Luna Hair' }])
  })

  it.each(['getPending', 'schedule', 'cancel'] as const)(
    'does not call %s when a script is edited',
    async (method) => {
      const { notifications } = await startSync([CARD])
      const spy = jest.spyOn(notifications, method)

      updateCard(CARD.id, (card) => ({ ...card, script: 'A new script.' }))
      await waitForSync()

      expect(spy).not.toHaveBeenCalled()
    },
  )

  it('schedules only the renamed card, once, for a series of keystrokes', async () => {
    const otherCard = buildScheduledCard('2027-01-11T16:00', { reminderOffsetMin: 0 })
    const { notifications } = await startSync([CARD, otherCard])
    const schedule = jest.spyOn(notifications, 'schedule')

    for (const title of ['N', 'Ne', 'New']) {
      setCardFields(CARD.id, { title })
      await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS - 1)
    }
    await waitForSync()

    expect(schedule.mock.calls).toMatchObject([[{ title: 'Shoot “New”' }]])
  })

  it('applies a change without the delay when the app goes to the background', async () => {
    const { notifications, lifecycle } = await startSync([CARD])

    updateCard(CARD.id, clearSchedule)
    lifecycle.setActive(false)
    await jest.advanceTimersByTimeAsync(0)

    expect(notifications.getReminders()).toEqual([])
  })

  it('schedules the 61st reminder on the first foreground after an earlier one is delivered', async () => {
    const laterCards = Array.from({ length: 60 }, () =>
      buildCard({ postAt: toTimestamp('2027-01-20T09:00') }),
    )
    const { notifications, lifecycle } = await startSync([CARD, ...laterCards])
    jest.setSystemTime(new Date('2027-01-11T09:00'))
    notifications.deliverDueReminders()

    lifecycle.simulateForeground()
    await waitForSync()

    expect(notifications.getReminders()).toHaveLength(60)
  })

  describe('when scheduling fails', () => {
    const error = new Error('Scheduling failed')

    function startFailingSync() {
      const notifications = createFakeNotificationService()
      jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(error)
      return startSync([CARD], notifications)
    }

    it('reports the error', async () => {
      const { reportError } = await startFailingSync()

      expect(reportError).toHaveBeenCalledWith(error)
    })

    it('retries on the next foreground', async () => {
      const { notifications, lifecycle } = await startFailingSync()

      lifecycle.simulateForeground()
      await waitForSync()

      expect(notifications.getReminders()).toHaveLength(1)
    })
  })
})

describe('a notification that the system delivers late', () => {
  const LATE_TIME = new Date('2027-01-10T15:20')

  it('stays pending when the app returns to the foreground', async () => {
    const { notifications, lifecycle } = await startSync([CARD])
    jest.setSystemTime(LATE_TIME)

    lifecycle.simulateForeground()
    await waitForSync()

    expect(notifications.getReminders()).toHaveLength(1)
  })

  it('is cancelled when its card is shot', async () => {
    const { notifications } = await startSync([CARD])
    jest.setSystemTime(LATE_TIME)

    updateCard(CARD.id, (card, now) => setStatus(card, 'shot', now))
    await waitForSync()

    expect(notifications.getReminders()).toEqual([])
  })
})
