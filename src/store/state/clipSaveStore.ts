import { create } from 'zustand'

export type ClipSaveResult = 'saved' | 'permissionDenied' | 'fileMissing' | 'failed'

/** The saves in progress, by clip id. */
export const useClipSaveStore = create<Partial<Record<string, Promise<ClipSaveResult>>>>(() => ({}))

/** The asset ids of clips that were deleted during their save. Undo restores those as `kept`. */
export const useDeletedAssetIdStore = create<Partial<Record<string, string>>>(() => ({}))
