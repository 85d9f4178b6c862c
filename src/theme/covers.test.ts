import fc from 'fast-check'

import { coverGradients, getCoverGradient } from './covers'

describe('getCoverGradient', () => {
  it('distributes UUIDs over all six gradients', () => {
    const ids = fc.sample(fc.uuid(), 100)

    expect(new Set(ids.map(getCoverGradient))).toEqual(new Set(Object.values(coverGradients)))
  })

  it('returns the same gradient for the same id', () => {
    const ids = fc.sample(fc.uuid(), 20)

    expect(ids.map(getCoverGradient)).toEqual(ids.map(getCoverGradient))
  })
})
