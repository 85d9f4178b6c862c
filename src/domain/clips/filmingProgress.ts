import type { VideoCard } from '@/domain/cards/card'
import { isBlankStep } from '@/domain/cards/steps'
import { formatCount } from '@/domain/text'

import { isRecorded, type Clip } from './clip'

/** The number of takes by card id. A card without takes has no entry. */
export type ClipCounts = ReadonlyMap<string, number>

export function countClipsByCard(clips: Iterable<Clip>): ClipCounts {
  const clipCounts = new Map<string, number>()
  for (const clip of clips) {
    if (isRecorded(clip)) clipCounts.set(clip.cardId, (clipCounts.get(clip.cardId) ?? 0) + 1)
  }
  return clipCounts
}

/** Whether a take has marked the card as shot while some of its steps are still unticked. */
export function isPartlyFilmed(card: VideoCard, clipCounts: ClipCounts): boolean {
  return (
    card.status === 'shot' &&
    clipCounts.has(card.id) &&
    card.steps.some((step) => !step.done && !isBlankStep(step))
  )
}

/** Returns "1 of 4 steps filmed". */
export function formatFilmingProgress(card: VideoCard): string {
  const steps = card.steps.filter((step) => !isBlankStep(step))
  const filmedStepCount = steps.filter((step) => step.done).length
  return `${filmedStepCount} of ${formatCount(steps.length, 'step')} filmed`
}
