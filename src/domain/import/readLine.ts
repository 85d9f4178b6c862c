import { createEntry, hasRole, isScriptLabel, type Entry } from './entry'
import { removeMarkdown } from './markdown'
import { readLabel } from './readLabel'

const RULE_PATTERN = /^(?:[-*_=—–─━] ?){3,}$|^⸻$/
// The position before 【a name】, or before "a name:" that follows a sentence or a separator.
const INLINE_LABEL_START_PATTERN =
  /(?<=[.!?;"”»)\]|/·–—] |[。！？；])(?=[\p{L}'’ -]{2,24}(?:\([^()]{1,40}\))?[:：])|(?=【\p{L}{2,8}】)/u

/** Splits one line into its entries. A blank line has none. */
export function readLine(line: string): Entry[] {
  if (RULE_PATTERN.test(line.trim())) return [createEntry('rule', '')]

  const { text, headingDepth } = removeMarkdown(line)
  return text
    .split('\n')
    .map((part) => part.trim())
    .filter((part) => part !== '')
    .flatMap((part) => {
      const entries = readLabel(part).flatMap(readNestedLabel).flatMap(splitAtInlineLabels)
      if (entries.length > 0) return entries
      return createEntry(headingDepth > 0 ? 'heading' : 'text', part)
    })
    .map((entry) => ({ ...entry, headingDepth }))
}

/** Reads the second label of "0-3s: Hook" or "Hook – Voiceover: …". */
function readNestedLabel(entry: Entry): Entry[] {
  if (!hasRole(entry, 'time', 'scene', 'hook', 'section', 'closing', 'audio')) return [entry]
  const nestedEntries = readLabel(entry.text)
  const [nested] = nestedEntries
  // "Hook: Music" is a hook of one word.
  const isLabel = nested?.text ? true : isScriptLabel(nested) && hasRole(entry, 'time', 'scene')
  if (!isLabel && !hasRole(nested, 'time')) return [entry]
  return [{ ...entry, text: '', source: removeSuffix(entry.source, entry.text) }, ...nestedEntries]
}

/** Splits `Scene 1: a vase. Voiceover: "Hello"` before "Voiceover". */
function splitAtInlineLabels(entry: Entry): Entry[] {
  const [text = '', ...parts] = entry.text.split(INLINE_LABEL_START_PATTERN)
  let current = { ...entry, text, source: removeSuffix(entry.source, parts.join('')) }
  const entries = [current]

  for (const part of parts) {
    const [next] = readLabel(part)
    if (next !== undefined && canFollowInline(current, next)) {
      current = { ...next, text: `${next.text} ` }
      entries.push(current)
    } else {
      current.text += part
      current.source += part
    }
  }
  if (entries.length === 1) return [entry]
  return entries.map((part) => ({
    ...part,
    text: trimEnd(part.text),
    source: trimEnd(part.source),
  }))
}

function canFollowInline(current: Entry, next: Entry): boolean {
  if (current.role === 'caption') return next.role === 'hashtags'
  if (current.role === 'hook' && hasRole(next, 'section', 'script')) return true
  return hasRole(
    next,
    'speech',
    'closing',
    'shot',
    'overlay',
    'audio',
    'words',
    'caption',
    'hashtags',
  )
}

function removeSuffix(text: string, suffix: string): string {
  return text.slice(0, text.length - suffix.length)
}

/** Removes the separator that preceded the next label. */
function trimEnd(text: string): string {
  return text.trimEnd().replace(/ ?[|/·–—;；]$/, '')
}
