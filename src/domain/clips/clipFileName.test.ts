import { buildCard, buildClip } from '@test/factories'

import { getClipFileName, parseClipFileName } from './clipFileName'

describe('parseClipFileName', () => {
  it('returns the clip of getClipFileName, as kept', () => {
    const clip = buildClip(buildCard().id, { durationSec: 12.345 })

    expect(parseClipFileName(getClipFileName(clip))).toEqual({
      ...clip,
      state: 'kept',
      assetId: null,
    })
  })

  it.each(['', '.DS_Store', 'a_b_1000_1000'])('returns null for the name "%s"', (fileName) => {
    expect(parseClipFileName(fileName)).toBeNull()
  })
})
