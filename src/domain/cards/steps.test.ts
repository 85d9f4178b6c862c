import { buildCard } from '@test/factories'

import type { VideoCard } from './card'
import {
  insertStep,
  moveStep,
  removeBlankSteps,
  removeStep,
  setStepLines,
  setStepText,
  toggleStep,
} from './steps'

const card = buildCard({
  steps: ['a', 'b', 'c'].map((id, order) => ({ id, text: `Shot ${id}`, done: false, order })),
})

function listSteps({ steps }: VideoCard) {
  return steps.map(({ order, id }) => `${order}:${id}`)
}

describe('toggleStep', () => {
  it('sets done on the given step only', () => {
    expect(toggleStep(card, 'b').steps.map((step) => step.done)).toEqual([false, true, false])
  })
})

describe('setStepLines', () => {
  function listTexts(text: string) {
    return setStepLines(card, 'b', text, () => 'new').steps.map((step) => step.text)
  }

  it('makes one step of each line, without its list marker', () => {
    expect(listTexts('1. Wash\n\n2. Cut\n3. Dry\n')).toEqual([
      'Shot a',
      'Wash',
      'Cut',
      'Dry',
      'Shot c',
    ])
  })

  it('keeps a single line as typed', () => {
    expect(listTexts('1. Wash ')).toEqual(['Shot a', '1. Wash ', 'Shot c'])
  })
})

describe('insertStep', () => {
  it('inserts at the order of the step and renumbers the rest', () => {
    const step = { id: 'd', text: '', done: false, order: 1 }

    expect(listSteps(insertStep(card, step))).toEqual(['0:a', '1:d', '2:b', '3:c'])
  })

  it('appends a step whose order is past the end', () => {
    const step = { id: 'd', text: '', done: false, order: 9 }

    expect(listSteps(insertStep(card, step))).toEqual(['0:a', '1:b', '2:c', '3:d'])
  })
})

describe('removeStep', () => {
  it('renumbers the remaining steps', () => {
    expect(listSteps(removeStep(card, 'a'))).toEqual(['0:b', '1:c'])
  })
})

describe('moveStep', () => {
  it('moves a step down', () => {
    expect(listSteps(moveStep(card, 'a', 2))).toEqual(['0:b', '1:c', '2:a'])
  })

  it('moves a step up', () => {
    expect(listSteps(moveStep(card, 'c', 1))).toEqual(['0:a', '1:c', '2:b'])
  })

  it.each([-1, 3])('ignores the index %d, which is outside the list', (toIndex) => {
    expect(moveStep(card, 'b', toIndex)).toBe(card)
  })
})

describe('removeBlankSteps', () => {
  it('removes a step that holds only whitespace', () => {
    expect(listSteps(removeBlankSteps(setStepText(card, 'b', ' ')))).toEqual(['0:a', '1:c'])
  })

  it('returns the same card when no step is blank', () => {
    expect(removeBlankSteps(card)).toBe(card)
  })
})
