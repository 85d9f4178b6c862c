import { convertToOffset, convertToPosition, getProgress } from './scrollPosition'

const BLOCK_HEIGHTS = [100, 40, 60]

describe.each([
  [0, 0],
  [0.5, 50],
  [1.25, 110],
  [3, 200],
])('position %d and offset %d', (position, offset) => {
  it('converts the position to the offset', () => {
    expect(convertToOffset(position, BLOCK_HEIGHTS)).toBe(offset)
  })

  it('converts the offset to the position', () => {
    expect(convertToPosition(offset, BLOCK_HEIGHTS)).toBe(position)
  })
})

describe('convertToPosition', () => {
  it.each([
    [-30, 0],
    [900, 3],
  ])('clamps offset %d to position %d', (offset, expectedPosition) => {
    expect(convertToPosition(offset, BLOCK_HEIGHTS)).toBe(expectedPosition)
  })
})

describe('getProgress', () => {
  it('measures by height, not by block count', () => {
    expect(getProgress(1, BLOCK_HEIGHTS)).toBe(0.5)
  })

  it('returns 0 for no blocks', () => {
    expect(getProgress(0, [])).toBe(0)
  })
})
