// An online Viterbi alignment of recognised words with the script. A score is the evidence for one
// explanation of all the words so far. State `index` means that script token `index` is read next.
import { getMatchScore } from './matchScore'

/** A recognised word that the script does not have. */
const INSERTION_COST = 1.6
/** A script word that was not recognised. */
const DELETION_COST = 1.8
/** Starting or ending an ad-lib. The words of the ad-lib cost nothing. */
const AD_LIB_COST = 2.5
const SENTENCE_JUMP_COST = 6.5
const MID_SENTENCE_JUMP_COST = 9.5
const JUMP_COST_PER_TOKEN = 0.03
/** A drag gives only an approximate position, so the tokens near it are also likely. */
const ANCHOR_COST_PER_TOKEN = 0.6

/** The search range around the best state, which makes the work independent of script length. */
const SEARCH_TOKENS_BEHIND = 100
const SEARCH_TOKENS_AHEAD = 150

export interface ScriptToken {
  value: string
  isSentenceStart: boolean
}

export interface Alignment {
  /** The state of the first element of both score arrays. */
  firstIndex: number
  readingScores: number[]
  adLibScores: number[]
  bestIndex: number
  bestScore: number
  /** Whether the last recognised word matches the script token before `bestIndex`. */
  isLastWordMatched: boolean
}

/** Returns the alignment of a speaker who is about to read from near `anchorIndex`. */
export function createAlignment(anchorIndex: number, tokenCount: number): Alignment {
  const { firstIndex, lastIndex } = getSearchRange(anchorIndex, tokenCount)
  const readingScores = Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_score, slot) => -ANCHOR_COST_PER_TOKEN * Math.abs(firstIndex + slot - anchorIndex),
  )
  return {
    firstIndex,
    readingScores,
    adLibScores: [],
    bestIndex: anchorIndex,
    bestScore: 0,
    isLastWordMatched: false,
  }
}

/** Returns the alignment after one more recognised `word`. */
export function extendAlignment(
  previous: Alignment,
  word: string,
  tokens: readonly ScriptToken[],
): Alignment {
  const { firstIndex, lastIndex } = getSearchRange(previous.bestIndex, tokens.length)
  const readingScores: number[] = []
  const adLibScores: number[] = []
  let best = { bestIndex: firstIndex, bestScore: -Infinity, isLastWordMatched: false }
  // The score of having reached the token before `index`, and of `word` being that token.
  let arrivalScore = -Infinity
  let matchScore = 0

  for (let index = firstIndex; index <= lastIndex; index += 1) {
    const previousReading = previous.readingScores[index - previous.firstIndex] ?? -Infinity
    const previousAdLib = previous.adLibScores[index - previous.firstIndex] ?? -Infinity
    const readingScore = Math.max(arrivalScore + matchScore, previousReading - INSERTION_COST)
    const adLibScore = Math.max(previousAdLib, previousReading - AD_LIB_COST)
    readingScores.push(readingScore)
    adLibScores.push(adLibScore)

    const score = Math.max(readingScore, adLibScore)
    if (score > best.bestScore) {
      const isLastWordMatched = matchScore > 0 && readingScore >= adLibScore
      best = { bestIndex: index, bestScore: score, isLastWordMatched }
    }

    const token = tokens[index]
    if (!token) break
    arrivalScore = Math.max(
      previousReading,
      previousAdLib - AD_LIB_COST,
      arrivalScore - DELETION_COST,
      previous.bestScore - getJumpCost(token, index - previous.bestIndex),
    )
    matchScore = getMatchScore(word, token.value)
  }
  return { firstIndex, readingScores, adLibScores, ...best }
}

/** Returns the highest score of the states that are at most `radius` from `centerIndex`. */
export function getBestScoreNear(
  alignment: Alignment,
  centerIndex: number,
  radius: number,
): number {
  const start = Math.max(0, centerIndex - radius - alignment.firstIndex)
  const end = Math.max(0, centerIndex + radius + 1 - alignment.firstIndex)
  return Math.max(
    ...alignment.readingScores.slice(start, end),
    ...alignment.adLibScores.slice(start, end),
  )
}

function getJumpCost(target: ScriptToken, distance: number): number {
  const baseCost = target.isSentenceStart ? SENTENCE_JUMP_COST : MID_SENTENCE_JUMP_COST
  return baseCost + JUMP_COST_PER_TOKEN * Math.abs(distance)
}

function getSearchRange(
  centerIndex: number,
  tokenCount: number,
): { firstIndex: number; lastIndex: number } {
  return {
    firstIndex: Math.max(0, centerIndex - SEARCH_TOKENS_BEHIND),
    lastIndex: Math.min(tokenCount, centerIndex + SEARCH_TOKENS_AHEAD),
  }
}
