import { addHours } from 'date-fns/addHours'
import { millisecondsInHour } from 'date-fns/constants'
import { subMinutes } from 'date-fns/subMinutes'
import * as fc from 'fast-check'

import { CARD_STATUSES, type CardStatus, type VideoCard } from '@/domain/cards/card'
import { clearSchedule, scheduleCard, setStatus } from '@/domain/cards/status'
import { getNotificationId, REMINDER_OFFSETS_MIN } from '@/domain/planning/reminders'
import { createFakeLifecycleService } from '@dev/fakes/lifecycle'
import { createFakeNotificationService } from '@dev/fakes/notifications'
import { NOW } from '@test/clock'
import { buildBrand, buildCard, buildSecondBrand } from '@test/factories'
import { buildScheduledCard } from '@test/planningFactories'

import { deleteBrand, updateBrand, useBrandStore } from './brandStore'
import { deleteCards, getCards, restoreCards, updateCard, useCardStore } from './cardStore'
import { SYNC_DELAY_MS } from './debouncedSync'
import { usePermissionStore } from './permissionStore'
import { indexById } from './records'
import { startReminderSync } from './reminderSync'

const BRANDS = [buildBrand(), buildSecondBrand()]
const CARD = buildScheduledCard('2027-01-10T16:00', { reminderOffsetMin: 60 })

let stopSync = () => {}

afterEach(() => stopSync())

async function startSync(cards: VideoCard[], notifications = createFakeNotificationService()) {
  stopSync()
  useBrandStore.setState(indexById(BRANDS), true)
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

function renameCard(cardId: string, title: string) {
  updateCard(cardId, (card) => ({ ...card, title }))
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
      renameCard(CARD.id, title)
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
      buildScheduledCard('2027-01-20T09:00', { reminderOffsetMin: 0 }),
    )
    const { notifications, lifecycle } = await startSync([CARD, ...laterCards])
    jest.setSystemTime(new Date('2027-01-11T09:00'))
    notifications.deliverDueReminders()

    lifecycle.simulateForeground()
    await waitForSync()

    expect(notifications.getReminders()).toHaveLength(60)
  })

  it('reports a failure and retries on the next foreground', async () => {
    const notifications = createFakeNotificationService()
    const error = new Error('Scheduling failed')
    jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(error)
    const { lifecycle, reportError } = await startSync([CARD], notifications)

    lifecycle.simulateForeground()
    await waitForSync()

    expect(reportError).toHaveBeenCalledWith(error)
    expect(notifications.getReminders()).toHaveLength(1)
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

describe('any sequence of card operations', () => {
  type Operation =
    | { type: 'schedule'; cardId: string; hoursFromStart: number; offsetMin: number | null }
    | { type: 'rename'; cardId: string; title: string }
    | { type: 'setStatus'; cardId: string; status: CardStatus }
    | { type: 'clearDate'; cardId: string }
    | { type: 'delete'; cardId: string; isUndone: boolean }
    | { type: 'deleteBrand' }
    | { type: 'wait'; hours: number }

  const cards = [...BRANDS, ...BRANDS].map((brand) => buildCard({ brandId: brand.id }))
  const cardId = fc.constantFrom(...cards.map((card) => card.id))
  const scheduleOperation = fc.record({
    type: fc.constant('schedule'),
    cardId,
    hoursFromStart: fc.integer({ min: -2, max: 72 }),
    offsetMin: fc.constantFrom(...REMINDER_OFFSETS_MIN),
  })
  const operationArbitrary: fc.Arbitrary<Operation> = fc.oneof(
    { arbitrary: scheduleOperation, weight: 6 },
    fc.record({ type: fc.constant('rename'), cardId, title: fc.constantFrom('A', 'B', 'C') }),
    fc.record({
      type: fc.constant('setStatus'),
      cardId,
      status: fc.constantFrom(...CARD_STATUSES),
    }),
    fc.record({ type: fc.constant('clearDate'), cardId }),
    fc.record({ type: fc.constant('delete'), cardId, isUndone: fc.boolean() }),
    fc.record({ type: fc.constant('deleteBrand') }),
    {
      arbitrary: fc.record({ type: fc.constant('wait'), hours: fc.integer({ min: 1, max: 12 }) }),
      weight: 4,
    },
  )

  async function applyOperation(operation: Operation) {
    switch (operation.type) {
      case 'schedule':
        return updateCard(operation.cardId, (card) =>
          scheduleCard(card, addHours(NOW, operation.hoursFromStart), operation.offsetMin),
        )
      case 'rename':
        return renameCard(operation.cardId, operation.title)
      case 'setStatus':
        return updateCard(operation.cardId, (card, now) => setStatus(card, operation.status, now))
      case 'clearDate':
        return updateCard(operation.cardId, clearSchedule)
      case 'delete': {
        const deletedCards = deleteCards((card) => card.id === operation.cardId)
        await waitForSync()
        return operation.isUndone ? restoreCards(deletedCards) : undefined
      }
      case 'deleteBrand':
        return deleteBrand(buildSecondBrand().id)
      case 'wait':
        return jest.advanceTimersByTimeAsync(operation.hours * millisecondsInHour)
    }
  }

  /** An independent model of the rule, by notification id. */
  function getModelReminders() {
    const entries = [...getCards().values()].flatMap(
      ({ id, title, status, scheduledAt, reminderOffsetMin }) => {
        if (status !== 'scheduled' || scheduledAt === null || reminderOffsetMin === null) return []
        const triggerAt = subMinutes(scheduledAt, reminderOffsetMin)
        return triggerAt > new Date()
          ? [[getNotificationId(id), { title: `Shoot “${title}”`, triggerAt }]]
          : []
      },
    )
    return Object.fromEntries(entries)
  }

  it('leaves exactly the expected notifications', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(operationArbitrary, { maxLength: 30, size: 'max' }),
        async (operations) => {
          jest.setSystemTime(NOW)
          const { notifications } = await startSync(cards)

          for (const operation of operations) {
            await applyOperation(operation)
            notifications.deliverDueReminders()
          }
          await waitForSync()

          const entries = notifications
            .getReminders()
            .map(({ notificationId, title, triggerAt }) => [notificationId, { title, triggerAt }])
          expect(Object.fromEntries(entries)).toEqual(getModelReminders())
        },
      ),
    )
  })
})
