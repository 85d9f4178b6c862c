import { buildSteps } from '@test/factories'

import { getChecklist } from './checklist'

describe('getChecklist', () => {
  it('makes the first incomplete step the current one', () => {
    const checklist = getChecklist({ steps: buildSteps(['Wide', 'Close', 'Hands'], 1) })

    expect(checklist).toMatchObject({ doneCount: 1, currentStep: { text: 'Close' } })
  })

  it('is complete when only blank steps are incomplete', () => {
    expect(getChecklist({ steps: buildSteps(['Wide', ' '], 1) }).isComplete).toBe(true)
  })

  it('is not complete without steps', () => {
    expect(getChecklist({ steps: [] }).isComplete).toBe(false)
  })
})
