import { getCardTitle, type VideoCard } from '@/domain/cards/card'
import { createFileName } from '@/domain/export/fileName'
import { truncateText } from '@/domain/text'

import { getCardClips, isRecorded, type Clip } from './clip'

/** Leaves room for the step and the take in a name that `createFileName` truncates. */
const MAX_FILE_TITLE_LENGTH = 42

/** A recorded clip as its card shows it. */
export interface Take {
  clip: Clip
  /** `null` under the whole video, which includes the takes of a removed step. */
  stepId: string | null
  stepNumber: number | null
  /** Counts from 1 among the takes with the same `stepId`. A removed take leaves a gap. */
  takeNumber: number
  /** True for at most one of the takes with the same `stepId`. */
  isStarred: boolean
}

/** `cardClips` are the clips of one card from oldest to newest, and the result keeps that order. */
export function getTakes(cardClips: readonly Clip[], stepIds: readonly string[]): Take[] {
  const clips = cardClips.filter(isRecorded)

  function getStepId(clip: Clip): string | null {
    return stepIds.find((stepId) => stepId === clip.stepId) ?? null
  }

  const lastTakeNumbers = new Map<string | null, number>()
  return clips.map((clip) => {
    const stepId = getStepId(clip)
    const stepClips = clips.filter((otherClip) => getStepId(otherClip) === stepId)
    const takeNumber = Math.max((lastTakeNumbers.get(stepId) ?? 0) + 1, clip.minTakeNumber)
    lastTakeNumbers.set(stepId, takeNumber)
    return {
      clip,
      stepId,
      stepNumber: stepId === null ? null : stepIds.indexOf(stepId) + 1,
      takeNumber,
      isStarred: clip === stepClips.findLast(({ isStarred }) => isStarred),
    }
  })
}

export function getCardTakes(card: VideoCard, clips: Iterable<Clip>): Take[] {
  const stepIds = card.steps.map(({ id }) => id)
  return getTakes(getCardClips(clips, card.id), stepIds)
}

export function getStepTakes(takes: readonly Take[], stepId: string | null): Take[] {
  return takes.filter((take) => take.stepId === stepId)
}

/** Returns "Step 2 · Take 3", or "Take 3" under the whole video. */
export function formatTakeName({ stepNumber, takeNumber }: Take): string {
  return stepNumber === null ? `Take ${takeNumber}` : `Step ${stepNumber} · Take ${takeNumber}`
}

/** Returns "Why your colour fades Step 2 Take 3.mov". */
export function createTakeFileName(card: VideoCard, take: Take, extension: string): string {
  const title = truncateText(getCardTitle(card), MAX_FILE_TITLE_LENGTH)
  return createFileName(`${title} ${formatTakeName(take)}`, extension)
}

/** Returns, by card id, the thumbnail of the card's first starred clip or else of its newest. */
export function selectFrameUris(
  clips: Iterable<Clip>,
  thumbnails: ReadonlyMap<string, { uri: string }>,
): Map<string, string> {
  const coverClips = new Map<string, Clip>()
  const frameUris = new Map<string, string>()
  for (const clip of clips) {
    const thumbnail = thumbnails.get(clip.id)
    if (thumbnail === undefined || !isBetterCover(clip, coverClips.get(clip.cardId))) continue
    coverClips.set(clip.cardId, clip)
    frameUris.set(clip.cardId, thumbnail.uri)
  }
  return frameUris
}

function isBetterCover(clip: Clip, coverClip: Clip | undefined): boolean {
  if (coverClip === undefined) return true
  if (clip.isStarred !== coverClip.isStarred) return clip.isStarred
  const isNewer = clip.recordedAt > coverClip.recordedAt
  return clip.isStarred ? !isNewer : isNewer
}
