import type { VideoCard } from '@/domain/cards/card'
import { setStatus } from '@/domain/cards/status'
import { NOW } from '@test/clock'
import { buildCard } from '@test/factories'

import { computeFunnel, computeTotals } from './cardStats'

const timestamp = NOW.toISOString()
const cards = [
  buildCard({ status: 'idea' }),
  buildCard({ status: 'scripted' }),
  buildCard({ status: 'shot', scheduledAt: timestamp }),
  buildCard({ status: 'published', scheduledAt: timestamp }),
]

describe('computeFunnel', () => {
  it('counts a card in its own stage and in every earlier one', () => {
    expect(computeFunnel(cards)).toEqual([
      { stage: 'idea', count: 4 },
      { stage: 'scripted', count: 3 },
      { stage: 'scheduled', count: 2 },
      { stage: 'shot', count: 2 },
      { stage: 'published', count: 1 },
    ])
  })

  it.each([
    ['scheduled', { scheduledAt: null }],
    ['scripted', { script: '' }],
  ])('does not count the stage %s for a card that skipped it', (stage, fields) => {
    const funnel = computeFunnel([buildCard({ status: 'published', ...fields })])

    expect(funnel).toContainEqual({ stage, count: 0 })
  })

  it.each<[string, Partial<VideoCard>]>([
    ['idea', { script: ' ' }],
    ['scripted', {}],
    ['scheduled', { scheduledAt: timestamp }],
    ['shot', { shotAt: timestamp }],
    ['published', { shotAt: timestamp, publishedAt: timestamp }],
  ])('keeps the stage %s for a card that was archived in it', (expectedStage, fields) => {
    const funnel = computeFunnel([buildCard({ status: 'archived', ...fields })])

    expect(funnel.findLast(({ count }) => count === 1)?.stage).toBe(expectedStage)
  })
})

describe('computeTotals', () => {
  const revertedCard = setStatus(setStatus(buildCard(), 'published', NOW), 'scripted', NOW)

  it.each([revertedCard, setStatus(revertedCard, 'archived', NOW)])(
    'ignores the timestamps of a card that was set back from published and is $status',
    (card) => {
      expect(computeTotals([card])).toEqual({ cardCount: 1, shotCount: 0, publishedCount: 0 })
    },
  )

  it('counts a published card as shot too', () => {
    expect(computeTotals(cards)).toEqual({ cardCount: 4, shotCount: 2, publishedCount: 1 })
  })
})
