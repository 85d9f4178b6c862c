import type { Entry } from './entry'
import { readDirection } from './quotations'

const SCENE_HEADING_PATTERN = /^(?:INT|EXT)[./]|^(?:FADE|CUT) (?:IN|OUT|TO)\b/
// Matches "ANNA (smiling): Hello", and a name that is alone in its line.
const SPEAKER_PATTERN = /^(\p{Lu}[\p{Lu}\d .]{1,20}?) ?(?:\(([^()]+)\))?(?:: ?(.*)|$)/su

/** A shorter direction, such as "Fade out" or "whispering", is not a shot. */
const SHOT_DESCRIPTION_PATTERN = /^\S+ \S+ \S|[\u3040-\u9FFF]{6}/
const DELIVERY_PATTERN =
  /^(?:\w+ )?(?:paus|beat\b|wait\b|smil|laugh|sigh(?:s|ing)?\b|whisper|wink)|\b(?:voice|tone)\b/i
const SHORT_PARENTHESIS_PATTERN = /\((\w+(?: \w+){0,3})\)/g

/**
 * Labels scene headings and named speakers. "MYTH:" and "FACT:" look like speakers too, so names
 * are read only in a text that describes a shot.
 */
export function markScreenplayLines(entries: Entry[]): Entry[] {
  const lines = entries.filter(isUnlabelled).map((entry) => entry.text)
  const hasShot = lines.some(
    (line) => SCENE_HEADING_PATTERN.test(line) || isShotDescription(readDirection(line) ?? ''),
  )
  if (!hasShot) return entries

  const names = lines.flatMap((line) => SPEAKER_PATTERN.exec(line)?.[1] ?? [])
  const seenNames = new Set<string>()
  const repeatedNames = new Set<string>()
  for (const name of names) {
    if (seenNames.has(name)) repeatedNames.add(name)
    seenNames.add(name)
  }

  return entries.map((entry): Entry => {
    if (!isUnlabelled(entry)) return entry
    if (SCENE_HEADING_PATTERN.test(entry.text)) return { ...entry, role: 'shot' }
    const [, name = '', manner, text = ''] = SPEAKER_PATTERN.exec(entry.text) ?? []
    const isSpeaker = repeatedNames.has(name) || (repeatedNames.size > 0 && text !== '')
    const qualifier = manner ? `${name}, ${manner}` : name
    return isSpeaker ? { ...entry, role: 'speech', qualifier, text } : entry
  })
}

export function isShotDescription(direction: string): boolean {
  return SHOT_DESCRIPTION_PATTERN.test(direction) && !DELIVERY_PATTERN.test(direction)
}

/** Converts "(pause)" and "(smiles)" inside speech into directions. */
export function bracketDeliveryCues(speech: string): string {
  return speech.replace(SHORT_PARENTHESIS_PATTERN, (parenthesis, words: string) =>
    DELIVERY_PATTERN.test(words) ? `[${words}]` : parenthesis,
  )
}

function isUnlabelled({ role }: Entry): boolean {
  return role === 'text' || role === 'heading'
}
