import type { VideoCard } from '@/domain/cards/card'
import { setScript } from '@/domain/cards/status'

import { removeDuplicateHashtags } from './buildPastedCard'
import type { PastedCard } from './entry'
import { isStructuredText } from './parsePastedText'

/** An input has no paste event, and a keystroke or an autocorrection changes fewer characters. */
const MIN_PASTE_LENGTH = 15

/** Returns the part of `nextText` that one edit inserted, if it has labels to convert, or null. */
export function findStructuredPaste(previousText: string, nextText: string): string | null {
  if (Math.abs(nextText.length - previousText.length) < MIN_PASTE_LENGTH) return null
  const insertedText = findInsertedText(previousText, nextText).trim()
  return isStructuredText(insertedText) ? insertedText : null
}

function findInsertedText(previousText: string, nextText: string): string {
  if (nextText.startsWith(previousText)) return nextText.slice(previousText.length)
  if (nextText.endsWith(previousText)) return nextText.slice(0, -previousText.length)

  const previousLines = new Set(previousText.split('\n'))
  const lines = nextText.split('\n')
  const startIndex = lines.findIndex((line) => !previousLines.has(line))
  const lastIndex = lines.findLastIndex((line) => !previousLines.has(line))
  return lines.slice(startIndex, lastIndex + 1).join('\n')
}

/** Replaces `pastedText` in the card's script with `content`. No field loses its current text. */
export function mergePastedCard(
  card: VideoCard,
  pastedText: string,
  content: PastedCard,
  createId: () => string,
): VideoCard {
  const title = card.title.trim() === '' ? content.title : card.title
  const hook = card.hook.trim() === '' ? content.hook : card.hook
  const spareHooks = new Set([...card.spareHooks, ...(content.spareHooks ?? [])])
  const speech = joinParagraphs(hook === content.hook ? '' : content.hook, content.script)
  const newSteps = content.steps.map((text, index) => ({
    id: createId(),
    text,
    done: false,
    order: card.steps.length + index,
  }))

  return {
    ...setScript(card, card.script.replace(pastedText, () => speech).trim()),
    title,
    hook,
    spareHooks: [...spareHooks].filter((spareHook) => spareHook !== hook),
    steps: [...card.steps, ...newSteps],
    caption: joinParagraphs(card.caption, content.caption),
    hashtags: removeDuplicateHashtags([...card.hashtags, ...content.hashtags]),
    notes: joinParagraphs(card.notes, title === content.title ? '' : content.title, content.notes),
  }
}

function joinParagraphs(...paragraphs: string[]): string {
  return paragraphs.filter((paragraph) => paragraph.trim() !== '').join('\n\n')
}
