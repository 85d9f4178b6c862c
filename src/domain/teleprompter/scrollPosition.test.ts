import { advancePosition, convertToOffset, convertToPosition, getProgress } from './scrollPosition'

const BLOCK_HEIGHTS = [100, 40, 60]

function measureDurationMs(blockHeights: number[], frameMs: number, durationSec: number) {
  let elapsedMs = 0
  for (let position = 0; position < blockHeights.length; elapsedMs += frameMs) {
    position = advancePosition(position, blockHeights, frameMs, durationSec)
  }
  return elapsedMs
}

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

describe('advancePosition', () => {
  it.each([0, 0.95, 1.5])('moves at the same velocity from position %d', (position) => {
    const nextPosition = advancePosition(position, BLOCK_HEIGHTS, 1000, 10)

    expect(
      convertToOffset(nextPosition, BLOCK_HEIGHTS) - convertToOffset(position, BLOCK_HEIGHTS),
    ).toBeCloseTo(20)
  })

  it.each([30, 60, 120])('ends within 50 ms of the duration at %d frames a second', (frameRate) => {
    expect(measureDurationMs(BLOCK_HEIGHTS, 1000 / frameRate, 132)).toBeCloseTo(132_000, -2)
  })

  it.each([[[31]], [[940, 58, 2820]]])('takes the same time for the heights %j', (blockHeights) => {
    expect(measureDurationMs(blockHeights, 16, 8)).toBeCloseTo(8000, -2)
  })
})
