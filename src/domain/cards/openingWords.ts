import type { VideoCard } from './card'

const MAX_LENGTH = 22

/** Prefers to end at a space or at the end of the text. */
const OPENING_PATTERN = new RegExp(`^.{1,${MAX_LENGTH}}(?!\\S)|^.{1,${MAX_LENGTH}}`, 'u')

/** Returns the first whole words of the hook, or of the title when the card has no hook. */
export function getOpeningWords({ hook, title }: Pick<VideoCard, 'hook' | 'title'>): string {
  return OPENING_PATTERN.exec(hook.trim() || title.trim())?.[0] ?? ''
}
