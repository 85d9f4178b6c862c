import fc from 'fast-check'

import { NOW } from '@test/clock'
import { BRAND_ID, buildBrand, buildCard } from '@test/factories'

import { applyBrandPlan } from './brandPlan'

/** Shortly before both clock changes, the end of February in a leap year, and the year's end. */
const shootDayArbitrary = fc.record({
  yearAndMonth: fc.constantFrom<[number, number]>([2027, 2], [2027, 9], [2027, 11], [2028, 1]),
  dayOfMonth: fc.integer({ min: 15, max: 29 }),
})

const postingScheduleArbitrary = fc.record({
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  // 02:00 to 02:59 is skipped in March and repeated in October.
  hours: fc.constantFrom(0, 2, 18, 23),
  minutes: fc.constantFrom(0, 30, 59),
})

describe('applyBrandPlan', () => {
  it('assigns the first free posting days after the shoot, at the local time', () => {
    const property = fc.property(
      shootDayArbitrary,
      postingScheduleArbitrary,
      fc.uniqueArray(fc.integer({ min: 1, max: 40 })),
      fc.integer({ min: 1, max: 20 }),
      ({ yearAndMonth, dayOfMonth }, postingSchedule, occupiedOffsets, cardCount) => {
        function getLocalTime(dayOffset: number, hours: number, minutes: number) {
          return new Date(...yearAndMonth, dayOfMonth + dayOffset, hours, minutes)
        }
        const cards = Array.from({ length: cardCount }, () => buildCard())
        const otherCards = occupiedOffsets.map((dayOffset) =>
          buildCard({ postAt: getLocalTime(dayOffset, 0, 30).toISOString() }),
        )
        const expectedTimes = Array.from({ length: 200 }, (_, index) => index + 1)
          .filter((dayOffset) => !occupiedOffsets.includes(dayOffset))
          .map((dayOffset) =>
            getLocalTime(dayOffset, postingSchedule.hours, postingSchedule.minutes),
          )
          .filter((time) => postingSchedule.weekdays.includes(time.getDay()))
          .slice(0, cardCount)

        const plannedCards = applyBrandPlan(
          {
            brandId: BRAND_ID,
            cardIds: cards.map((card) => card.id),
            shootAt: getLocalTime(0, 10, 0),
            reminderOffsetMin: null,
            postingSchedule,
            startDay: null,
          },
          {
            allCards: [...otherCards, ...cards],
            brands: [buildBrand()],
            clipCounts: new Map(),
            defaultReminderOffsetMin: null,
          },
          NOW,
        )

        expect(plannedCards.map((card) => card.postAt)).toEqual(
          expectedTimes.map((time) => time.toISOString()),
        )
      },
    )

    fc.assert(property, { numRuns: 300 })
  })
})
