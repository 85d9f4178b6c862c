import { buildCard, buildSteps } from '@test/factories'

import type { VideoCard } from './card'
import { searchCards } from './search'

function matchesQuery(card: VideoCard, query: string) {
  return searchCards([card], query).includes(card)
}

describe('searchCards', () => {
  it.each<[string, Partial<VideoCard>]>([
    ['title', { title: 'Fringe' }],
    ['hook', { hook: 'Fringe' }],
    ['script', { script: 'Fringe' }],
    ['caption', { caption: 'Fringe' }],
    ['notes', { notes: 'Fringe' }],
    ['steps', { steps: buildSteps(['Fringe']) }],
    ['hashtags', { hashtags: ['#fringe'] }],
  ])('searches the %s', (_field, fields) => {
    expect(matchesQuery(buildCard(fields), 'fringe')).toBe(true)
  })

  it.each([
    ['perche', 'Perché'],
    ['PERCHÉ', 'perche'],
    ['strasse', 'Straße'],
    ['lodz', 'Łódź'],
    ['istanbul', 'İstanbul'],
    ['don’t', "Don't"],
    ['美容', '東京の美容室'],
    ['شعر', 'شَعْر'],
    ['احمد', 'أحمد'],
    ['dye, roots', 'Box dye on dark roots'],
    ['"box dye"', 'Box dye to balayage'],
    ['dye - roots?', 'Box dye on dark roots'],
    ['9-5', 'Hair for your 9–5'],
    ['9–5', 'Hair for your 9-5'],
    ['東京、美容', '東京の美容室'],
    ['  dye   box ', 'Box dye to balayage'],
  ])('finds "%s" in "%s"', (query, title) => {
    expect(matchesQuery(buildCard({ title }), query)).toBe(true)
  })

  it('requires every word of the query', () => {
    expect(matchesQuery(buildCard({ title: 'Box dye' }), 'box fringe')).toBe(false)
  })

  it('treats pattern syntax as text', () => {
    expect(matchesQuery(buildCard(), '.*')).toBe(false)
  })

  it('finds text that was added after an earlier search', () => {
    const card = buildCard()
    matchesQuery(card, 'fringe')

    expect(matchesQuery({ ...card, hook: 'Fringe' }, 'fringe')).toBe(true)
  })

  it('does not find text that was removed after an earlier search', () => {
    const card = buildCard({ hook: 'Fringe' })
    matchesQuery(card, 'fringe')

    expect(matchesQuery({ ...card, hook: '' }, 'fringe')).toBe(false)
  })
})
