import { randomUUID } from 'expo-crypto'

import type { Clip } from '@/domain/clips/clip'
import { MIN_CLIP_DURATION_SEC } from '@/domain/recording/recorder'
import type { Services } from '@/services/services'
import { setClipFile, type ClipFileLocation } from '@/store/state/clipFileStore'
import { putClip, removeClip, updateClip } from '@/store/state/clipStore'

export type RecordingStart = Pick<Clip, 'cardId' | 'stepId' | 'startBlockIndex'>
export type RecordingEnd = Pick<Clip, 'durationSec' | 'endBlockIndex'>

/** Stores a clip as its recording starts, so a launch can recover the video if the process ends. */
export function startClip(start: RecordingStart): Clip {
  const clip: Clip = {
    ...start,
    id: randomUUID(),
    state: 'recording',
    isStarred: false,
    minTakeNumber: 1,
    assetId: null,
    durationSec: 0,
    endBlockIndex: start.startBlockIndex,
    recordedAt: new Date().toISOString(),
  }
  putClip(clip)
  return clip
}

/** Moves a clip from `recording` to `review`, or deletes it when it is too short. */
export function finishClip(
  { clipFiles }: Pick<Services, 'clipFiles'>,
  clipId: string,
  cameraUri: string,
  end: RecordingEnd,
): void {
  const video: ClipFileLocation = { directory: 'camera', uri: cameraUri }
  if (end.durationSec < MIN_CLIP_DURATION_SEC) {
    removeClip(clipId)
    clipFiles.deleteFile(video)
    return
  }
  setClipFile('videos', clipId, video)
  updateClip(clipId, { ...end, state: 'review' })
}
