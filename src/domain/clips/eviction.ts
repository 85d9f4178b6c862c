import type { VideoCard } from '@/domain/cards/card'
import { compareStrings } from '@/domain/text'

import type { Clip } from './clip'

export const MAX_CACHE_SIZE_BYTES = 2_000_000_000

interface CachedVideo {
  clip: Clip
  sizeBytes: number
}

/**
 * Returns the videos to delete so that the rest fit `MAX_CACHE_SIZE_BYTES`: those of published or
 * archived cards first, then the unstarred before the starred, then the oldest.
 */
export function selectEvictions(
  videos: readonly CachedVideo[],
  cards: ReadonlyMap<string, VideoCard>,
): CachedVideo[] {
  function isInProgress({ clip }: CachedVideo): boolean {
    const status = cards.get(clip.cardId)?.status
    return status !== 'published' && status !== 'archived'
  }

  const sortedVideos = [...videos].sort(
    (a, b) =>
      Number(isInProgress(a)) - Number(isInProgress(b)) ||
      Number(a.clip.isStarred) - Number(b.clip.isStarred) ||
      compareStrings(a.clip.recordedAt, b.clip.recordedAt),
  )

  let totalSizeBytes = videos.reduce((total, { sizeBytes }) => total + sizeBytes, 0)
  const evictions: CachedVideo[] = []
  for (const video of sortedVideos) {
    if (totalSizeBytes <= MAX_CACHE_SIZE_BYTES) break
    evictions.push(video)
    totalSizeBytes -= video.sizeBytes
  }
  return evictions
}
