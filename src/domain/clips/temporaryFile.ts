import { MAX_CLIP_DURATION_SEC } from '@/domain/recording/recorder'

import type { Clip } from './clip'

/** A file that was closed sooner has no usable video. */
const MIN_WRITE_DURATION_MS = 1000
/** The longest recording, with time for the camera to start and to close its file. */
const MAX_WRITE_DURATION_MS = (MAX_CLIP_DURATION_SEC + 30) * 1000

/** A video that the camera wrote and the app has not moved. Its name is random. */
export interface TemporaryFile {
  uri: string
  modifiedAtMs: number
}

/** Returns the first file that the camera closed after the start of the clip's recording. */
export function findTemporaryFile(
  clip: Clip,
  files: readonly TemporaryFile[],
): TemporaryFile | undefined {
  const startedAtMs = Date.parse(clip.recordedAt)
  return files
    .filter(({ modifiedAtMs }) => modifiedAtMs >= startedAtMs + MIN_WRITE_DURATION_MS)
    .filter(({ modifiedAtMs }) => modifiedAtMs <= startedAtMs + MAX_WRITE_DURATION_MS)
    .sort((a, b) => a.modifiedAtMs - b.modifiedAtMs)[0]
}
