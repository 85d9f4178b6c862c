import type { Clip } from '@/domain/clips/clip'
import { getCardTakes, getStepTakes, type Take } from '@/domain/clips/takes'
import { resetFilming, tickFilmedSteps } from '@/domain/recording/stepSequence'
import { getCards, updateCard } from '@/store/state/cardStore'
import { removeClip, updateClip, useClipStore } from '@/store/state/clipStore'
import { listRecords, putRecords } from '@/store/state/records'
import { runUndoable } from '@/store/state/undoStore'

/** Ends a clip's review, which starts its save. It has no effect in any other state. */
export function keepClip(clipId: string): void {
  if (useClipStore.getState().get(clipId)?.state === 'review') updateClip(clipId, { state: 'kept' })
}

/** Keeps a clip as the starred take of a step and ticks that step. `null` is the whole video. */
export function acceptTake({ id, cardId }: Clip, stepId: string | null): void {
  updateClip(id, { stepId })
  setStarredTake(cardId, stepId, id)
  updateCard(cardId, (card) => tickFilmedSteps(card, stepId))
  keepClip(id)
}

/** Stars one take of a step and unstars the others. A `clipId` of `null` stars none. */
export function setStarredTake(cardId: string, stepId: string | null, clipId: string | null): void {
  const stepTakes = getStepTakes(listTakes(cardId), stepId)
  const clips = stepTakes.map(({ clip }) => ({ ...clip, isStarred: clip.id === clipId }))
  putRecords(useClipStore, clips)
}

/** Deletes a clip in review, with Undo. */
export function discardTake(clipId: string): void {
  runUndoable('Take discarded', () => removeClip(clipId))
}

/** Removes a take from its card, with Undo. The photo library keeps its copy. */
export function removeTake(
  clip: Clip,
  { shouldResetStatus }: { shouldResetStatus: boolean },
): void {
  runUndoable({ singular: 'Take removed', plural: 'takes removed' }, () => {
    storeLaterTakeNumbers(clip)
    removeClip(clip.id)
    if (shouldResetStatus) updateCard(clip.cardId, resetFilming)
  })
}

function storeLaterTakeNumbers({ id, cardId }: Clip): void {
  const takes = listTakes(cardId)
  const take = takes.find(({ clip }) => clip.id === id)
  if (take === undefined) return

  const laterClips = getStepTakes(takes, take.stepId)
    .filter(({ takeNumber }) => takeNumber > take.takeNumber)
    .map(({ clip, takeNumber }) => ({ ...clip, minTakeNumber: takeNumber }))
  putRecords(useClipStore, laterClips)
}

function listTakes(cardId: string): Take[] {
  const card = getCards().get(cardId)
  return card === undefined ? [] : getCardTakes(card, listRecords(useClipStore))
}
