import { NOW } from '@test/clock'
import { britishFormatter } from '@test/dateFormatter'

import { createDateFormatter, formatDuration, parseDayKey, toDayKey } from './dates'

const americanFormatter = createDateFormatter({
  hourCycle: 12,
  isMonthFirst: true,
  firstWeekday: 0,
})

describe('formatDateTime', () => {
  it.each([
    ['2027-01-08T23:59', 'Yesterday, 23:59'],
    ['2027-01-09T16:30', 'Today, 16:30'],
    ['2027-01-10T00:15', 'Tomorrow, 00:15'],
    ['2027-01-12T09:00', 'Tue 12 Jan, 09:00'],
    ['2026-12-24T09:00', 'Thu 24 Dec 2026, 09:00'],
  ])('formats local time %s as "%s"', (localTime, expected) => {
    expect(britishFormatter.formatDateTime(new Date(localTime), NOW)).toBe(expected)
  })

  it('follows the hour cycle and the date order of the settings', () => {
    expect(americanFormatter.formatDateTime(new Date('2027-01-12T16:30'), NOW)).toBe(
      'Tue Jan 12, 4:30 pm',
    )
  })
})

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [32.4, '0:32'],
    [59.6, '1:00'],
    [725, '12:05'],
  ])('formats %d seconds as %s', (durationSec, expected) => {
    expect(formatDuration(durationSec)).toBe(expected)
  })
})

describe('toDayKey', () => {
  it('uses the local day when UTC is still on the previous day', () => {
    expect(toDayKey(new Date('2027-01-09T23:30:00Z'))).toBe('2027-01-10')
  })
})

describe('parseDayKey', () => {
  it('parses a key as local midnight', () => {
    expect(parseDayKey('2027-01-10')).toEqual(new Date(2027, 0, 10))
  })
})
