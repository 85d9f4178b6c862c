import { NOW } from '@test/clock'

import { formatReminderOffset, REMINDER_OFFSETS_MIN, resolveReminderOffset } from './reminders'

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
