import { diffText } from './textDiff'

/** With less of the prefill left, the user has replaced it with a text of their own. */
const MIN_RETAINED_FRACTION = 0.5

/** Returns what the user added to `prefilledText`, before it, after it or inside it. */
export function extractTypedText(text: string, prefilledText: string): string {
  if (text.includes(prefilledText)) return text.replace(prefilledText, '').trim()

  const parts = diffText(prefilledText, text)
  const retainedText = parts
    .flatMap((part) => (part.type === 'unchanged' ? part.text : []))
    .join('')
  if (retainedText.length < prefilledText.length * MIN_RETAINED_FRACTION) return text.trim()
  return parts.flatMap((part) => (part.type === 'added' ? part.text.trim() : [])).join(' ')
}
