import { isUnsaved, sortClips, type Clip } from '@/domain/clips/clip'
import { getClipFileName, parseClipFileName } from '@/domain/clips/clipFileName'
import type { ClipFileService } from '@/services/clipFiles'
import type { Services } from '@/services/services'
import { combineSubscriptions, type Unsubscribe } from '@/services/subscription'

import { getCards } from './cardStore'
import { useCardUndoStore } from './cardUndoStore'
import { putClip, useClipStore } from './clipStore'
import { KEY_PREFIXES } from './storage/storageKeys'
import { useStorageStatusStore } from './storage/storageStatusStore'

/** Longer than the Undo toast, so that a restored clip still has its file. */
export const FILE_CLEANUP_DELAY_MS = 10_000

/** Keeps a video file for each unsaved clip, and deletes the files that are no longer needed. */
export function startClipFileSync({
  clipFiles,
  reportError,
}: Pick<Services, 'clipFiles' | 'reportError'>): Unsubscribe {
  let cleanupTimer: ReturnType<typeof setTimeout> | undefined

  function cleanUpAfterChange(): void {
    // The Camera may still be playing the newest clip from its file.
    const newestClip = sortClips(useClipStore.getState().values()).at(-1)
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
  } catch (error) {
    reportError(error)
  }

  return combineSubscriptions([
    useClipStore.subscribe(scheduleCleanup),
    // Each further card deletion extends Undo for the earlier ones.
    useCardUndoStore.subscribe(scheduleCleanup),
    () => clearTimeout(cleanupTimer),
  ])
}

/** Links each file whose clip was not written to storage before the process ended. */
function recoverClips(clipFiles: ClipFileService): void {
  for (const clip of listFileClips(clipFiles)) {
    if (!useClipStore.getState().has(clip.id) && getCards().has(clip.cardId)) putClip(clip)
  }
}

function deleteUnusedFiles(clipFiles: ClipFileService, retainedClipId?: string): void {
  for (const fileClip of listFileClips(clipFiles)) {
    const clip = useClipStore.getState().get(fileClip.id)
    const isNeeded = clip !== undefined && (isUnsaved(clip) || clip.id === retainedClipId)
    if (!isNeeded) clipFiles.deleteFile(getClipFileName(fileClip))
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
