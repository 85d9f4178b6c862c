import { isUnsaved, sortClips } from '@/domain/clips/clip'
import { getClipId, parseClipFileName } from '@/domain/clips/clipFileName'
import type { ClipFile } from '@/services/clipFiles'
import type { Services } from '@/services/services'
import { getCards } from '@/store/state/cardStore'
import { listUnusedCameraFiles, useClipFileStore } from '@/store/state/clipFileStore'
import { putClip, updateClip, useClipStore } from '@/store/state/clipStore'
import { listRecords } from '@/store/state/records'
import { KEY_PREFIXES } from '@/store/storage/storageKeys'
import { useStorageStatusStore } from '@/store/storage/storageStatusStore'

import { recoverClip } from './recoverClip'

/** Matches the files on disk with the stored clips. No recording may be in progress. */
export function loadClipFiles(services: Pick<Services, 'clipFiles'>): void {
  const { listFiles, deleteFile } = services.clipFiles
  const unsavedFiles = listFiles('unsaved')
  unsavedFiles.forEach(restoreRecord)
  const videos = indexByClipId([...listFiles('cache'), ...unsavedFiles])
  useClipFileStore.setState({ videos, thumbnails: indexByClipId(listFiles('thumbnails')) })

  const clipsWithoutVideo = listRecords(useClipStore).filter(
    (clip) => clip.state === 'recording' || (isUnsaved(clip) && !videos.has(clip.id)),
  )
  // Newest first, so that a clip whose recording wrote nothing cannot take a later one's file.
  for (const clip of sortClips(clipsWithoutVideo).reverse()) recoverClip(services, clip)

  for (const file of [...listUnusedCameraFiles(services), ...listFiles('shared')]) deleteFile(file)
}

/** Takes from a video's name what was not written to storage before the process ended. */
function restoreRecord(file: ClipFile): void {
  const fileClip = parseClipFileName(file.name)
  if (fileClip === null || isUnreadable(KEY_PREFIXES.clips + fileClip.id)) return

  const { id, cardId, state, durationSec } = fileClip
  const storedClip = useClipStore.getState().get(id)
  const hasCard = getCards().has(cardId) || isUnreadable(KEY_PREFIXES.cards + cardId)
  if (storedClip === undefined && hasCard) putClip(fileClip)
  if (storedClip?.state === 'recording') updateClip(id, { state, durationSec })
}

/** Omits the files of a clip whose record is unreadable, so nothing moves or deletes them. */
function indexByClipId(files: readonly ClipFile[]): Map<string, ClipFile> {
  const entries = files.map((file) => [getClipId(file.name), file] as const)
  return new Map(entries.filter(([clipId]) => !isUnreadable(KEY_PREFIXES.clips + clipId)))
}

function isUnreadable(key: string): boolean {
  return useStorageStatusStore.getState().unreadableKeys.includes(key)
}
