import { removeListMarker } from '@/domain/pastedText'

import { createEntry, type Entry } from './entry'
import { EMOJI_ROLES, findLabelRole } from './labels'

// A video lasts under three minutes, which tells a timestamp from a time of day.
const CLOCK = '0?[0-2]:[0-5]\\d'
const RANGE_DASH = ' ?(?:[-–—~～aà到至]|to|bis) ?'
const SECONDS = ' ?(?:se[ckg]\\p{L}{0,5}\\.?|s(?!\\p{L})|秒)'
const CLOCK_TIME = `${CLOCK}${RANGE_DASH}${CLOCK}|00?:[0-5]\\d`
const TIMESTAMP = `(?:${CLOCK_TIME}|\\d{1,3}s?${RANGE_DASH}\\d{1,3}${SECONDS})`

const NAME = "[\\p{L}\\p{M}\\d #'’/&+.-]{1,40}?"
const QUALIFIERS = `(?: ?[([（][^()[\\]（）]{1,60}[)\\]）]| ?[-–—|,]? ?${TIMESTAMP}){0,3}`
const SEPARATOR =
  '\\s?(?:[:：\\t|｜—→]|[-–·]\\s)|(?<![.])(?: ?\\p{So}\\uFE0F?){0,3}:?$|(?<=[)\\]]) (?=["“„«])'

const LABEL_PATTERN = new RegExp(`^(${NAME})(${QUALIFIERS})(?:${SEPARATOR})`, 'iu')
const LEADING_TIMESTAMP_PATTERN = new RegExp(
  `^(?:(?:${CLOCK_TIME})(?:${SEPARATOR}| )|${TIMESTAMP}(?:${SEPARATOR}| (?=["“([])))`,
  'iu',
)
const TIMESTAMP_PATTERN = new RegExp(TIMESTAMP, 'iu')
const DURATION_PATTERN = new RegExp(
  `\\((?:(?:first|last|about|approx\\.?) |~)?\\d{1,3}${SECONDS}\\)`,
  'iu',
)
const LEADING_BRACKETS_PATTERN = /^(\[[^[\]]+\]|\([^()]+\)|【[^【】]+】|（[^（）]+）)[\s:：–—-]*/
const LEADING_SYMBOLS_PATTERN = /^(?:\d\uFE0F?\u20E3|\uFE0F|\u200D|[\s\p{So}\p{Emoji_Modifier}])+/u

/** Removes the list marker and the emoji that precede a line's first word. */
export function removeDecoration(line: string): string {
  return removeListMarker(removeListMarker(line).replace(LEADING_SYMBOLS_PATTERN, ''))
}

/**
 * Reads the label at the start of `line`: "Hook (0-3s): …", "[VISUAL] …", "0:05 …" or "🎥 …". The
 * result has a second entry for the text after "[Visual: …]", and is empty without a known label.
 */
export function readLabel(line: string): Entry[] {
  const source = removeListMarker(line)
  const content = removeDecoration(line)
  const [prefix, bracketed] = LEADING_BRACKETS_PATTERN.exec(content) ?? []
  const entry = readNamedLabel(bracketed?.slice(1, -1).trim() ?? content)

  if (entry === null) {
    const [firstCharacter = ''] = source
    const role = EMOJI_ROLES[firstCharacter]
    return role ? [createEntry(role, content.replace(/^: */, ''), { source })] : []
  }
  if (prefix === undefined) return [{ ...entry, source }]

  const text = content.slice(prefix.length)
  if (entry.text === '') return [{ ...entry, text, source: `${entry.source}: ${text}`.trim() }]
  return text === '' ? [entry] : [entry, createEntry('text', text)]
}

function readNamedLabel(source: string): Entry | null {
  const [timestamp] = LEADING_TIMESTAMP_PATTERN.exec(source) ?? []
  if (timestamp !== undefined) {
    return createEntry('time', source.slice(timestamp.length).trim(), { source, label: timestamp })
  }

  const [prefix = '', label = '', qualifiers = ''] = LABEL_PATTERN.exec(source) ?? []
  const text = source.slice(prefix.length).trim()
  const qualifier = getQualifierWords(qualifiers)
  const role = findLabelRole(label)

  if (role === 'time') {
    // "Time: 6 pm" is content.
    const isTimestamp = qualifier === '' && TIMESTAMP_PATTERN.exec(text)?.[0] === text
    return isTimestamp ? createEntry('time', '', { source, label: text }) : null
  }
  if (role !== undefined && role !== 'beat') {
    const unknownNames = label.split('/').filter((name) => findLabelRole(name) === undefined)
    const words = [...unknownNames, qualifier].join(' ').trim()
    return createEntry(role, text, { source, label, qualifier: words })
  }
  // A timestamp makes a section of any name.
  if (!TIMESTAMP_PATTERN.test(qualifiers)) return null
  return createEntry('section', text, { source, qualifier: `${label} ${qualifier}`.trim() })
}

function getQualifierWords(qualifiers: string): string {
  return qualifiers
    .replace(TIMESTAMP_PATTERN, '')
    .replace(DURATION_PATTERN, '')
    .replace(/[()[\]（）]/g, ' ')
    .replace(/^[\s,|–—-]+|[\s,|–—-]+$/g, '')
}
