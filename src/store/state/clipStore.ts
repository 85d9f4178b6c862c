import { create } from 'zustand'

import { isRecorded, isUnsaved, type Clip } from '@/domain/clips/clip'

import { listRecords, putRecords, removeRecords, type RecordMap } from './records'

export const useClipStore = create<RecordMap<Clip>>(() => new Map())

const cardIndexes = new WeakMap<RecordMap<Clip>, Map<string, Clip[]>>()

/** Returns one card's clips. The index by card is built once for each state of the store. */
export function selectCardClips(clips: RecordMap<Clip>, cardId: string): readonly Clip[] {
  const clipsByCard = cardIndexes.get(clips) ?? groupByCard(clips.values())
  cardIndexes.set(clips, clipsByCard)
  return clipsByCard.get(cardId) ?? []
}

export function putClip(clip: Clip): void {
  putRecords(useClipStore, [clip])
}

/** A deleted clip is ignored. */
export function updateClip(clipId: string, fields: Partial<Clip>): void {
  const clip = useClipStore.getState().get(clipId)
  if (clip !== undefined) putClip({ ...clip, ...fields })
}

export function removeClip(clipId: string): void {
  removeRecords(useClipStore, ({ id }) => id === clipId)
}

/** Counts the takes that deleting these cards, or all cards by default, would destroy. */
export function countUnsavedClips(cardIds?: readonly string[]): number {
  return listRecords(useClipStore)
    .filter((clip) => isRecorded(clip) && isUnsaved(clip))
    .filter((clip) => cardIds?.includes(clip.cardId) ?? true).length
}

function groupByCard(clips: Iterable<Clip>): Map<string, Clip[]> {
  const clipsByCard = new Map<string, Clip[]>()
  for (const clip of clips) {
    const cardClips = clipsByCard.get(clip.cardId)
    if (cardClips === undefined) clipsByCard.set(clip.cardId, [clip])
    else cardClips.push(clip)
  }
  return clipsByCard
}
