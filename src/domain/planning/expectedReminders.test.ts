import { addMinutes } from 'date-fns/addMinutes'

import type { VideoCard } from '@/domain/cards/card'
import { NOW } from '@test/clock'
import { britishFormatter } from '@test/dateFormatter'
import {
  buildBrand,
  buildCard,
  buildScheduledCard,
  buildSecondBrand,
  toTimestamp,
} from '@test/factories'

import { getExpectedReminders, MAX_SCHEDULED_REMINDERS } from './expectedReminders'

const SHOOT_TIME = '2027-01-12T09:00'
const POST_AT = toTimestamp('2027-01-13T18:00')

function getReminders(cards: VideoCard[], { now = NOW, clipCounts = new Map() } = {}) {
  const source = { cards, brands: [buildBrand(), buildSecondBrand()], clipCounts }
  return getExpectedReminders(source, now, britishFormatter.formatDateTime)
}

function buildShoot(reminderOffsetsMin: number[]) {
  return reminderOffsetsMin.map((reminderOffsetMin) =>
    buildScheduledCard(SHOOT_TIME, { reminderOffsetMin }),
  )
}

describe('a shoot’s reminder', () => {
  it('describes a single card relative to the trigger time', () => {
    const card = buildScheduledCard(SHOOT_TIME, { reminderOffsetMin: 1440 })

    expect(getReminders([card])).toMatchObject([
      {
        title: 'Shoot “Why your colour fades”',
        body: 'Tomorrow, 09:00 · Studio Luna',
        triggerAt: new Date('2027-01-11T09:00'),
        url: `hookline://card/${card.id}`,
      },
    ])
  })

  it('triggers once for twelve cards', () => {
    expect(getReminders(buildShoot(Array(12).fill(60)))).toMatchObject([
      { title: 'Shoot 12 videos', url: 'hookline://calendar/2027-01-12' },
    ])
  })

  it('triggers once for each distinct reminder time', () => {
    expect(getReminders(buildShoot([60, 1440, 60]))).toMatchObject([
      { triggerAt: new Date('2027-01-11T09:00') },
      { triggerAt: new Date('2027-01-12T08:00') },
    ])
  })

  it('is separate for each brand', () => {
    const overrides = { brandId: buildSecondBrand().id, reminderOffsetMin: 60 }

    expect(
      getReminders([...buildShoot([60]), buildScheduledCard(SHOOT_TIME, overrides)]),
    ).toHaveLength(2)
  })

  it('keeps the time of day of "1 day before" across a clock change', () => {
    const card = buildScheduledCard('2027-03-28T09:00', { reminderOffsetMin: 1440 })

    expect(getReminders([card])).toMatchObject([{ triggerAt: new Date('2027-03-27T09:00') }])
  })

  it('is shortened when the chosen offset had passed at reminderSetAt', () => {
    const overrides = { reminderOffsetMin: 1440, reminderSetAt: NOW.toISOString() }

    expect(getReminders([buildScheduledCard('2027-01-09T16:00', overrides)])).toMatchObject([
      { triggerAt: new Date('2027-01-09T15:00') },
    ])
  })

  it('is not followed by a shorter one after it has triggered', () => {
    const overrides = { reminderOffsetMin: 1440, reminderSetAt: NOW.toISOString() }
    const card = buildScheduledCard(SHOOT_TIME, overrides)

    expect(getReminders([card], { now: new Date('2027-01-11T09:01') })).toEqual([])
  })

  it('is omitted for a card without an offset', () => {
    expect(getReminders([buildScheduledCard(SHOOT_TIME)])).toEqual([])
  })

  it('is omitted for a fully filmed card', () => {
    const card = buildScheduledCard(SHOOT_TIME, { status: 'shot', reminderOffsetMin: 60 })

    expect(getReminders([card])).toEqual([])
  })

  it('triggers for a partly filmed card', () => {
    const card = buildScheduledCard(SHOOT_TIME, { status: 'shot', reminderOffsetMin: 60 })

    expect(getReminders([card], { clipCounts: new Map([[card.id, 1]]) })).toHaveLength(1)
  })
})

describe('a post’s reminder', () => {
  it('triggers at the posting time', () => {
    const card = buildCard({ status: 'shot', postAt: POST_AT })

    expect(getReminders([card])).toMatchObject([
      {
        title: 'Post “Why your colour fades”',
        body: 'Ready to post · Studio Luna',
        triggerAt: new Date(POST_AT),
        url: `hookline://post/${card.id}`,
      },
    ])
  })

  it('says that the card is not shot yet', () => {
    expect(getReminders([buildCard({ postAt: POST_AT })])).toMatchObject([
      { body: 'Not shot yet · Studio Luna' },
    ])
  })

  it.each(['published', 'archived'] as const)('is omitted for a %s card', (status) => {
    expect(getReminders([buildCard({ status, postAt: POST_AT })])).toEqual([])
  })
})

describe('the limit of scheduled reminders', () => {
  it('keeps the earliest trigger times among shoots and posts', () => {
    const posts = Array.from({ length: MAX_SCHEDULED_REMINDERS }, (_, index) =>
      buildCard({ postAt: addMinutes(POST_AT, index).toISOString() }),
    )
    const laterCard = buildScheduledCard('2027-01-14T09:00', { reminderOffsetMin: 1440 })

    const reminders = getReminders([...posts, laterCard])

    expect(reminders).toHaveLength(60)
    expect(reminders[0]?.triggerAt).toEqual(new Date('2027-01-13T09:00'))
  })
})
