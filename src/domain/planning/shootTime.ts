import { addDays } from 'date-fns/addDays'
import { addMinutes } from 'date-fns/addMinutes'
import { endOfDay } from 'date-fns/endOfDay'
import { isSameDay } from 'date-fns/isSameDay'
import { isWeekend } from 'date-fns/isWeekend'
import { min } from 'date-fns/min'
import { nextSaturday } from 'date-fns/nextSaturday'
import { roundToNearestHours } from 'date-fns/roundToNearestHours'
import { set } from 'date-fns/set'
import { startOfDay } from 'date-fns/startOfDay'
import { startOfMinute } from 'date-fns/startOfMinute'

const DEFAULT_SHOOT_HOUR = 10
const MIN_LEAD_TIME_MIN = 15

interface QuickDay {
  label: string
  day: Date
}

/** Returns today, tomorrow and the first weekend day after those two. */
export function getQuickDays(now: Date): QuickDay[] {
  const today = startOfDay(now)
  const dayAfterTomorrow = addDays(today, 2)
  return [
    { label: 'Today', day: today },
    { label: 'Tomorrow', day: addDays(today, 1) },
    {
      label: isWeekend(today) ? 'Next weekend' : 'This weekend',
      day: isWeekend(dayAfterTomorrow) ? dayAfterTomorrow : nextSaturday(dayAfterTomorrow),
    },
  ]
}

export function getRecentDays(now: Date): QuickDay[] {
  const today = startOfDay(now)
  return [
    { label: 'Today', day: today },
    { label: 'Yesterday', day: addDays(today, -1) },
  ]
}

/** Returns the local hour and minute of `time` on the local day of `day`. */
export function combineDayAndTime(day: Date, time: Date): Date {
  return set(startOfDay(day), { hours: time.getHours(), minutes: time.getMinutes() })
}

/** Keeps the time of day, unless it has passed today: then it returns today's next full hour. */
export function moveToDay(time: Date, day: Date, now: Date): Date {
  const movedTime = combineDayAndTime(day, time)
  if (movedTime > now || !isSameDay(day, now)) return movedTime

  const nextHour = roundToNearestHours(addMinutes(now, MIN_LEAD_TIME_MIN), {
    roundingMethod: 'ceil',
  })
  return min([nextHour, startOfMinute(endOfDay(now))])
}

/** Keeps the time of day, unless it is still to come today: then it returns `now`. */
export function moveToPastDay(time: Date, day: Date, now: Date): Date {
  const movedTime = combineDayAndTime(day, time)
  return isSameDay(day, now) ? min([movedTime, now]) : movedTime
}

export function moveToTomorrow(time: Date, now: Date): Date {
  return combineDayAndTime(addDays(now, 1), time)
}

export function getDefaultShootTime(day: Date, now: Date): Date {
  return moveToDay(set(startOfDay(day), { hours: DEFAULT_SHOOT_HOUR }), day, now)
}

/** Returns the time that the schedule sheet opens with: tomorrow for no date or an earlier day. */
export function suggestShootTime(scheduledAt: string | null, now: Date): Date {
  if (scheduledAt === null) return getDefaultShootTime(addDays(now, 1), now)

  const time = new Date(scheduledAt)
  return time < startOfDay(now) ? moveToTomorrow(time, now) : time
}
