import type { CardStage, VideoCard } from './card'

/** Returns `status`, or for an archived card its status before archiving. */
export function getStage(card: VideoCard): CardStage {
  if (card.status !== 'archived') return card.status
  return card.archivedStage ?? inferStage(card)
}

/** Returns `publishedAt`, unless the card has been set back to an earlier stage. */
export function getPublicationTime(card: VideoCard): string | null {
  return getStage(card) === 'published' ? card.publishedAt : null
}

/** Returns the status that a shot card had before it was filmed. */
export function getUnshotStatus(card: VideoCard): 'idea' | 'scripted' | 'scheduled' {
  if (card.scheduledAt !== null) return 'scheduled'
  return card.script.trim() === '' ? 'idea' : 'scripted'
}

/** Format version 1 has no `archivedStage`, and has only the timestamps of the stages reached. */
function inferStage(card: VideoCard): CardStage {
  if (card.publishedAt !== null) return 'published'
  if (card.shotAt !== null) return 'shot'
  return getUnshotStatus(card)
}
