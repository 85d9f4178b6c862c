import type { Clip } from '@/domain/clips/clip'
import type { Services } from '@/services/services'
import { combineUnsubscribes, type Unsubscribe } from '@/services/unsubscribe'
import { useClipReviewStore } from '@/store/state/clipReviewStore'
import { useClipStore } from '@/store/state/clipStore'
import { listRecords } from '@/store/state/records'
import { keepClip } from '@/store/use-cases/chooseTake'
import { saveClip, type ClipSaveServices } from '@/store/use-cases/saveClip'

/**
 * Keeps each clip whose review the user cannot see, and saves each kept clip to the photo library.
 * After a failure, the next attempt is the user's Retry or the next launch.
 */
export function startClipSaveSync(
  services: ClipSaveServices & Pick<Services, 'lifecycle'>,
): Unsubscribe {
  let isAppActive = true
  let attemptedClipIds = new Set<string>()

  function isReviewVisible(clip: Clip): boolean {
    return isAppActive && clip.cardId === useClipReviewStore.getState().cardId
  }

  function advanceClips(): void {
    for (const clip of listRecords(useClipStore)) {
      if (clip.state === 'review' && !isReviewVisible(clip)) keepClip(clip.id)
    }

    const keptClips = listRecords(useClipStore).filter((clip) => clip.state === 'kept')
    const newClips = keptClips.filter(({ id }) => !attemptedClipIds.has(id))
    attemptedClipIds = new Set(keptClips.map(({ id }) => id))
    for (const clip of newClips) void saveClip(services, clip)
  }

  advanceClips()
  return combineUnsubscribes([
    useClipStore.subscribe(advanceClips),
    useClipReviewStore.subscribe(advanceClips),
    services.lifecycle.subscribe((isActive) => {
      isAppActive = isActive
      advanceClips()
    }),
  ])
}
