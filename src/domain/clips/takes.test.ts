import { buildCard, buildClip, buildClipSequence } from '@test/factories'

import { createTakeFileName, formatTakeName, getCardTakes, selectFrameUris } from './takes'

const card = buildCard()
const [firstStepId, secondStepId] = card.steps.map(({ id }) => id)
const removedStepId = buildCard().id

describe('getCardTakes', () => {
  it('numbers the takes within each step', () => {
    const clips = buildClipSequence(card.id, [
      { stepId: firstStepId },
      { stepId: secondStepId },
      { stepId: firstStepId },
    ])

    expect(getCardTakes(card, clips).map(formatTakeName)).toEqual([
      'Step 1 · Take 1',
      'Step 2 · Take 1',
      'Step 1 · Take 2',
    ])
  })

  it('lists a take of a removed step under the whole video', () => {
    const clip = buildClip(card.id, { stepId: removedStepId })

    expect(getCardTakes(card, [clip])).toMatchObject([{ stepId: null }])
  })

  it('stars only the newest when a removed step brings a second starred take', () => {
    const clips = buildClipSequence(card.id, [
      { isStarred: true },
      { stepId: removedStepId, isStarred: true },
    ])

    expect(getCardTakes(card, clips).map(({ isStarred }) => isStarred)).toEqual([false, true])
  })

  it('omits a clip that is still recording', () => {
    expect(getCardTakes(card, [buildClip(card.id, { state: 'recording' })])).toEqual([])
  })
})

describe('createTakeFileName', () => {
  const takes = getCardTakes(card, [buildClip(card.id, { stepId: secondStepId })])

  it.each([
    ['Why your colour fades', 'Why your colour fades Step 2 Take 1.mov'],
    ['../50% off: today?', '50 off today Step 2 Take 1.mov'],
    ['a'.repeat(120), `${'a'.repeat(42)} Step 2 Take 1.mov`],
  ])('names a take of "%s"', (title, expectedName) => {
    expect(takes.map((take) => createTakeFileName({ ...card, title }, take, 'mov'))).toEqual([
      expectedName,
    ])
  })
})

describe('selectFrameUris', () => {
  it.each([
    ['the first starred clip', [false, true, true], 'frame-1'],
    ['the newest clip when none is starred', [false, false, false], 'frame-2'],
  ])('uses %s', (_description, stars, expectedUri) => {
    const clips = buildClipSequence(
      card.id,
      stars.map((isStarred) => ({ isStarred })),
    )
    const thumbnails = new Map(clips.map(({ id }, index) => [id, { uri: `frame-${index}` }]))

    expect(selectFrameUris(clips, thumbnails).get(card.id)).toBe(expectedUri)
  })
})
