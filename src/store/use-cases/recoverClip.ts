import type { Clip } from '@/domain/clips/clip'
import { getElapsedSec } from '@/domain/recording/recorder'
import type { ClipFile, ClipFileInfo } from '@/services/clipFiles'
import type { Services } from '@/services/services'
import { listUnusedCameraFiles, setClipFile } from '@/store/state/clipFileStore'
import { removeClip, useClipStore } from '@/store/state/clipStore'
import { listRecords } from '@/store/state/records'

import { finishClip } from './recordClip'

type FileServices = Pick<Services, 'clipFiles'>

/**
 * Looks in the camera's directory for the video of an unsaved clip that has none: the recording
 * was rejected, its file was never moved, or the process ended. A clip that is still `recording`
 * goes to review if there is a video, and is removed otherwise.
 */
export function recoverClip(services: FileServices, clip: Clip): void {
  // The file of the later recording could be taken for this clip's, so the next launch decides.
  if (hasLaterRecording(clip)) return

  const file = findCameraFile(services, clip)
  if (clip.state !== 'recording') {
    if (file !== undefined) setClipFile('videos', clip.id, file)
  } else if (file === undefined) {
    removeClip(clip.id)
  } else {
    const durationSec = getElapsedSec(Date.parse(clip.recordedAt), file.modifiedAtMs)
    finishClip(services, clip.id, file.uri, { durationSec, endBlockIndex: clip.endBlockIndex })
  }
}

function hasLaterRecording({ recordedAt }: Clip): boolean {
  return listRecords(useClipStore).some(
    (clip) => clip.state === 'recording' && clip.recordedAt > recordedAt,
  )
}

/** The camera's file names are random, so this is the first unused one written since the start. */
function findCameraFile(
  { clipFiles }: FileServices,
  clip: Clip,
): (ClipFile & ClipFileInfo) | undefined {
  return listUnusedCameraFiles({ clipFiles })
    .flatMap((file) => {
      const info = clipFiles.getFileInfo(file.uri)
      return info === null ? [] : { ...file, ...info }
    })
    .filter((file) => file.sizeBytes > 0 && file.modifiedAtMs > Date.parse(clip.recordedAt))
    .sort((a, b) => a.modifiedAtMs - b.modifiedAtMs)[0]
}
