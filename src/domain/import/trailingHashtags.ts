import { splitHashtags } from '@/domain/cards/hashtagSyntax'

const SEPARATOR_PATTERN = /^[\s,，、|]*$/
const OPEN_SENTENCE_PATTERN = /\p{L}$/u

/** Separates the hashtags at the end of `text`, except one that ends a sentence: "Tag us with #luna". */
export function splitTrailingHashtags(text: string): { body: string; hashtags: string[] } {
  const segments = splitHashtags(text)
  const bodyLength =
    segments.findLastIndex(
      (segment) => !segment.isHashtag && !SEPARATOR_PATTERN.test(segment.text),
    ) + 1
  const body = segments
    .slice(0, bodyLength)
    .map((segment) => segment.text)
    .join('')
    .trimEnd()
  const hashtags = segments
    .slice(bodyLength)
    .filter((segment) => segment.isHashtag)
    .map((segment) => segment.text)

  const minHashtagCount = OPEN_SENTENCE_PATTERN.test(body) ? 2 : 1
  return hashtags.length >= minHashtagCount ? { body, hashtags } : { body: text, hashtags: [] }
}
