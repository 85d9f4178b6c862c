import { createDateFormatter } from '@/domain/dates'

/** The 24-hour clock with the day before the month, as in the locale that test/setup.ts mocks. */
export const britishFormatter = createDateFormatter({
  hourCycle: 24,
  isMonthFirst: false,
  firstWeekday: 1,
})
