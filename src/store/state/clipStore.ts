import { create } from 'zustand'

import { isUnsaved, type Clip } from '@/domain/clips/clip'
import { getClipFileName } from '@/domain/clips/clipFileName'
import type { Services } from '@/services/services'

import { listRecords, putRecords, removeRecords, type RecordMap } from './records'

export const useClipStore = create<RecordMap<Clip>>(() => new Map())

export function putClip(clip: Clip): void {
  putRecords(useClipStore, [clip])
}

export function removeClip(clip: Clip): void {
  removeRecords(useClipStore, ({ id }) => id === clip.id)
}

/** Removes the clip from its card. The photo library keeps its copy of the video. */
export function unlinkClip({ clipFiles }: Pick<Services, 'clipFiles'>, clip: Clip): void {
  // Deleted now, because the next launch would link a remaining file to the card again.
  const fileName = getClipFileName(clip)
  if (clipFiles.findUri(fileName) !== null) clipFiles.deleteFile(fileName)
  removeClip(clip)
}

/** Counts the clips that deleting these cards, or all cards by default, would destroy. */
export function countUnsavedClips(cardIds?: readonly string[]): number {
  return listRecords(useClipStore)
    .filter(isUnsaved)
    .filter((clip) => cardIds?.includes(clip.cardId) ?? true).length
}
