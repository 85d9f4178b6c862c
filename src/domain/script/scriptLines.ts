import { splitDirections } from './directions'
import { countSpokenWords, estimateSpeechDurationSec } from './speechDuration'
import { getSpokenText, type SpokenFields } from './spokenText'

interface ScriptLine {
  text: string
  /** Seconds from the start of the video, or null for a line with nothing to say. */
  startSec: number | null
}

/** Returns the script's non-empty lines, each with the time at which it is spoken. */
export function getScriptLines(fields: SpokenFields): ScriptLine[] {
  // Empty when the script opens with the hook.
  const hook = getSpokenText(fields).slice(0, -fields.script.trim().length)
  let elapsedSec = estimateSpeechDurationSec(hook)

  const lines: ScriptLine[] = []
  for (const text of splitLines(fields.script)) {
    lines.push({ text, startSec: countSpokenWords(text) > 0 ? elapsedSec : null })
    elapsedSec += estimateSpeechDurationSec(text)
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
