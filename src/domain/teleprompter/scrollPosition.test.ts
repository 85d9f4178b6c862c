import { alignWithLine, convertToOffset, convertToPosition } from './scrollPosition'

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

describe('alignWithLine', () => {
  it.each([
    ['the middle of five lines', 0.5, 0.4],
    ['the start of a block', 2, 2],
    ['the end of the script', 3, 3],
  ])('returns the top of the line at %s', (_description, textPosition, expectedPosition) => {
    expect(alignWithLine(textPosition, BLOCK_HEIGHTS, 20)).toBe(expectedPosition)
  })
})
