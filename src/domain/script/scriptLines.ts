import { splitDirections } from './directions'
import { estimateCardDurationSec, estimateSpeechDurationSec } from './speechDuration'
import type { SpokenFields } from './spokenText'

interface ScriptLine {
  text: string
  /** Seconds from the start of the video, or null for a line with nothing to say. */
  startSec: number | null
}

/** Returns the script's non-empty lines, each with the time at which it is spoken. */
export function getScriptLines(fields: SpokenFields): ScriptLine[] {
  // The hook's duration, or zero when the script opens with the hook.
  let elapsedSec = estimateCardDurationSec(fields) - estimateSpeechDurationSec(fields.script)

  const lines: ScriptLine[] = []
  for (const text of splitLines(fields.script)) {
    const durationSec = estimateSpeechDurationSec(text)
    lines.push({ text, startSec: durationSec > 0 ? Math.max(0, elapsedSec) : null })
    elapsedSec += durationSec
  }
  return lines
}

/** A direction that spans several lines is kept on one. */
function splitLines(script: string): string[] {
  return splitDirections(script)
    .map(({ text, isDirection }) => (isDirection ? text.replace(/\s+/g, ' ') : text))
    .join('')
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '')
}
