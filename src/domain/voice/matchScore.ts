const SUBSTITUTION_COST = 1

// Length approximates how rare a word is in any language, so no list of common words is needed.
const BASE_REWARD = 0.6
const REWARD_PER_LETTER = 0.65
const MAX_REWARD = 5
const IDEOGRAPH_REWARD = 2.5

/** Shorter words match only when they are equal. */
const MIN_PARTIAL_MATCH_LENGTH = 3
const MIN_SIMILARITY = 0.5
/** The fraction of the reward at `MIN_SIMILARITY`, and its growth with the similarity. */
const MIN_REWARD_RATIO = 0.08
const REWARD_RATIO_SLOPE = 1.6

const IDEOGRAPH_PATTERN = /[\u3040-\u30FF\u3400-\u9FFF]/

/** Returns the evidence that `recognized` is `expected`. It is negative for unlike words. */
export function getMatchScore(recognized: string, expected: string): number {
  if (recognized === expected) return getReward(expected)

  const minLength = Math.min(recognized.length, expected.length)
  const maxLength = Math.max(recognized.length, expected.length)
  if (minLength < MIN_PARTIAL_MATCH_LENGTH) return -SUBSTITUTION_COST
  // An upper bound of the similarity, which skips the edit distance for most pairs.
  if (countSharedLetters(recognized, expected) / maxLength < MIN_SIMILARITY) {
    return -SUBSTITUTION_COST
  }

  const similarity = 1 - getEditDistance(recognized, expected) / maxLength
  if (similarity < MIN_SIMILARITY) return -SUBSTITUTION_COST
  const rewardRatio = MIN_REWARD_RATIO + REWARD_RATIO_SLOPE * (similarity - MIN_SIMILARITY)
  return getReward(expected) * rewardRatio
}

function getReward(word: string): number {
  if (IDEOGRAPH_PATTERN.test(word)) return IDEOGRAPH_REWARD
  return Math.min(MAX_REWARD, BASE_REWARD + REWARD_PER_LETTER * word.length)
}

function countSharedLetters(first: string, second: string): number {
  let sharedCount = 0
  for (let index = 0; index < first.length; index += 1) {
    if (second.includes(first.charAt(index))) sharedCount += 1
  }
  return sharedCount
}

/** The Levenshtein distance. */
function getEditDistance(first: string, second: string): number {
  let previousRow: number[] = []
  for (let row = 1; row <= first.length; row += 1) {
    const currentRow = [row]
    for (let column = 1; column <= second.length; column += 1) {
      // Row 0 is not stored, because each of its values equals the column.
      const diagonal = previousRow[column - 1] ?? column - 1
      const above = previousRow[column] ?? column
      const left = currentRow[column - 1] ?? row
      const isEqual = first[row - 1] === second[column - 1]
      currentRow.push(isEqual ? diagonal : 1 + Math.min(diagonal, above, left))
    }
    previousRow = currentRow
  }
  return previousRow[second.length] ?? second.length
}
