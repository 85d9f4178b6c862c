import {
  BOLD_HEADING_DEPTH,
  canBeTitle,
  hasRole,
  isScriptLabel,
  isSpokenLabel,
  removeLabel,
  type Entry,
  type EntryRole,
} from './entry'
import { isQuotation, readDirection } from './quotations'

interface Context {
  /** The roles of all entries, before any is resolved. */
  roles: ReadonlySet<EntryRole>
  /** Whether an entry with an unambiguous label or in quotation marks is spoken. */
  hasSpeech: boolean
  previous: Entry | undefined
  /** The next entry that is not a production detail. */
  next: Entry | undefined
}

/** The number of entries after a title in which its script must start. */
const LOOKAHEAD_COUNT = 10
const MUSIC_PATTERN = /m[uú]si[ckq]|\b(?:song|track|sounds?|trending|upbeat|instrumental|lo-?fi)\b/i
const SPOKEN_END_PATTERN = /[.!?…。！？]$/

/** Decides the role of each ambiguous label, and whether a bold line is a heading. */
export function resolveRoles(entries: Entry[]): Entry[] {
  const roles = new Set(entries.map((entry) => entry.role))
  const hasSpeech = entries.some(
    (entry) =>
      isSpokenLabel(entry) ||
      entry.role === 'script' ||
      (hasRole(entry, 'text', 'audio') && isQuotation(entry.text)),
  )

  return entries.map((entry, index) => {
    const next = entries
      .slice(index + 1, index + 1 + LOOKAHEAD_COUNT)
      .find((laterEntry) => !hasRole(laterEntry, 'note', 'overlay', 'rule'))
    const role = resolveRole(entry, { roles, hasSpeech, previous: entries[index - 1], next })
    return role === 'text' || role === 'heading' ? removeLabel(entry, role) : { ...entry, role }
  })
}

function resolveRole(entry: Entry, context: Context): EntryRole {
  const { roles, hasSpeech, previous, next } = context
  const isNumbered = /[\d一二三四五六七八九十]$/.test(entry.label)
  const unlabelledRole = entry.headingDepth > 0 ? 'heading' : 'text'

  switch (entry.role) {
    case 'script':
      return isNumbered || isAboveScript(entry, context) ? 'title' : 'speech'
    case 'video':
      if (isNumbered || isAboveScript(entry, context)) return 'title'
      if (previous === undefined && hasRole(next, 'shot')) return 'title'
      return roles.has('audio') || roles.has('speech') ? 'shot' : unlabelledRole
    case 'topic':
      return isAboveScript(entry, context) ? 'title' : unlabelledRole
    case 'date':
      return isNumbered && isAboveScript(entry, context) ? 'title' : unlabelledRole
    case 'end':
      return roles.has('hook') || roles.has('section') ? 'closing' : unlabelledRole
    case 'audio':
      return isSpokenAudio(entry, context) ? 'speech' : 'overlay'
    case 'words':
      return hasSpeech ? 'overlay' : 'speech'
    case 'copy':
      return hasSpeech ? 'caption' : 'speech'
    case 'description':
      return hasRole(previous, 'scene', 'time', 'shot') ? 'shot' : 'caption'
    case 'heading':
      return isEmphasisedText(entry, context) ? 'text' : 'heading'
    default:
      return entry.role
  }
}

function isAboveScript({ text }: Entry, { previous, next }: Context): boolean {
  const isScriptNext = hasRole(next, 'hook', 'script', 'section', 'scene', 'time')
  return canBeTitle(text) && isScriptNext && !hasRole(previous, 'hook', 'scene', 'time')
}

function isSpokenAudio({ text }: Entry, { roles }: Context): boolean {
  if (isQuotation(text)) return true
  const isBesideShots = roles.has('shot') || roles.has('video')
  return isBesideShots && !roles.has('speech') && !roles.has('script') && !MUSIC_PATTERN.test(text)
}

function isEmphasisedText({ text, headingDepth }: Entry, { previous, next }: Context): boolean {
  if (headingDepth !== BOLD_HEADING_DEPTH) return false
  if (readDirection(text) !== null) return true
  if (previous === undefined) return false
  const isValueOfLabel =
    previous.text === '' && hasRole(previous, 'title', 'hook', 'speech', 'caption', 'overlay')
  const isSentence = SPOKEN_END_PATTERN.test(text) || isQuotation(text)
  const isTitle = hasRole(next, 'hook') || (isScriptLabel(next) && hasRole(previous, 'rule'))
  return isValueOfLabel || (isSentence && !isTitle)
}
