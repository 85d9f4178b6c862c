import { getMaxFontScale, typography, type TextVariant } from './typography'

function getMaxFontSize(variant: TextVariant) {
  return typography[variant].fontSize * getMaxFontScale(variant)
}

describe('getMaxFontScale', () => {
  it.each([
    ['largeTitle', 'title'],
    ['title', 'heading'],
    ['heading', 'headline'],
  ] as const)('keeps %s larger than %s at the largest text size', (larger, smaller) => {
    expect(getMaxFontSize(larger)).toBeGreaterThan(getMaxFontSize(smaller))
  })
})
