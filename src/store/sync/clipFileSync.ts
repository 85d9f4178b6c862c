import type { Clip } from '@/domain/clips/clip'
import { getClipFileName } from '@/domain/clips/clipFileName'
import { MAX_CACHE_SIZE_BYTES, selectEvictions } from '@/domain/clips/eviction'
import type { VideoDirectory } from '@/services/clipFiles'
import type { Services } from '@/services/services'
import { combineUnsubscribes, type Unsubscribe } from '@/services/unsubscribe'
import { getCards } from '@/store/state/cardStore'
import {
  deleteClipFiles,
  findVideoUri,
  setClipFile,
  useClipFileStore,
  type ClipFileLocation,
} from '@/store/state/clipFileStore'
import { useClipSaveStore } from '@/store/state/clipSaveStore'
import { useClipStore } from '@/store/state/clipStore'
import { listRecords, type RecordMap } from '@/store/state/records'
import { listRestorableClips, useUndoStore } from '@/store/state/undoStore'
import { loadClipFiles } from '@/store/use-cases/loadClipFiles'

import { startDebouncedSync } from './debouncedSync'

type FileServices = Pick<Services, 'clipFiles' | 'lifecycle' | 'reportError'>

/** Keeps each video in the directory of its clip's state, and no file longer than its clip. */
export function startClipFileSync(services: FileServices): Unsubscribe {
  // By URI, so that a thumbnail is attempted again when its video moved during the attempt.
  const attemptedVideoUris = new Set<string>()

  try {
    loadClipFiles(services)
  } catch (error) {
    services.reportError(error)
  }
  moveVideos(services)

  return combineUnsubscribes([
    // Not debounced: the next launch relies on a video's directory.
    useClipStore.subscribe((_clips, previousClips) => moveVideos(services, previousClips)),
    useClipSaveStore.subscribe(() => moveVideos(services)),
    startDebouncedSync(services, {
      subscribeFunctions: [
        useClipStore.subscribe,
        useClipFileStore.subscribe,
        useUndoStore.subscribe,
      ],
      applyChanges: async () => {
        deleteOrphanedFiles(services)
        await createThumbnails(services, attemptedVideoUris)
        evictVideos(services)
      },
      clearCache: () => attemptedVideoUris.clear(),
    }),
  ])
}

function moveVideos(services: FileServices, previousClips?: RecordMap<Clip>): void {
  for (const [clipId, video] of useClipFileStore.getState().videos) {
    const clip = useClipStore.getState().get(clipId)
    const directory = findDestination(video, clip, previousClips?.get(clipId))
    const isSaving = useClipSaveStore.getState()[clipId] !== undefined
    if (directory === null || isSaving || findVideoUri(services, video) === null) continue
    try {
      const name = clip === undefined ? clipId : getClipFileName(clip)
      setClipFile('videos', clipId, services.clipFiles.moveVideo(video.uri, directory, name))
    } catch (error) {
      services.reportError(error)
    }
  }
}

/** Returns `null` when the video stays where it is. */
function findDestination(
  video: ClipFileLocation,
  clip: Clip | undefined,
  previousClip: Clip | undefined,
): VideoDirectory | null {
  if (clip === undefined) {
    // A launch would save a video in `unsaved`, or a discarded one that is still in `camera`.
    return video.directory === 'unsaved' || previousClip?.state === 'review' ? 'deleted' : null
  }
  if (clip.state === 'recording') return null
  const directory = clip.state === 'saved' ? 'cache' : 'unsaved'
  return directory === video.directory ? null : directory
}

function deleteOrphanedFiles(services: FileServices): void {
  const clips = [...listRecords(useClipStore), ...listRestorableClips()]
  const clipIds = new Set(clips.map(({ id }) => id))

  for (const kind of ['videos', 'thumbnails'] as const) {
    const orphanIds = [...useClipFileStore.getState()[kind].keys()].filter((id) => !clipIds.has(id))
    deleteClipFiles(services, kind, orphanIds)
  }
  for (const copy of services.clipFiles.listFiles('shared')) {
    if (!clipIds.has(copy.name)) services.clipFiles.deleteFile(copy)
  }
}

async function createThumbnails(services: FileServices, attemptedUris: Set<string>): Promise<void> {
  for (const clipId of useClipFileStore.getState().videos.keys()) {
    // Read again for each clip, because a video may have moved during the previous `await`.
    const { videos, thumbnails } = useClipFileStore.getState()
    const video = videos.get(clipId)
    if (video === undefined || thumbnails.has(clipId) || attemptedUris.has(video.uri)) continue
    attemptedUris.add(video.uri)
    try {
      setClipFile('thumbnails', clipId, await services.clipFiles.createThumbnail(video.uri, clipId))
    } catch (error) {
      services.reportError(error)
    }
  }
}

function evictVideos(services: FileServices): void {
  if (services.clipFiles.getDirectorySizeBytes('cache') <= MAX_CACHE_SIZE_BYTES) return

  const savedVideos = [...useClipFileStore.getState().videos].flatMap(([clipId, { uri }]) => {
    const clip = useClipStore.getState().get(clipId)
    if (clip?.state !== 'saved') return []
    return { clip, sizeBytes: services.clipFiles.getFileInfo(uri)?.sizeBytes ?? 0 }
  })
  const clipIds = selectEvictions(savedVideos, getCards()).map(({ clip }) => clip.id)
  deleteClipFiles(services, 'videos', clipIds)
}
