import type { VideoCard } from '@/domain/cards/card'
import { buildCard } from '@test/factories'
import { buildContentPlan } from '@test/factories/export'

import { getContentPlanRows, sortForContentPlan } from './contentPlan'
import { buildContentPlanText, buildPlainText } from './plainText'

const MONDAY = '2027-01-11T09:00:00.000Z'
const WEDNESDAY = '2027-01-13T17:00:00.000Z'
const FRIDAY = '2027-01-15T17:00:00.000Z'

function getRow(overrides: Partial<VideoCard>) {
  return getContentPlanRows(buildContentPlan([buildCard(overrides)]))[0]
}

describe('sortForContentPlan', () => {
  it('sorts by posting date, then in shooting order, with undated cards last', () => {
    const cards = [
      buildCard({ status: 'published', publishedAt: WEDNESDAY }),
      buildCard({ postAt: FRIDAY }),
      buildCard({ scheduledAt: MONDAY, shootOrder: 0 }),
      buildCard({ scheduledAt: MONDAY, shootOrder: 1 }),
      buildCard(),
    ]

    expect(sortForContentPlan(cards.toReversed())).toEqual(cards)
  })
})

describe('getContentPlanRows', () => {
  it.each(['published', 'archived'])('has the publication date of a %s card', (status) => {
    const row = getRow({ status, postAt: WEDNESDAY, publishedAt: FRIDAY })

    expect(row.postDate).toBe('Fri 15 Jan 2027, 18:00')
  })

  it('has the posting date of a card that was set back from published', () => {
    const row = getRow({ status: 'shot', postAt: WEDNESDAY, publishedAt: FRIDAY })

    expect(row.postDate).toBe('Wed 13 Jan 2027, 18:00')
  })

  it('keeps a title on one line', () => {
    expect(getRow({ title: '', hook: 'Stop.\nRinse cool.' }).title).toBe('Stop. Rinse cool.')
  })
})

describe('buildContentPlanText', () => {
  it('has the table, then each card', () => {
    const plan = buildContentPlan([
      buildCard({ title: 'Toner', status: 'scheduled', scheduledAt: MONDAY, postAt: WEDNESDAY }),
      buildCard({ title: 'Box dye' }),
    ])

    expect(buildContentPlanText(plan).split('\n\n---\n\n')).toEqual([
      [
        'CONTENT PLAN',
        '1. Toner | Scheduled | Shoot Mon 11 Jan 2027, 10:00 | Post Wed 13 Jan 2027, 18:00',
        '2. Box dye | Scripted',
      ].join('\n'),
      ...plan.documents.map(buildPlainText),
    ])
  })
})
