import { getFirstSentence } from '@/domain/script/firstSentence'

import type { VideoCard } from './card'

const MAX_LENGTH = 22

/** Prefers to end at a space or at the end of the text. */
const OPENING_PATTERN = new RegExp(`^.{1,${MAX_LENGTH}}(?!\\S)|^.{1,${MAX_LENGTH}}`, 'u')

/** Returns the first whole words of the hook, or else of the title or the script. */
export function getOpeningWords(card: Pick<VideoCard, 'hook' | 'title' | 'script'>): string {
  const text = card.hook.trim() || card.title.trim() || getFirstSentence(card.script)
  return OPENING_PATTERN.exec(text)?.[0] ?? ''
}
