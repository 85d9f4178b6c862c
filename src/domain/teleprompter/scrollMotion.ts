// Each block passes the reading line in its own duration, so neighbours have different average
// velocities. A cubic curve inside each block joins them without a sudden change of velocity.
//
// These worklets run on the UI thread. A worklet is not hoisted, so each follows those it calls.

export interface ScrollTrack {
  blockHeights: readonly number[]
  blockDurationsSec: readonly number[]
}

/** The velocities at the two edges of a block, as fractions of its average velocity. */
type EdgeSlopes = readonly [start: number, end: number]

const BISECTION_STEP_COUNT = 32

function getAverageVelocity(track: ScrollTrack, index: number): number {
  'worklet'
  return (track.blockHeights[index] ?? Infinity) / (track.blockDurationsSec[index] ?? 1)
}

/** An edge takes the lower velocity of its two blocks, so the text never moves backwards. */
function getEdgeSlopes(track: ScrollTrack, index: number): EdgeSlopes {
  'worklet'
  const velocity = getAverageVelocity(track, index)
  return [
    Math.min(1, getAverageVelocity(track, index - 1) / velocity),
    Math.min(1, getAverageVelocity(track, index + 1) / velocity),
  ]
}

/** A cubic Hermite curve from (0, 0) to (1, 1). */
function getHeightFraction(timeFraction: number, [startSlope, endSlope]: EdgeSlopes): number {
  'worklet'
  const remainingFraction = 1 - timeFraction
  const deviation = (startSlope - 1) * remainingFraction - (endSlope - 1) * timeFraction
  return timeFraction + timeFraction * remainingFraction * deviation
}

/** Returns the time from the start of the block at `position` to `position`. */
function getSecondsIntoBlock(position: number, track: ScrollTrack): number {
  'worklet'
  const index = Math.floor(position)
  const slopes = getEdgeSlopes(track, index)
  let low = 0
  let high = 1
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const middle = (low + high) / 2
    if (getHeightFraction(middle, slopes) <= position - index) low = middle
    else high = middle
  }
  return low * (track.blockDurationsSec[index] ?? 0)
}

/** Returns the position after `elapsedMs`, at most the block count. */
export function advancePosition(position: number, track: ScrollTrack, elapsedMs: number): number {
  'worklet'
  const { blockDurationsSec } = track
  let secondsIntoBlock = getSecondsIntoBlock(position, track) + elapsedMs / 1000
  for (let index = Math.floor(position); index < blockDurationsSec.length; index += 1) {
    const durationSec = blockDurationsSec[index] ?? 0
    if (secondsIntoBlock < durationSec) {
      return index + getHeightFraction(secondsIntoBlock / durationSec, getEdgeSlopes(track, index))
    }
    secondsIntoBlock -= durationSec
  }
  return blockDurationsSec.length
}

export function getRemainingSec(position: number, track: ScrollTrack): number {
  'worklet'
  let remainingSec = 0
  for (let index = Math.floor(position); index < track.blockDurationsSec.length; index += 1) {
    remainingSec += track.blockDurationsSec[index] ?? 0
  }
  return remainingSec - getSecondsIntoBlock(position, track)
}
