import { buildCard, buildClip } from '@test/factories'

import { countUnsavedClips, useClipStore } from './clipStore'
import { putRecords } from './records'

const card = buildCard()

beforeEach(() => {
  putRecords(useClipStore, [
    buildClip(card.id),
    buildClip(card.id, { state: 'recording' }),
    buildClip(card.id, { state: 'kept' }),
    buildClip(buildCard().id, { state: 'kept' }),
  ])
})

describe('countUnsavedClips', () => {
  it('counts the clips of every card by default', () => {
    expect(countUnsavedClips()).toBe(2)
  })

  it('counts only the clips of cardIds', () => {
    expect(countUnsavedClips([card.id])).toBe(1)
  })

  it('returns 0 when cardIds is empty', () => {
    expect(countUnsavedClips([])).toBe(0)
  })
})
