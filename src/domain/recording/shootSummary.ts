import { isUnshot, type VideoCard } from '@/domain/cards/card'
import { isRecorded, isUnsaved, type Clip } from '@/domain/clips/clip'
import { countClipsByCard, isPartlyFilmed } from '@/domain/clips/filmingProgress'
import { formatCount } from '@/domain/text'

type ShootOutcome = 'unsaved' | 'partlyFilmed' | 'shot' | 'unshot'

interface ShootSummary extends Record<ShootOutcome, VideoCard[]> {
  hasFilmedCards: boolean
  /** "2 of 3 videos filmed · 5 takes" */
  totals: string
}

/** Groups the cards of a Shoot all run by outcome. Only the takes since `startedAt` are counted. */
export function summarizeShoot(
  batchCards: readonly VideoCard[],
  batchClips: readonly Clip[],
  startedAt: string,
): ShootSummary {
  const cards = batchCards.filter((card) => card.status !== 'archived')
  const clipCounts = countClipsByCard(batchClips)
  const unsavedClipCounts = countClipsByCard(batchClips.filter(isUnsaved))
  const newClips = batchClips.filter((clip) => isRecorded(clip) && clip.recordedAt >= startedAt)

  function getOutcome(card: VideoCard): ShootOutcome {
    if (unsavedClipCounts.has(card.id)) return 'unsaved'
    if (isPartlyFilmed(card, clipCounts)) return 'partlyFilmed'
    return isUnshot(card) ? 'unshot' : 'shot'
  }

  function selectCards(outcome: ShootOutcome): VideoCard[] {
    return cards.filter((card) => getOutcome(card) === outcome)
  }

  const unshot = selectCards('unshot')
  const filmedCount = cards.length - unshot.length
  const totals = [
    `${filmedCount} of ${formatCount(cards.length, 'video')} filmed`,
    newClips.length > 0 && formatCount(newClips.length, 'take'),
  ]
  return {
    unsaved: selectCards('unsaved'),
    partlyFilmed: selectCards('partlyFilmed'),
    shot: selectCards('shot'),
    unshot,
    hasFilmedCards: filmedCount > 0,
    totals: totals.filter(Boolean).join(' · '),
  }
}
