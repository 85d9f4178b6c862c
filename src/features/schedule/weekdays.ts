import { dateSettings } from '@/services/locale'

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'].map(
  (name, weekday) => ({ name, weekday }),
)

/** From the phone's first day of the week. `weekday` is as `Date.prototype.getDay` returns it. */
export const ORDERED_WEEKDAYS = [
  ...WEEKDAYS.slice(dateSettings.firstWeekday),
  ...WEEKDAYS.slice(0, dateSettings.firstWeekday),
]
