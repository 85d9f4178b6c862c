import { addHours } from 'date-fns/addHours'
import { millisecondsInHour } from 'date-fns/constants'
import { subMinutes } from 'date-fns/subMinutes'
import fc from 'fast-check'

import { CARD_STATUSES, type CardStatus } from '@/domain/cards/card'
import { clearSchedule, scheduleCard, setStatus } from '@/domain/cards/status'
import { REMINDER_OFFSETS_MIN } from '@/domain/planning/reminders'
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
  | { type: 'setPostAt'; cardId: string; hoursFromStart: number }
  | { type: 'rename'; cardId: string; title: string }
  | { type: 'setStatus'; cardId: string; status: CardStatus }
  | { type: 'clearDate'; cardId: string }
  | { type: 'delete'; cardId: string; isUndone: boolean }
  | { type: 'deleteBrand' }
  | { type: 'wait'; hours: number }

const brands = [buildBrand(), buildSecondBrand()]
const cards = [...brands, ...brands].map((brand) => buildCard({ brandId: brand.id }))
const cardId = fc.constantFrom(...cards.map((card) => card.id))
// Few distinct values, so that cards often share a shoot.
const hoursFromStart = fc.constantFrom(-2, 1, 5, 30, 72)
const scheduleOperation = fc.record({
  type: fc.constant('schedule'),
  cardId,
  hoursFromStart,
  offsetMin: fc.constantFrom(...REMINDER_OFFSETS_MIN),
})
const operationArbitrary: fc.Arbitrary<Operation> = fc.oneof(
  { arbitrary: scheduleOperation, weight: 6 },
  fc.record({ type: fc.constant('setPostAt'), cardId, hoursFromStart }),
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
    case 'setPostAt':
      return updateCard(operation.cardId, (card) => ({
        ...card,
        postAt: addHours(NOW, operation.hoursFromStart).toISOString(),
      }))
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

function formatReminder({ title, triggerAt }: { title: string; triggerAt: Date }) {
  return `${triggerAt.toISOString()} ${title}`
}

/** An independent model of the rules. */
function getModelReminders() {
  const storedCards = [...getCards().values()]
  const reminders = storedCards.flatMap((card) => {
    const { title, brandId, status, scheduledAt, reminderOffsetMin, postAt } = card
    const shootCards = storedCards.filter(
      (other) =>
        other.status === 'scheduled' &&
        other.brandId === brandId &&
        other.scheduledAt === scheduledAt,
    )
    const isFirstWithOffset =
      shootCards.find((other) => other.reminderOffsetMin === reminderOffsetMin) === card
    const cardReminders = []
    if (isFirstWithOffset && scheduledAt !== null && reminderOffsetMin !== null) {
      cardReminders.push({
        title: shootCards.length > 1 ? `Shoot ${shootCards.length} videos` : `Shoot “${title}”`,
        triggerAt: subMinutes(scheduledAt, reminderOffsetMin),
      })
    }
    if (postAt !== null && status !== 'published' && status !== 'archived') {
      cardReminders.push({ title: `Post “${title}”`, triggerAt: new Date(postAt) })
    }
    return cardReminders
  })
  return reminders.filter(({ triggerAt }) => triggerAt > new Date())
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

      expect(notifications.getReminders().map(formatReminder).sort()).toEqual(
        getModelReminders().map(formatReminder).sort(),
      )
    })

    await fc.assert(property.afterEach(stopStores))
  })
})
