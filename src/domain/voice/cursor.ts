import { getBestScoreNear, type Alignment } from './alignment'

const MIN_JUMP_TOKENS = 4
/** The score margin that a jump needs over every state near the cursor. */
const FORWARD_JUMP_MARGIN = 0.5
const BACKWARD_JUMP_MARGIN = 1.5

/**
 * Returns the token index to show. It follows a short step forwards at once, ignores a short step
 * backwards, and jumps only on clear evidence, so that the text does not oscillate.
 */
export function getNextCursorIndex(cursorIndex: number, alignment: Alignment): number {
  const { bestIndex, bestScore, isLastWordMatched } = alignment
  if (Math.abs(bestIndex - cursorIndex) < MIN_JUMP_TOKENS) return Math.max(cursorIndex, bestIndex)

  const margin = bestScore - getBestScoreNear(alignment, cursorIndex, MIN_JUMP_TOKENS - 1)
  const minMargin = bestIndex > cursorIndex ? FORWARD_JUMP_MARGIN : BACKWARD_JUMP_MARGIN
  return isLastWordMatched && margin >= minMargin ? bestIndex : cursorIndex
}
