import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'

import { markShot } from '@/domain/cards/status'
import type { Clip } from '@/domain/clips/clip'
import { getClipFileName } from '@/domain/clips/clipFileName'
import type { Services } from '@/services/services'

import { updateCard } from './cardStore'
import { putClip, useClipStore } from './clipStore'
import { requestPermission } from './permissionStore'

export type ClipSaveResult = 'saved' | 'permissionDenied' | 'fileMissing' | 'failed'

type ClipSaveServices = Pick<Services, 'clipFiles' | 'mediaLibrary' | 'permissions' | 'reportError'>

interface ClipSaveState {
  /** The saves in progress, by clip id. */
  pendingSaves: Partial<Record<string, Promise<ClipSaveResult>>>
  /** The recorder's own file for each clip whose move to durable storage failed, by clip id. */
  temporaryUris: Partial<Record<string, string>>
}

interface Recording {
  uri: string
  durationSec: number
}

const useClipSaveStore = create<ClipSaveState>(() => ({
  pendingSaves: {},
  temporaryUris: {},
}))

/** Whether any of `clips` is being copied to the photo library. */
export function useIsSavingClips(clips: readonly Clip[]): boolean {
  return useClipSaveStore(({ pendingSaves }) =>
    clips.some(({ id }) => pendingSaves[id] !== undefined),
  )
}

/** Stores a clip as its recording starts, so a launch can recover the video if the process ends. */
export function startClip(cardId: string): Clip {
  const recordedAt = new Date().toISOString()
  const clip = { id: randomUUID(), cardId, assetId: null, durationSec: 0, recordedAt }
  putClip(clip)
  return clip
}

/** Moves a finished recording to durable storage, and stores the clip's duration. */
export function finishClip(
  { clipFiles, reportError }: ClipSaveServices,
  unfinishedClip: Clip,
  { uri, durationSec }: Recording,
): Clip {
  const clip = { ...unfinishedClip, durationSec }
  try {
    clipFiles.moveFile(uri, getClipFileName(clip))
  } catch (error) {
    reportError(error)
    useClipSaveStore.setState(({ temporaryUris }) => ({
      temporaryUris: { ...temporaryUris, [clip.id]: uri },
    }))
  }
  putClip(clip)
  return clip
}

/** Returns the URI of the app's own copy of the video, or `null` when there is none. */
export function findClipUri({ clipFiles }: ClipSaveServices, clip: Clip): string | null {
  const { temporaryUris } = useClipSaveStore.getState()
  return temporaryUris[clip.id] ?? clipFiles.findUri(getClipFileName(clip))
}

/**
 * Copies an unsaved clip to the photo library and marks its card as shot. It never rejects, and a
 * call during a save of the same clip shares that save's result.
 */
export function saveClip(services: ClipSaveServices, clip: Clip): Promise<ClipSaveResult> {
  const pendingSave = useClipSaveStore.getState().pendingSaves[clip.id]
  if (pendingSave !== undefined) return pendingSave

  const save = copyToLibrary(services, clip)
    .catch((error: unknown): ClipSaveResult => {
      services.reportError(error)
      return 'failed'
    })
    .finally(() => setPendingSave(clip.id, undefined))
  setPendingSave(clip.id, save)
  return save
}

async function copyToLibrary(services: ClipSaveServices, clip: Clip): Promise<ClipSaveResult> {
  const uri = findClipUri(services, clip)
  if (uri === null) return 'fileMissing'
  if ((await requestPermission(services, 'photoLibrary')) !== 'granted') return 'permissionDenied'

  const assetId = await services.mediaLibrary.saveVideo(uri)
  // The clip may have been deleted during the copy.
  if (useClipStore.getState().has(clip.id)) {
    putClip({ ...clip, assetId })
    updateCard(clip.cardId, markShot)
  }
  return 'saved'
}

function setPendingSave(clipId: string, save: Promise<ClipSaveResult> | undefined): void {
  useClipSaveStore.setState(({ pendingSaves }) => ({
    pendingSaves: { ...pendingSaves, [clipId]: save },
  }))
}
