import { buildCard, buildClipSequence } from '@test/factories'

import type { Clip } from './clip'
import { MAX_CACHE_SIZE_BYTES, selectEvictions } from './eviction'

const shotCard = buildCard({ status: 'shot' })
const publishedCard = buildCard({ status: 'published' })
const cards = new Map([shotCard, publishedCard].map((card) => [card.id, card]))

/** Returns the indexes of the evicted clips, when the cache has room for two. */
function getEvictedIndexes(overrides: Partial<Clip>[]) {
  const clips = buildClipSequence(shotCard.id, overrides)
  const videos = clips.map((clip) => ({ clip, sizeBytes: MAX_CACHE_SIZE_BYTES / 2 }))
  return selectEvictions(videos, cards).map(({ clip }) => clips.indexOf(clip))
}

describe('selectEvictions', () => {
  it('evicts nothing at the limit', () => {
    expect(getEvictedIndexes([{}, {}])).toEqual([])
  })

  it('evicts the oldest until the rest fit', () => {
    expect(getEvictedIndexes([{}, {}, {}, {}])).toEqual([0, 1])
  })

  it('evicts an unstarred take before an older starred one', () => {
    expect(getEvictedIndexes([{ isStarred: true }, {}, {}])).toEqual([1])
  })

  it('evicts a published take before any of a card in progress', () => {
    expect(getEvictedIndexes([{}, {}, { cardId: publishedCard.id, isStarred: true }])).toEqual([2])
  })
})
