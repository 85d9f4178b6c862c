import { truncateText } from '@/domain/text'

import { removeDirections } from './directions'

const MAX_LENGTH = 60
const SENTENCE_PATTERN = /^.*?(?:[.!?](?!\S)|[。！？]|$)/m

/** Returns the first spoken sentence or line of `script`, shortened to the length of a title. */
export function getFirstSentence(script: string): string {
  const [sentence = ''] = SENTENCE_PATTERN.exec(removeDirections(script).trim()) ?? []
  const excerpt = truncateText(sentence, MAX_LENGTH)
  return excerpt === sentence ? sentence.trimEnd() : `${excerpt.trimEnd()}…`
}
