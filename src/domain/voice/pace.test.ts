import { buildScript } from '@test/factories'

import { addPassage, EMPTY_PACE_SAMPLE, getMeasuredDurationSec } from './pace'

describe('addPassage', () => {
  it('adds the measured and the estimated time', () => {
    expect(addPassage({ measuredSec: 1, estimatedSec: 1 }, buildScript(1), 5)).toEqual({
      measuredSec: 6,
      estimatedSec: 5,
    })
  })

  it.each([
    ['a skipped sentence', buildScript(1), 0.5],
    ['a word after an ad-lib', 'Rinse', 8],
    ['a move backwards', '', 1],
  ])('ignores %s', (_description, passage, measuredSec) => {
    expect(addPassage(EMPTY_PACE_SAMPLE, passage, measuredSec)).toBe(EMPTY_PACE_SAMPLE)
  })
})

describe('getMeasuredDurationSec', () => {
  const sample = { measuredSec: 5, estimatedSec: 4 }

  it('applies the pace to all the words and adds the directions', () => {
    expect(getMeasuredDurationSec(sample, `${buildScript(2)} [Pause 3 s]`)).toBe(13)
  })

  it('returns null when little of the script was read', () => {
    expect(getMeasuredDurationSec(sample, buildScript(5))).toBeNull()
  })
})
