import { removeDirections } from './directions'
import { spaceOutCharacters } from './writingSystems'

export interface SpokenFields {
  hook: string
  script: string
}

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu

/** Returns what the teleprompter shows: the hook first, once, and then the script. */
export function getSpokenText(fields: SpokenFields): string {
  const hook = fields.hook.trim()
  const script = fields.script.trim()
  return startsWithHook(script, hook) ? script : `${hook}\n\n${script}`.trim()
}

/** Compares the words only, without case, punctuation or directions. */
function startsWithHook(script: string, hook: string): boolean {
  const hookWords = extractWords(removeDirections(hook))
  if (hookWords.length === 0) return script.startsWith(hook)

  // Only a prefix can match, so a long script is not split into words.
  const speech = removeDirections(script).trimStart()
  const scriptWords = extractWords(speech.slice(0, hook.length * 3))
  return hookWords.every((word, index) => word === scriptWords[index])
}

function extractWords(text: string): string[] {
  return spaceOutCharacters(text.normalize()).toLowerCase().match(WORD_PATTERN) ?? []
}
