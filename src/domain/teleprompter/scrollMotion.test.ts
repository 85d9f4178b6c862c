import { advancePosition, getRemainingSec } from './scrollMotion'
import { convertToOffset } from './scrollPosition'

/** Average velocities of 30, 80, 13 and 50 points a second. */
const TRACK = { blockHeights: [120, 40, 40, 100], blockDurationsSec: [4, 0.5, 3, 2] }

function listPositions(frameMs: number) {
  const positions = []
  for (let position = 0; position < 4; position = advancePosition(position, TRACK, frameMs)) {
    positions.push(position)
  }
  return positions
}

function listDifferences(values: number[]) {
  return values.slice(1).map((value, index) => value - (values[index] ?? 0))
}

function listVelocities() {
  const offsets = listPositions(1).map((position) => convertToOffset(position, TRACK.blockHeights))
  return listDifferences(offsets).map((distance) => distance * 1000)
}

describe('advancePosition', () => {
  it.each([30, 60, 120])('passes each block in its duration at %d frames a second', (frameRate) => {
    const blockIndexes = listPositions(1000 / frameRate).map(Math.floor)

    for (const [index, expectedSec] of TRACK.blockDurationsSec.entries()) {
      const frameCount = blockIndexes.filter((blockIndex) => blockIndex === index).length
      expect(frameCount / frameRate).toBeCloseTo(expectedSec, 1)
    }
  })

  it('changes the velocity gradually between blocks', () => {
    const velocityChanges = listDifferences(listVelocities()).map(Math.abs)

    expect(Math.max(...velocityChanges)).toBeLessThan(1)
  })

  it('never stops or moves backwards', () => {
    expect(Math.min(...listVelocities())).toBeGreaterThan(0)
  })

  it('passes several blocks in one long frame', () => {
    expect(advancePosition(0, TRACK, 7500)).toBeCloseTo(3)
  })

  it('stays at the end', () => {
    expect(advancePosition(4, TRACK, 16)).toBe(4)
  })
})

describe('getRemainingSec', () => {
  it.each([
    [0, 9.5],
    [2.5, 3.5],
    [4, 0],
  ])('returns the time from position %d to the end', (position, expectedSec) => {
    expect(getRemainingSec(position, TRACK)).toBeCloseTo(expectedSec)
  })
})
