import { estimateSpeechDurationSec, sumDirectionDurationsSec } from '@/domain/script/speechDuration'

/** The measured and the estimated time of the same passages. */
export interface PaceSample {
  measuredSec: number
  estimatedSec: number
}

export const EMPTY_PACE_SAMPLE: PaceSample = { measuredSec: 0, estimatedSec: 0 }

/** A passage whose time differs from its estimate by more than this held a skip or an ad-lib. */
const MAX_DEVIATION_SEC = 2.5
/** The fraction of the script that must have been measured. */
const MIN_COVERAGE = 0.4

/** Adds a `passage` that was read in `measuredSec`, unless its time does not show a pace. */
export function addPassage(sample: PaceSample, passage: string, measuredSec: number): PaceSample {
  const estimatedSec = estimateWordsSec(passage)
  if (estimatedSec === 0 || Math.abs(measuredSec - estimatedSec) > MAX_DEVIATION_SEC) return sample
  return {
    measuredSec: sample.measuredSec + measuredSec,
    estimatedSec: sample.estimatedSec + estimatedSec,
  }
}

/** Returns the time of the whole `script` at the sample's pace, or null for too small a sample. */
export function getMeasuredDurationSec(sample: PaceSample, script: string): number | null {
  if (sample.estimatedSec === 0) return null
  const coverage = sample.estimatedSec / estimateWordsSec(script)
  if (coverage < MIN_COVERAGE) return null
  return sample.measuredSec / coverage + sumDirectionDurationsSec(script)
}

function estimateWordsSec(text: string): number {
  return estimateSpeechDurationSec(text) - sumDirectionDurationsSec(text)
}
