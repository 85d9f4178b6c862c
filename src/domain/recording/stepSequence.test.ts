import type { Clip } from '@/domain/clips/clip'
import { getCardTakes } from '@/domain/clips/takes'
import { NOW } from '@test/clock'
import { buildCard, buildClipSequence, buildSteps } from '@test/factories'

import { findNextUntickedStep, getStartBlockIndex, resetFilming } from './stepSequence'

/** Returns steps whose ids are "a", "b" and "c". */
function buildNamedSteps(doneIds: string[] = []) {
  return ['a', 'b', 'c'].map((id, order) => ({ id, order, text: id, done: doneIds.includes(id) }))
}

describe('findNextUntickedStep', () => {
  it('skips a ticked step', () => {
    expect(findNextUntickedStep(buildNamedSteps(['b']), 'a')?.id).toBe('c')
  })

  it('returns to an earlier unticked step after the last one', () => {
    expect(findNextUntickedStep(buildNamedSteps(['b']), 'c')?.id).toBe('a')
  })

  it('returns undefined when every other step is ticked', () => {
    expect(findNextUntickedStep(buildNamedSteps(['a', 'c']), 'b')).toBeUndefined()
  })
})

describe('getStartBlockIndex', () => {
  const card = buildCard({ steps: buildNamedSteps() })

  function getIndex(stepId: string | null, overrides: Partial<Clip>[]) {
    const takes = getCardTakes(card, buildClipSequence(card.id, overrides))
    return getStartBlockIndex(card.steps, takes, stepId)
  }

  it.each(['a', null])('starts the step %s at the hook', (stepId) => {
    expect(getIndex(stepId, [{ stepId, startBlockIndex: 3 }])).toBe(0)
  })

  it('continues from the starred take of the nearest filmed step', () => {
    const clips = [
      { stepId: 'a', endBlockIndex: 4, isStarred: true },
      { stepId: 'a', endBlockIndex: 1 },
    ]

    expect(getIndex('c', clips)).toBe(4)
  })

  it('returns to the start of the step’s own take', () => {
    expect(
      getIndex('b', [
        { stepId: 'a', endBlockIndex: 4 },
        { stepId: 'b', startBlockIndex: 5 },
      ]),
    ).toBe(5)
  })

  it('continues from the previous step when that was filmed again', () => {
    expect(
      getIndex('b', [
        { stepId: 'b', startBlockIndex: 5 },
        { stepId: 'a', endBlockIndex: 4 },
      ]),
    ).toBe(4)
  })
})

describe('resetFilming', () => {
  it.each([
    ['scheduled', { scheduledAt: NOW.toISOString() }],
    ['scripted', {}],
    ['idea', { script: '' }],
  ])('sets the status back to %s', (expectedStatus, fields) => {
    expect(resetFilming(buildCard({ status: 'shot', ...fields }), NOW).status).toBe(expectedStatus)
  })

  it('unticks the steps', () => {
    const card = buildCard({ status: 'shot', steps: buildSteps(['Wide'], 1) })

    expect(resetFilming(card, NOW).steps).toMatchObject([{ done: false }])
  })
})
