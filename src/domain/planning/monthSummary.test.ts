import { NOW } from '@test/clock'
import { buildCard } from '@test/factories'

import { formatMonthSummary } from './monthSummary'

describe('formatMonthSummary', () => {
  it.each([
    [[], 'No shoots in January'],
    [['scheduled', 'shot'], '1 shoot left in January'],
    [['shot', 'published'], '2 shoots done in January'],
  ] as const)('describes cards with the statuses %j as "%s"', (statuses, expected) => {
    const cards = statuses.map((status) => buildCard({ status }))

    expect(formatMonthSummary(cards, NOW)).toBe(expected)
  })
})
