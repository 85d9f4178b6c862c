import { CARD_LIMITS } from '@/domain/cards/card'
import { getHashtagKey, parseHashtags } from '@/domain/cards/hashtags'
import { splitHashtags } from '@/domain/cards/hashtagSyntax'
import { removeListMarker, splitListItems } from '@/domain/pastedText'
import { removeDirections } from '@/domain/script/directions'

import type { Fragment } from './assignFields'
import { hasWords, type PastedCard } from './entry'
import { readDirection, removeQuotes } from './quotations'
import { removeDecoration } from './readLabel'
import { splitTrailingHashtags } from './trailingHashtags'

/** Joins the fragments of one video into the fields of a card. */
export function buildPastedCard(assignedFragments: Fragment[]): PastedCard {
  const fragments = assignHook(assignedFragments)

  function getText(field: Fragment['field']): string {
    return fragments
      .filter((fragment) => fragment.field === field && fragment.text !== '')
      .map(({ text, startsParagraph }) => (startsParagraph ? `\n${text}` : text))
      .join('\n')
      .trim()
  }

  const script = splitTrailingHashtags(getText('script'))
  const caption = splitTrailingHashtags(removeQuotes(getText('caption')))
  const hashtagLines = splitListItems(getText('hashtags'))
  const hashtags = [...script.hashtags, ...caption.hashtags, ...hashtagLines].flatMap(parseHashtags)

  return {
    title: removeQuotes(removeDecoration(getText('title'))),
    hook: getText('hook').replace(/\n+/g, ' '),
    steps: splitListItems(getText('steps')).map((step) => readDirection(step) ?? step),
    script: script.body,
    caption: removeQuotes(caption.body),
    hashtags: removeDuplicateHashtags(hashtags),
    notes: [getText('notes'), ...hashtagLines.filter(hasOtherWords)].join('\n').trim(),
  }
}

/** The hook is shown first, so the directions that precede it become notes. */
function assignHook(fragments: Fragment[]): Fragment[] {
  const hook = findHook(fragments)
  const hookIndex = hook ? fragments.indexOf(hook) : -1
  return fragments.map((fragment, index) => {
    if (fragment === hook) return { ...fragment, field: 'hook' }
    const isDirection = index < hookIndex && fragment.field === 'script' && !isSpeech(fragment)
    return isDirection ? { field: 'notes', text: fragment.text } : fragment
  })
}

function isSpeech({ field, text }: Fragment): boolean {
  return field === 'script' && hasWords(removeDirections(text))
}

/** The hook is the first speech after its label. Without a label it is a short first line. */
function findHook(fragments: Fragment[]): Fragment | undefined {
  const labelIndex = fragments.findIndex((fragment) => fragment.field === 'hook')
  const [firstLine, secondLine] = fragments.slice(labelIndex + 1).filter(isSpeech)
  if (labelIndex !== -1) return firstLine
  return firstLine && secondLine && firstLine.text.length <= CARD_LIMITS.hook
    ? firstLine
    : undefined
}

/** Whether `parseHashtags` leaves out words of `line`, as in "#hair (very popular)" or "Niche: bob". */
function hasOtherWords(line: string): boolean {
  if (!/[#＃:：/]/.test(line)) return false
  return splitHashtags(removeListMarker(line)).some(
    ({ text, isHashtag }) => !isHashtag && hasWords(text),
  )
}

export function removeDuplicateHashtags(hashtags: string[]): string[] {
  const hashtagsByKey = new Map<string, string>()
  for (const hashtag of hashtags) {
    const key = getHashtagKey(hashtag)
    if (!hashtagsByKey.has(key)) hashtagsByKey.set(key, hashtag)
  }
  return [...hashtagsByKey.values()]
}
