import { createFakeClipFileService } from '@dev/fakes/clipFiles'
import { buildCard, buildClip } from '@test/factories'

import { countUnsavedClips, unlinkClip, useClipStore } from './clipStore'
import { putRecords } from './records'

const card = buildCard()
const savedClip = buildClip(card.id)

beforeEach(() => {
  putRecords(useClipStore, [
    savedClip,
    buildClip(card.id, { assetId: null }),
    buildClip(buildCard().id, { assetId: null }),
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

describe('unlinkClip', () => {
  it('removes a clip that has no file', () => {
    unlinkClip({ clipFiles: createFakeClipFileService() }, savedClip)

    expect(useClipStore.getState().has(savedClip.id)).toBe(false)
  })
})
