export interface HashtagSegment {
  text: string
  isHashtag: boolean
}

// Punctuation that is part of a word's spelling: the Catalan middle dot, Hebrew maqaf, geresh and
// gershayim, Tibetan tsheg, and the Japanese ditto mark, wave dashes and middle dot. The joiners
// U+200C and U+200D belong to Persian words and emoji sequences.
const SPELLING_MARKS = '\u00B7\u05BE\u05F3\u05F4\u0F0B\u3003\u301C\uFF5E\u30FB\u200C\u200D'

/** The contents of a character class that matches one character of a hashtag after its #. */
export const HASHTAG_CHARACTERS = `\\p{L}\\p{M}\\p{N}\\p{So}\\p{Emoji_Modifier}_${SPELLING_MARKS}`

/** Matches a URL from its scheme, or else from the end of its host name. */
export const URL_PATTERN = /https?:\/\/\S*|\b\.[a-z]{2,24}\/\S*/gu

// A hashtag cannot start with a combining mark, which excludes the keycap emoji "#️⃣".
const HASHTAG_SOURCE = `[#＃](?!\\p{M}|https?://)[${HASHTAG_CHARACTERS}]+`
// A URL is matched first, so that its fragment is skipped. The group captures "#one#two" whole.
const HASHTAG_RUN_PATTERN = new RegExp(
  `${URL_PATTERN.source}|(?<![\\p{L}\\p{N}&])((?:${HASHTAG_SOURCE})+)`,
  'gu',
)
const HASHTAG_START_PATTERN = /(?=[#＃])/
// Without a letter or an emoji, as in "our #1 tip", the # is a number sign.
const NAME_CHARACTER_PATTERN = /[\p{L}\p{So}]/u

/** Splits running text into hashtags and the text between them. The segments concatenate to `text`. */
export function splitHashtags(text: string): HashtagSegment[] {
  const segments: HashtagSegment[] = []
  let offset = 0
  for (const match of text.matchAll(HASHTAG_RUN_PATTERN)) {
    const [, run] = match
    if (run === undefined) continue
    segments.push({ text: text.slice(offset, match.index), isHashtag: false })
    for (const candidate of run.split(HASHTAG_START_PATTERN)) {
      segments.push({ text: candidate, isHashtag: NAME_CHARACTER_PATTERN.test(candidate) })
    }
    offset = match.index + run.length
  }
  return [...segments, { text: text.slice(offset), isHashtag: false }]
}

export function findHashtags(text: string): string[] {
  return splitHashtags(text)
    .filter((segment) => segment.isHashtag)
    .map((segment) => segment.text)
}
