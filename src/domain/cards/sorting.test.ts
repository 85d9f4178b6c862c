import { buildCard } from '@test/factories'

import { sortByStatusDate, sortNewestFirst } from './sorting'

const EARLIER = '2027-01-01T09:00:00.000Z'
const LATER = '2027-01-02T09:00:00.000Z'

describe('sortNewestFirst', () => {
  it('orders cards by descending createdAt', () => {
    const olderCard = buildCard({ createdAt: EARLIER })
    const newerCard = buildCard({ createdAt: LATER })

    expect(sortNewestFirst([olderCard, newerCard])).toEqual([newerCard, olderCard])
  })

  it('orders cards with equal createdAt independently of the input order', () => {
    const cards = [buildCard(), buildCard(), buildCard()]

    expect(sortNewestFirst([...cards].reverse())).toEqual(sortNewestFirst(cards))
  })
})

describe('sortByStatusDate', () => {
  const earlierCard = buildCard({ scheduledAt: EARLIER, shotAt: EARLIER, publishedAt: EARLIER })
  const laterCard = buildCard({ scheduledAt: LATER, shotAt: LATER, publishedAt: LATER })

  it('puts the earliest scheduled card first', () => {
    expect(sortByStatusDate([laterCard, earlierCard], 'scheduled')[0]).toBe(earlierCard)
  })

  it('keeps the planned order of a shoot', () => {
    const cards = [0, 1].map((shootOrder) => buildCard({ scheduledAt: EARLIER, shootOrder }))

    expect(sortByStatusDate([...cards].reverse(), 'scheduled')).toEqual(cards)
  })

  it.each(['shot', 'published'] as const)('puts the latest %s card first', (status) => {
    expect(sortByStatusDate([earlierCard, laterCard], status)[0]).toBe(laterCard)
  })
})
