import { buildCard, buildClip } from '@test/factories'

import { findTemporaryFile } from './temporaryFile'

const clip = buildClip(buildCard().id)

function buildFile(secAfterStart: number) {
  return {
    uri: `file:///cache/${secAfterStart}.mov`,
    modifiedAtMs: Date.parse(clip.recordedAt) + secAfterStart * 1000,
  }
}

describe('findTemporaryFile', () => {
  it('returns the first file modified after the start of the recording', () => {
    const files = [buildFile(90), buildFile(-5), buildFile(30)]

    expect(findTemporaryFile(clip, files)).toEqual(buildFile(30))
  })

  it.each([0.5, 600])('ignores a file modified %d s after the start', (secAfterStart) => {
    expect(findTemporaryFile(clip, [buildFile(secAfterStart)])).toBeUndefined()
  })
})
