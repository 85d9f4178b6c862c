import { BRAND_ID, buildCard, buildSecondBrand } from '@test/factories'

import { DEFAULT_FILTERS, filterCards, hasActiveFilters } from './filters'

const SCHEDULED_AT = '2027-01-10T09:00:00.000Z'

describe('filterCards', () => {
  const activeCard = buildCard()
  const archivedCard = buildCard({ status: 'archived' })

  it('excludes archived cards by default', () => {
    expect(filterCards([activeCard, archivedCard], DEFAULT_FILTERS)).toEqual([activeCard])
  })

  it('returns archived cards under their own status', () => {
    const filters = { ...DEFAULT_FILTERS, status: 'archived' as const }

    expect(filterCards([activeCard, archivedCard], filters)).toEqual([archivedCard])
  })

  it('returns only cards without a date when hasDate is false', () => {
    const cards = [activeCard, buildCard({ scheduledAt: SCHEDULED_AT })]

    expect(filterCards(cards, { ...DEFAULT_FILTERS, hasDate: false })).toEqual([activeCard])
  })

  it('requires all five filters to pass', () => {
    const match = buildCard({
      title: 'Fringe',
      status: 'shot',
      favourite: true,
      scheduledAt: SCHEDULED_AT,
    })
    const cards = [
      match,
      buildCard({ ...match, title: 'Balayage' }),
      buildCard({ ...match, status: 'published' }),
      buildCard({ ...match, favourite: false }),
      buildCard({ ...match, scheduledAt: null }),
      buildCard({ ...match, brandId: buildSecondBrand().id }),
    ]

    const matches = filterCards(cards, {
      query: 'fringe',
      status: 'shot',
      brandId: BRAND_ID,
      hasDate: true,
      favouritesOnly: true,
    })

    expect(matches).toEqual([match])
  })
})

describe('hasActiveFilters', () => {
  it('does not count a query of whitespace', () => {
    expect(hasActiveFilters({ ...DEFAULT_FILTERS, query: ' ' })).toBe(false)
  })

  it('counts the filter for cards without a date', () => {
    expect(hasActiveFilters({ ...DEFAULT_FILTERS, hasDate: false })).toBe(true)
  })
})
