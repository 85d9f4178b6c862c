import { markShot } from '@/domain/cards/status'
import type { Clip } from '@/domain/clips/clip'
import type { Services } from '@/services/services'
import { updateCard } from '@/store/state/cardStore'
import { findVideoUri, useClipFileStore } from '@/store/state/clipFileStore'
import {
  useClipSaveStore,
  useDeletedAssetIdStore,
  type ClipSaveResult,
} from '@/store/state/clipSaveStore'
import { updateClip, useClipStore } from '@/store/state/clipStore'
import { requestPermission } from '@/store/state/permissionStore'

export type ClipSaveServices = Pick<
  Services,
  'clipFiles' | 'mediaLibrary' | 'permissions' | 'reportError'
>

/**
 * Copies a kept clip to the photo library and marks its card as shot. It never rejects, and a call
 * during a save of the same clip shares that save's result.
 */
export function saveClip(services: ClipSaveServices, clip: Clip): Promise<ClipSaveResult> {
  const pendingSave = useClipSaveStore.getState()[clip.id]
  if (pendingSave !== undefined) return pendingSave

  const save = copyToPhotoLibrary(services, clip)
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

async function copyToPhotoLibrary(services: ClipSaveServices, clip: Clip): Promise<ClipSaveResult> {
  const uri = findVideoUri(services, useClipFileStore.getState().videos.get(clip.id))
  if (uri === null) return 'fileMissing'
  if ((await requestPermission(services, 'photoLibrary')) !== 'granted') return 'permissionDenied'

  const assetId =
    useDeletedAssetIdStore.getState()[clip.id] ?? (await services.mediaLibrary.saveVideo(uri))
  if (useClipStore.getState().has(clip.id)) markClipSaved(clip, assetId)
  else useDeletedAssetIdStore.setState({ [clip.id]: assetId })
  return 'saved'
}
