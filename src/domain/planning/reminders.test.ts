import type { VideoCard } from '@/domain/cards/card'
import { NOW } from '@test/clock'
import { britishFormatter } from '@test/dateFormatter'
import { buildBrand, buildScheduledCard } from '@test/factories'

import {
  formatReminderOffset,
  getExpectedReminders,
  getNotificationId,
  MAX_SCHEDULED_REMINDERS,
  REMINDER_OFFSETS_MIN,
  resolveReminderOffset,
} from './reminders'

const { formatDateTime } = britishFormatter

function getReminders(cards: VideoCard[]) {
  return getExpectedReminders({ cards, brands: [buildBrand()] }, NOW, formatDateTime)
}

describe('formatReminderOffset', () => {
  it('labels every offered offset', () => {
    expect(REMINDER_OFFSETS_MIN.map(formatReminderOffset)).toEqual([
      'None',
      'At time',
      '1 h before',
      '1 day before',
    ])
  })
})

describe('resolveReminderOffset', () => {
  it.each([
    [1440, '2027-01-12T09:00', 1440],
    [1440, '2027-01-09T16:00', 60],
    [60, '2027-01-09T11:00', 0],
    [0, '2027-01-09T10:00', null],
    [null, '2027-01-12T09:00', null],
  ])('resolves offset %s for a shoot at %s to %s', (offsetMin, localTime, expected) => {
    expect(resolveReminderOffset(offsetMin, new Date(localTime), NOW)).toBe(expected)
  })
})

describe('getExpectedReminders', () => {
  it('describes the shoot relative to the trigger time', () => {
    const card = buildScheduledCard('2027-01-12T09:00', { reminderOffsetMin: 1440 })

    expect(getReminders([card])).toEqual([
      {
        notificationId: `reminder-${card.id}`,
        title: 'Shoot “Why your colour fades”',
        body: 'Tomorrow, 09:00 · Studio Luna',
        triggerAt: new Date('2027-01-11T09:00'),
        url: `hookline://card/${card.id}`,
      },
    ])
  })

  it('keeps the time of day of "1 day before" across a clock change', () => {
    const card = buildScheduledCard('2027-03-28T09:00', { reminderOffsetMin: 1440 })

    expect(getReminders([card])).toMatchObject([{ triggerAt: new Date('2027-03-27T09:00') }])
  })

  it('omits a reminder that is in the past although its shoot is not', () => {
    expect(
      getReminders([buildScheduledCard('2027-01-09T10:30', { reminderOffsetMin: 60 })]),
    ).toEqual([])
  })

  it('omits a card without a reminder', () => {
    expect(getReminders([buildScheduledCard('2027-01-12T09:00')])).toEqual([])
  })

  it('keeps the 60 earliest reminders by trigger time, not by shoot time', () => {
    const cards = Array.from({ length: MAX_SCHEDULED_REMINDERS }, () =>
      buildScheduledCard('2027-01-12T09:00', { reminderOffsetMin: 0 }),
    )
    const lastCard = buildScheduledCard('2027-01-12T18:00', { reminderOffsetMin: 1440 })

    const reminders = getReminders([...cards, lastCard])

    expect(reminders).toHaveLength(60)
    expect(reminders[0]?.notificationId).toBe(getNotificationId(lastCard.id))
  })
})
