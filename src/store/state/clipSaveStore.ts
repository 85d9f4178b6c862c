import { create } from 'zustand'

import { markShot } from '@/domain/cards/status'
import type { Clip } from '@/domain/clips/clip'
import type { Services } from '@/services/services'

import { updateCard } from './cardStore'
import { findVideoUri, useClipFileStore } from './clipFileStore'
import { updateClip, useClipStore } from './clipStore'
import { requestPermission } from './permissionStore'

export type ClipSaveResult = 'saved' | 'permissionDenied' | 'fileMissing' | 'failed'

export type ClipSaveServices = Pick<
  Services,
  'clipFiles' | 'mediaLibrary' | 'permissions' | 'reportError'
>

/** The saves in progress, by clip id. */
export const useClipSaveStore = create<Partial<Record<string, Promise<ClipSaveResult>>>>(() => ({}))

/** The asset ids of clips that were deleted during their save. Undo restores those as `kept`. */
const useDeletedAssetIdStore = create<Partial<Record<string, string>>>(() => ({}))

/**
 * Copies a kept clip to the photo library and marks its card as shot. It never rejects, and a call
 * during a save of the same clip shares that save's result.
 */
export function saveClip(services: ClipSaveServices, clip: Clip): Promise<ClipSaveResult> {
  const pendingSave = useClipSaveStore.getState()[clip.id]
  if (pendingSave !== undefined) return pendingSave

  const save = copyToLibrary(services, clip)
    .catch((error: unknown): ClipSaveResult => {
      services.reportError(error)
      return 'failed'
    })
    .finally(() => useClipSaveStore.setState({ [clip.id]: undefined }))
  useClipSaveStore.setState({ [clip.id]: save })
  return save
}

export function markClipSaved({ id, cardId }: Clip, assetId: string | null): void {
  updateClip(id, { state: 'saved', assetId })
  updateCard(cardId, markShot)
}

async function copyToLibrary(services: ClipSaveServices, clip: Clip): Promise<ClipSaveResult> {
  const uri = findVideoUri(services, useClipFileStore.getState().videos.get(clip.id))
  if (uri === null) return 'fileMissing'
  if ((await requestPermission(services, 'photoLibrary')) !== 'granted') return 'permissionDenied'

  const assetId =
    useDeletedAssetIdStore.getState()[clip.id] ?? (await services.mediaLibrary.saveVideo(uri))
  if (useClipStore.getState().has(clip.id)) markClipSaved(clip, assetId)
  else useDeletedAssetIdStore.setState({ [clip.id]: assetId })
  return 'saved'
}
