import { buildCard, buildClip } from '@test/factories'

import { clipSchema } from './clip'

const { id, cardId, recordedAt } = buildClip(buildCard().id)

describe('clipSchema', () => {
  it.each([
    ['saved', { assetId: 'ph://1', durationSec: 12 }],
    ['kept', { assetId: null, durationSec: 12 }],
    ['recording', { assetId: null, durationSec: 0 }],
  ])('migrates a clip of format version 1 to the state %s', (state, fields) => {
    const storedClip = { id, cardId, recordedAt, ...fields }

    expect(clipSchema.parse(storedClip)).toMatchObject({ ...storedClip, state, stepId: null })
  })

  it('keeps a stored state', () => {
    const clip = buildClip(cardId, { state: 'review' })

    expect(clipSchema.parse(clip)).toEqual(clip)
  })
})
