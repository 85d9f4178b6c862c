import fc from 'fast-check'

import { NOW } from '@test/clock'
import { buildCard, buildScheduledCard } from '@test/factories'

import { CARD_STATUSES, cardSchema, isUnshot, type VideoCard } from './card'
import { getPublicationTime } from './stage'
import { clearSchedule, markShot, scheduleCard, setScript, setStatus } from './status'

const TOMORROW = new Date('2027-01-10T09:00:00.000Z')
const LAST_WEEK = '2027-01-02T09:00:00.000Z'

const scheduledCard = buildScheduledCard('2027-01-10T10:00', { reminderOffsetMin: 60 })

describe('setScript', () => {
  it('moves an idea to scripted on its first script', () => {
    const card = buildCard({ status: 'idea', script: '' })

    expect(setScript(card, 'Rinse cool.').status).toBe('scripted')
  })

  it('does not count whitespace as a script', () => {
    const card = buildCard({ status: 'idea', script: '' })

    expect(setScript(card, ' \n').status).toBe('idea')
  })

  it('keeps the status of an idea that already had a script', () => {
    const card = buildCard({ status: 'idea', script: 'Rinse' })

    expect(setScript(card, 'Rinse cool.').status).toBe('idea')
  })
})

describe('scheduleCard', () => {
  it.each(['idea', 'scripted'] as const)('moves %s to scheduled', (status) => {
    expect(scheduleCard(buildCard({ status }), TOMORROW, 60)).toMatchObject({
      status: 'scheduled',
      scheduledAt: TOMORROW.toISOString(),
      reminderOffsetMin: 60,
    })
  })
})

describe('clearSchedule', () => {
  it('returns a scheduled card to scripted without a date or reminder', () => {
    expect(clearSchedule(scheduledCard)).toMatchObject({
      status: 'scripted',
      scheduledAt: null,
      reminderOffsetMin: null,
    })
  })
})

describe('markShot', () => {
  it('moves an unshot card to shot and records the time', () => {
    expect(markShot(scheduledCard, NOW)).toMatchObject({
      status: 'shot',
      shotAt: NOW.toISOString(),
    })
  })
})

describe('setStatus', () => {
  it('records publishedAt and keeps an earlier shotAt', () => {
    const card = buildCard({ status: 'shot', shotAt: LAST_WEEK })

    expect(setStatus(card, 'published', NOW)).toMatchObject({
      shotAt: LAST_WEEK,
      publishedAt: NOW.toISOString(),
    })
  })

  it.each(CARD_STATUSES)('keeps shotAt and publishedAt through %s and back', (status) => {
    const card = buildCard({ status: 'published', shotAt: LAST_WEEK, publishedAt: LAST_WEEK })

    expect(setStatus(setStatus(card, status, NOW), 'published', NOW)).toEqual(card)
  })

  it('clears the date of a card that is set back to idea', () => {
    expect(setStatus(scheduledCard, 'idea', NOW).scheduledAt).toBeNull()
  })

  it('ignores scheduled for a card without a date', () => {
    const card = buildCard({ scheduledAt: null })

    expect(setStatus(card, 'scheduled', NOW)).toBe(card)
  })
})

describe('any sequence of status operations', () => {
  type Operation = (card: VideoCard) => VideoCard

  const automaticOperation = fc.constantFrom<Operation>(
    (card) => setScript(card, ''),
    (card) => setScript(card, 'Rinse cool.'),
    (card) => scheduleCard(card, TOMORROW, 60),
    (card) => markShot(card, NOW),
    clearSchedule,
  )
  const manualOperation = fc
    .constantFrom(...CARD_STATUSES)
    .map<Operation>((status) => (card) => setStatus(card, status, NOW))
  const reachableCard = fc
    .array(fc.oneof(automaticOperation, manualOperation), { maxLength: 30 })
    .map((operations) => applyOperations(buildCard({ status: 'idea', script: '' }), operations))

  function applyOperations(initialCard: VideoCard, operations: Operation[]) {
    return operations.reduce((card, applyOperation) => applyOperation(card), initialCard)
  }

  it('leaves a card that loads from storage', () => {
    fc.assert(
      fc.property(reachableCard, (card) => {
        expect(cardSchema.parse(card)).toEqual(card)
      }),
    )
  })

  it('gives an unshot card a date exactly when it is scheduled', () => {
    fc.assert(
      fc.property(reachableCard.filter(isUnshot), (card) => {
        expect(card.scheduledAt !== null).toBe(card.status === 'scheduled')
      }),
    )
  })

  it('gives a card outside the archive a publication time exactly when it is published', () => {
    const unarchivedCard = reachableCard.filter((card) => card.status !== 'archived')

    fc.assert(
      fc.property(unarchivedCard, (card) => {
        expect(getPublicationTime(card) !== null).toBe(card.status === 'published')
      }),
    )
  })

  it('never moves a shot, published or archived card automatically', () => {
    const finishedCard = reachableCard.filter((card) => !isUnshot(card))

    fc.assert(
      fc.property(finishedCard, fc.array(automaticOperation), (card, operations) => {
        const { status, shotAt, publishedAt } = card

        expect(applyOperations(card, operations)).toMatchObject({ status, shotAt, publishedAt })
      }),
    )
  })
})
