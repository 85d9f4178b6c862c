import { estimateSpeechDurationSec } from '@/domain/script/speechDuration'

export const TARGET_DURATION_RANGE_SEC = { min: 5, max: 600, step: 5 } as const

/** Above this rate, speech is hard to follow. */
export const MAX_COMFORTABLE_WORDS_PER_MINUTE = 240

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
  return {
    durationSec: targetDurationSec,
    wordsPerMinute: Math.round((wordsPerMinute * durationSec) / targetDurationSec),
  }
}

/** Returns the next multiple of the step above (1) or below (-1) `durationSec`, within the range. */
export function stepTargetDuration(durationSec: number, direction: 1 | -1): number {
  const { min, max, step } = TARGET_DURATION_RANGE_SEC
  const stepCount = Math.round(durationSec) / step
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1
  return Math.min(max, Math.max(min, nextStepCount * step))
}
