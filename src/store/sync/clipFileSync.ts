import { isUnfinished, isUnsaved, sortClips, type Clip } from '@/domain/clips/clip'
import { getClipFileName, parseClipFileName } from '@/domain/clips/clipFileName'
import { findTemporaryFile } from '@/domain/clips/temporaryFile'
import { getElapsedSec } from '@/domain/recording/recorder'
import type { ClipFileService } from '@/services/clipFiles'
import type { Services } from '@/services/services'
import { combineUnsubscribes, type Unsubscribe } from '@/services/unsubscribe'
import { getCards } from '@/store/state/cardStore'
import { putClip, removeClip, useClipStore } from '@/store/state/clipStore'
import { listRecords } from '@/store/state/records'
import { listRestorableClips, useUndoStore } from '@/store/state/undoStore'
import { KEY_PREFIXES } from '@/store/storage/storageKeys'
import { useStorageStatusStore } from '@/store/storage/storageStatusStore'

export const FILE_CLEANUP_DELAY_MS = 10_000

/** Keeps a video file for each unsaved clip, and deletes the files that are no longer needed. */
export function startClipFileSync({
  clipFiles,
  reportError,
}: Pick<Services, 'clipFiles' | 'reportError'>): Unsubscribe {
  let cleanupTimer: ReturnType<typeof setTimeout> | undefined

  function cleanUpAfterChange(): void {
    // The Camera may still be playing the newest clip from its file.
    const newestClip = sortClips(listRecords(useClipStore)).at(-1)
    try {
      deleteUnusedFiles(clipFiles, newestClip?.id)
    } catch (error) {
      reportError(error)
    }
  }

  function scheduleCleanup(): void {
    clearTimeout(cleanupTimer)
    cleanupTimer = setTimeout(cleanUpAfterChange, FILE_CLEANUP_DELAY_MS)
  }

  try {
    recoverClips(clipFiles)
    deleteUnusedFiles(clipFiles)
    recoverTemporaryFiles(clipFiles)
  } catch (error) {
    reportError(error)
  }

  return combineUnsubscribes([
    useClipStore.subscribe(scheduleCleanup),
    useUndoStore.subscribe(scheduleCleanup),
    () => clearTimeout(cleanupTimer),
  ])
}

/** Links each file whose finished clip was not written to storage before the process ended. */
function recoverClips(clipFiles: ClipFileService): void {
  for (const fileClip of listFileClips(clipFiles)) {
    const clip = useClipStore.getState().get(fileClip.id)
    const isStored = clip !== undefined && !isUnfinished(clip)
    if (!isStored && getCards().has(fileClip.cardId)) putClip(fileClip)
  }
}

/** Moves each video that a failed move or the end of the process left in the camera's cache. */
function recoverTemporaryFiles(clipFiles: ClipFileService): void {
  const clipsWithoutFile = listRecords(useClipStore)
    .filter(isUnsaved)
    .filter((clip) => clipFiles.findUri(getClipFileName(clip)) === null)

  // Newest first, so that a clip without a video cannot take the file of a later one.
  for (const clip of sortClips(clipsWithoutFile).reverse()) {
    const file = findTemporaryFile(clip, clipFiles.listTemporaryFiles())
    if (file !== undefined) {
      const durationSec = getElapsedSec(Date.parse(clip.recordedAt), file.modifiedAtMs)
      const recoveredClip = isUnfinished(clip) ? { ...clip, durationSec } : clip
      clipFiles.moveFile(file.uri, getClipFileName(recoveredClip))
      putClip(recoveredClip)
    } else if (isUnfinished(clip)) {
      removeClip(clip)
    }
  }
}

function deleteUnusedFiles(clipFiles: ClipFileService, retainedClipId?: string): void {
  const restorableClipIds = new Set(listRestorableClips().map((clip) => clip.id))
  for (const fileClip of listFileClips(clipFiles)) {
    const clip = useClipStore.getState().get(fileClip.id)
    const isNeeded = clip !== undefined && (isUnsaved(clip) || clip.id === retainedClipId)
    if (!isNeeded && !restorableClipIds.has(fileClip.id))
      clipFiles.deleteFile(getClipFileName(fileClip))
  }
}

/** Returns the clips that the file names describe, but none whose stored records are unreadable. */
function listFileClips(clipFiles: ClipFileService): Clip[] {
  const { unreadableKeys } = useStorageStatusStore.getState()
  return clipFiles
    .listFileNames()
    .map(parseClipFileName)
    .filter((clip) => clip !== null)
    .filter((clip) => !unreadableKeys.includes(KEY_PREFIXES.clips + clip.id))
    .filter((clip) => !unreadableKeys.includes(KEY_PREFIXES.cards + clip.cardId))
}
