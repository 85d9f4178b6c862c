import type { VideoCard } from '@/domain/cards/card'
import { estimateSpeechDurationSec, sumDirectionDurationsSec } from '@/domain/script/speechDuration'

import type { ScriptBlock } from './scriptBlocks'

export const TARGET_DURATION_RANGE_SEC = { min: 1, max: 3600 } as const

/** Above this rate, speech is hard to follow. */
export const MAX_COMFORTABLE_WORDS_PER_MINUTE = 240

/** The time of a block without words, such as a row of emoji. */
const WORDLESS_BLOCK_SEC = 0.3

export interface ScrollTiming {
  durationSec: number
  wordsPerMinute: number
}

/** Converts a speed level from 1 to 10 into a speaking rate. */
export function getWordsPerMinute(speed: number): number {
  return 75 + 15 * speed
}

/** `targetDurationSec` is the choice in Fit to time, which overrides `speed` unless it is `null`. */
export function getScrollTiming(
  spokenText: string,
  speed: number,
  targetDurationSec: number | null,
): ScrollTiming {
  const wordsPerMinute = getWordsPerMinute(speed)
  const durationSec = estimateSpeechDurationSec(spokenText, wordsPerMinute)
  if (targetDurationSec === null) return { durationSec, wordsPerMinute }

  const directionsSec = sumDirectionDurationsSec(spokenText)
  const scales = getTimeScales(durationSec - directionsSec, directionsSec, targetDurationSec)
  return {
    durationSec: targetDurationSec,
    wordsPerMinute: Math.round(wordsPerMinute / scales.speech),
  }
}

/** Divides `durationSec` among `blocks` by their speaking times. */
export function getBlockDurationsSec(
  blocks: readonly ScriptBlock[],
  durationSec: number,
): number[] {
  const totalsSec = { speech: 0, direction: 0 }
  const estimates = blocks.map(({ text, isDirection }) => ({
    kind: isDirection ? ('direction' as const) : ('speech' as const),
    estimatedSec: estimateSpeechDurationSec(text) || WORDLESS_BLOCK_SEC,
  }))
  for (const { kind, estimatedSec } of estimates) totalsSec[kind] += estimatedSec

  const scales = getTimeScales(totalsSec.speech, totalsSec.direction, durationSec)
  return estimates.map(({ kind, estimatedSec }) => estimatedSec * scales[kind])
}

/** Stores `durationSec` as the card's Fit to time, in whole seconds within the range. */
export function setFitDuration(card: VideoCard, durationSec: number | null): VideoCard {
  const { min, max } = TARGET_DURATION_RANGE_SEC
  const fitDurationSec =
    durationSec === null ? null : Math.min(max, Math.max(min, Math.round(durationSec)))
  return fitDurationSec === card.fitDurationSec ? card : { ...card, fitDurationSec }
}

/** Directions keep their time, unless that leaves none for speech or there is no speech. */
function getTimeScales(
  speechSec: number,
  directionsSec: number,
  targetSec: number,
): Record<'speech' | 'direction', number> {
  if (speechSec > 0 && targetSec > directionsSec) {
    return { speech: (targetSec - directionsSec) / speechSec, direction: 1 }
  }
  const scale = targetSec / (speechSec + directionsSec)
  return { speech: scale, direction: scale }
}
