import type { Entry } from './entry'
import { isQuotation, readDirection } from './quotations'

const SCENE_HEADING_PATTERN = /^(?:INT|EXT)[./]|^(?:FADE|CUT) (?:IN|OUT|TO)\b/
// Matches "Anna (smiling): Hello", and a name that is alone in its line.
const SPEAKER_PATTERN =
  /^(\p{Lu}[\p{L}.]{1,20}(?: [\p{Lu}\d][\p{L}.]{0,20}){0,2}) ?(?:\(([^()]+)\))?(?: ?: ?(.*)|$)/su
const CHARACTER_PATTERN = /^(?:customer|client|person|friend|guest|owner|me\b|kund)/i

/** A shorter direction, such as "Fade out" or "whispering", is not a shot. */
const SHOT_DESCRIPTION_PATTERN = /^\S+ \S+ \S|[\u3040-\u9FFF]{6}/
const DELIVERY_PATTERN =
  /^(?:\w+ )?(?:paus|beat\b|wait\b|smil|laugh|sigh(?:s|ing)?\b|whisper|wink)|\b(?:voice|tone)\b/i
const SHORT_PARENTHESIS_PATTERN = /\((\w+(?: \w+){0,3})\)/g

interface SpeakerLine {
  name: string
  manner: string | undefined
  text: string
}

/**
 * Labels scene headings, action lines and named speakers. "MYTH:" and "FACT:" look like speakers
 * too, so names are read only in a text that describes a shot.
 */
export function markScreenplayLines(entries: Entry[]): Entry[] {
  const lines = entries.filter(isUnlabelled).map((entry) => entry.text)
  const hasSceneHeading = entries.some(isSceneHeading)
  const hasShot =
    hasSceneHeading ||
    entries.some((entry) => entry.role === 'scene') ||
    lines.some((line) => isShotDescription(readDirection(line) ?? ''))
  if (!hasShot) return entries

  const speakerLines = entries.map((entry, index) => readSpeakerLine(entry, entries[index + 1]))
  const hasDialogue = hasSceneHeading || isDialogue(speakerLines.filter((line) => line !== null))

  const markedEntries = entries.map((entry, index): Entry => {
    if (isSceneHeading(entry)) return { ...entry, role: 'shot' }
    const line = speakerLines[index]
    if (!line || !hasDialogue) return entry
    const qualifier = line.manner ? `${line.name}, ${line.manner}` : line.name
    return { ...entry, role: 'speech', qualifier, text: line.text }
  })
  return hasSceneHeading ? markActionLines(markedEntries) : markedEntries
}

function readSpeakerLine(entry: Entry, next: Entry | undefined): SpeakerLine | null {
  const [, name, manner, text = ''] = SPEAKER_PATTERN.exec(entry.text) ?? []
  if (!isUnlabelled(entry) || name === undefined) return null
  const isAboveSpeech = isUpperCase(name) && next?.role === 'text' && !next.startsParagraph
  return text !== '' || isAboveSpeech ? { name, manner, text } : null
}

/** A repeated name is a speaker if it is the only name, is in upper case or has a manner. */
function isDialogue(lines: SpeakerLine[]): boolean {
  if (lines.some(({ name }) => CHARACTER_PATTERN.test(name))) return true
  const nameCount = new Set(lines.map((line) => line.name)).size
  if (nameCount === lines.length) return false
  return (
    nameCount === 1 || lines.some(({ name, manner }) => isUpperCase(name) || manner !== undefined)
  )
}

/** Between the first shot and the last speech, a paragraph without a speaker describes a shot. */
function markActionLines(entries: Entry[]): Entry[] {
  const startIndex = entries.findIndex((entry) => entry.role === 'shot')
  const endIndex = entries.findLastIndex((entry) => entry.role === 'speech')
  return entries.map((entry, index) => {
    if (index < startIndex || index > endIndex || entry.role !== 'text') return entry
    const isSpeech = entries[index - 1]?.text === '' || isQuotation(entry.text)
    return entry.startsParagraph && !isSpeech ? { ...entry, role: 'shot' } : entry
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

function isSceneHeading(entry: Entry): boolean {
  return isUnlabelled(entry) && SCENE_HEADING_PATTERN.test(entry.text)
}

function isUpperCase(name: string): boolean {
  return name === name.toUpperCase()
}

function isUnlabelled({ role }: Entry): boolean {
  return role === 'text' || role === 'heading'
}
