import { isUnsaved, sortClips } from '@/domain/clips/clip'
import { indexByClipId, parseClipFileName } from '@/domain/clips/clipFileName'
import type { ClipFile } from '@/services/clipFiles'
import type { Services } from '@/services/services'
import { getCards } from '@/store/state/cardStore'
import { listUnusedCameraFiles, useClipFileStore } from '@/store/state/clipFileStore'
import { putClip, removeClip, updateClip, useClipStore } from '@/store/state/clipStore'
import { listRecords } from '@/store/state/records'
import { KEY_PREFIXES } from '@/store/storage/storageKeys'
import { useStorageStatusStore } from '@/store/storage/storageStatusStore'

import { recoverClip } from './recoverClip'
import { markClipSaved } from './saveClip'

/**
 * Matches the files on disk with the stored clips. No recording may be in progress. A video moves
 * at once and its record is written after a delay, so its directory corrects an outdated record.
 */
export function loadClipFiles(services: Pick<Services, 'clipFiles'>): void {
  const { listFiles, deleteFile } = services.clipFiles
  const videos = indexReadableFiles([
    ...listFiles('deleted'),
    ...listFiles('cache'),
    ...listFiles('unsaved'),
  ])
  useClipFileStore.setState({ videos, thumbnails: indexReadableFiles(listFiles('thumbnails')) })
  videos.forEach(correctRecord)

  const clipsWithoutVideo = listRecords(useClipStore).filter(
    (clip) => clip.state === 'recording' || (isUnsaved(clip) && !videos.has(clip.id)),
  )
  // Newest first, so that a clip whose recording wrote nothing cannot take a later one's file.
  for (const clip of sortClips(clipsWithoutVideo).reverse()) recoverClip(services, clip)

  for (const file of [...listUnusedCameraFiles(services), ...listFiles('shared')]) deleteFile(file)
}

function correctRecord({ directory, name }: ClipFile, clipId: string): void {
  const clip = useClipStore.getState().get(clipId)
  if (clip === undefined) {
    if (directory === 'unsaved') restoreRecord(name)
  } else if (directory === 'deleted') {
    // Only these can have been discarded. A kept clip returns with its card.
    if (clip.state === 'recording' || clip.state === 'review') removeClip(clipId)
  } else {
    if (clip.state === 'recording') restoreDuration(name)
    if (directory === 'cache' && isUnsaved(clip)) markClipSaved(clip, null)
  }
}

function restoreRecord(fileName: string): void {
  const clip = parseClipFileName(fileName)
  if (clip === null) return
  if (getCards().has(clip.cardId) || isUnreadable(KEY_PREFIXES.cards + clip.cardId)) putClip(clip)
}

function restoreDuration(fileName: string): void {
  const clip = parseClipFileName(fileName)
  if (clip !== null) updateClip(clip.id, { state: clip.state, durationSec: clip.durationSec })
}

/** Omits the files of a clip whose record is unreadable, so nothing moves or deletes them. */
function indexReadableFiles(files: readonly ClipFile[]): Map<string, ClipFile> {
  const entries = [...indexByClipId(files)]
  return new Map(entries.filter(([clipId]) => !isUnreadable(KEY_PREFIXES.clips + clipId)))
}

function isUnreadable(key: string): boolean {
  return useStorageStatusStore.getState().unreadableKeys.includes(key)
}
