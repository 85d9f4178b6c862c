import { NOW } from '@test/clock'
import { toTimestamp } from '@test/factories'

import { getQuickDays, moveToDay, suggestShootTime } from './shootTime'

describe('getQuickDays', () => {
  it.each([
    ['Monday', '2027-01-11', 'This weekend', '2027-01-16'],
    ['Thursday', '2027-01-14', 'This weekend', '2027-01-16'],
    ['Friday', '2027-01-15', 'This weekend', '2027-01-17'],
    ['Saturday', '2027-01-16', 'Next weekend', '2027-01-23'],
    ['Sunday', '2027-01-17', 'Next weekend', '2027-01-23'],
  ])(
    'offers the first weekend day after tomorrow on a %s',
    (_weekday, today, label, expectedDay) => {
      const quickDays = getQuickDays(new Date(`${today}T12:00`))

      expect(quickDays[2]).toEqual({ label, day: new Date(`${expectedDay}T00:00`) })
    },
  )
})

describe('moveToDay', () => {
  const time = new Date('2027-01-20T09:00')

  it('keeps the time of day across a clock change', () => {
    expect(moveToDay(time, new Date('2027-03-28T00:00'), NOW).toISOString()).toBe(
      '2027-03-28T07:00:00.000Z',
    )
  })

  it.each([
    ['10:00', '11:00'],
    ['10:50', '12:00'],
    ['23:30', '23:59'],
  ])('replaces a time that has passed today at %s with %s', (currentTime, expectedTime) => {
    const now = new Date(`2027-01-09T${currentTime}`)

    expect(moveToDay(time, now, now)).toEqual(new Date(`2027-01-09T${expectedTime}`))
  })

  it('keeps the time of day on a past day', () => {
    expect(moveToDay(time, new Date('2027-01-05T00:00'), NOW)).toEqual(new Date('2027-01-05T09:00'))
  })
})

describe('suggestShootTime', () => {
  it('suggests tomorrow at 10:00 for a card without a date', () => {
    expect(suggestShootTime(null, NOW)).toEqual(new Date('2027-01-10T10:00'))
  })

  it('suggests tomorrow at the same time for a shoot on an earlier day', () => {
    expect(suggestShootTime(toTimestamp('2027-01-05T16:30'), NOW)).toEqual(
      new Date('2027-01-10T16:30'),
    )
  })

  it('keeps the date of an upcoming card', () => {
    expect(suggestShootTime(toTimestamp('2027-01-20T16:30'), NOW)).toEqual(
      new Date('2027-01-20T16:30'),
    )
  })
})
