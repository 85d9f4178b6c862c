import { create } from 'zustand'

import type { ClipFile } from '@/services/clipFiles'
import type { Services } from '@/services/services'

export type ClipFileLocation = Pick<ClipFile, 'directory' | 'uri'>

export type ClipFileKind = 'videos' | 'thumbnails'

/** Where each clip's files are, by clip id. It is not stored: each launch reads the directories. */
export const useClipFileStore = create<Record<ClipFileKind, ReadonlyMap<string, ClipFileLocation>>>(
  () => ({ videos: new Map(), thumbnails: new Map() }),
)

export function setClipFile(kind: ClipFileKind, clipId: string, file: ClipFileLocation): void {
  useClipFileStore.setState((state) => ({ [kind]: new Map(state[kind]).set(clipId, file) }))
}

export function deleteClipFiles(
  { clipFiles }: Pick<Services, 'clipFiles'>,
  kind: ClipFileKind,
  clipIds: readonly string[],
): void {
  if (clipIds.length === 0) return
  const files = new Map(useClipFileStore.getState()[kind])
  for (const clipId of clipIds) {
    const file = files.get(clipId)
    if (file !== undefined) clipFiles.deleteFile(file)
    files.delete(clipId)
  }
  useClipFileStore.setState({ [kind]: files })
}

/** Returns the URI of `video` if the file still exists. The system may clear a cache at any time. */
export function findVideoUri(
  { clipFiles }: Pick<Services, 'clipFiles'>,
  video: ClipFileLocation | undefined,
): string | null {
  return video !== undefined && clipFiles.getFileInfo(video.uri) !== null ? video.uri : null
}

/** Returns the files in the camera's directory that belong to no clip. */
export function listUnusedCameraFiles({ clipFiles }: Pick<Services, 'clipFiles'>): ClipFile[] {
  const usedUris = new Set([...useClipFileStore.getState().videos.values()].map(({ uri }) => uri))
  return clipFiles.listFiles('camera').filter(({ uri }) => !usedUris.has(uri))
}
