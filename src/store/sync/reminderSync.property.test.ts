import { addHours } from 'date-fns/addHours'
import { millisecondsInHour } from 'date-fns/constants'
import { subMinutes } from 'date-fns/subMinutes'
import fc from 'fast-check'

import { CARD_STATUSES, type CardStatus } from '@/domain/cards/card'
import { clearSchedule, scheduleCard, setStatus } from '@/domain/cards/status'
import { getNotificationId, REMINDER_OFFSETS_MIN } from '@/domain/planning/reminders'
import { deleteBrand } from '@/store/state/brandStore'
import { deleteCards, getCards, setCardFields, updateCard } from '@/store/state/cardStore'
import { runUndoable, undoLatest } from '@/store/state/undoStore'
import { NOW } from '@test/clock'
import { buildBrand, buildCard, buildSecondBrand } from '@test/factories'
import { createFakeServices } from '@test/fakes/services'
import { startStores, stopStores } from '@test/startStores'

import { SYNC_DELAY_MS } from './debouncedSync'

type Operation =
  | { type: 'schedule'; cardId: string; hoursFromStart: number; offsetMin: number | null }
  | { type: 'rename'; cardId: string; title: string }
  | { type: 'setStatus'; cardId: string; status: CardStatus }
  | { type: 'clearDate'; cardId: string }
  | { type: 'delete'; cardId: string; isUndone: boolean }
  | { type: 'deleteBrand' }
  | { type: 'wait'; hours: number }

const brands = [buildBrand(), buildSecondBrand()]
const cards = [...brands, ...brands].map((brand) => buildCard({ brandId: brand.id }))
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
      return setCardFields(operation.cardId, { title: operation.title })
    case 'setStatus':
      return updateCard(operation.cardId, (card, now) => setStatus(card, operation.status, now))
    case 'clearDate':
      return updateCard(operation.cardId, clearSchedule)
    case 'delete': {
      runUndoable('Card deleted', () => deleteCards((card) => card.id === operation.cardId))
      await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS)
      return operation.isUndone ? undoLatest() : undefined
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

describe('startReminderSync', () => {
  it('leaves exactly the expected notifications after any sequence of operations', async () => {
    const sequenceArbitrary = fc.array(operationArbitrary, { maxLength: 30, size: 'max' })
    const property = fc.asyncProperty(sequenceArbitrary, async (operations) => {
      jest.setSystemTime(NOW)
      const services = createFakeServices()
      services.permissions.store.setState({ notifications: 'granted' })
      const { notifications } = await startStores({ brands, cards }, services)

      for (const operation of operations) {
        await applyOperation(operation)
        notifications.deliverDueReminders()
      }
      await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS)

      const entries = notifications
        .getReminders()
        .map(({ notificationId, title, triggerAt }) => [notificationId, { title, triggerAt }])
      expect(Object.fromEntries(entries)).toEqual(getModelReminders())
    })

    await fc.assert(property.afterEach(stopStores))
  })
})
