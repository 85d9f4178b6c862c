import { NOW } from '@test/clock'
import { buildCard, buildScheduledCard, toTimestamp } from '@test/factories'

import { formatMonthSummary } from './videoCounts'

const OVERDUE_CARD = buildScheduledCard('2027-01-05T09:00')
const PLANNED_CARD = buildScheduledCard('2027-01-12T09:00', {
  postAt: toTimestamp('2027-01-15T18:00'),
})
const FILMED_CARD = buildScheduledCard('2027-01-05T09:00', { status: 'shot' })
const PUBLISHED_CARD = buildCard({ status: 'published', publishedAt: NOW.toISOString() })

describe('formatMonthSummary', () => {
  it.each([
    ['January: 2 to shoot, 1 to post', [OVERDUE_CARD, PLANNED_CARD, FILMED_CARD]],
    ['January: 1 shot, 1 published', [FILMED_CARD, PUBLISHED_CARD]],
    ['January: nothing planned', [buildScheduledCard('2027-02-01T00:00')]],
  ])('returns "%s"', (expected, cards) => {
    expect(formatMonthSummary(cards, NOW, new Map(), NOW)).toBe(expected)
  })
})
