import type { Services } from '@/services/services'
import { combineUnsubscribes, type Unsubscribe } from '@/services/unsubscribe'

export const SYNC_DELAY_MS = 500
export const RETRY_DELAY_MS = 30_000

interface DebouncedSyncOptions {
  /** Each reports the changes of one store that `applyChanges` reads. */
  subscribeFunctions: ((listener: () => void) => Unsubscribe)[]
  /** Applies the changes since the previous call to the system. */
  applyChanges: () => Promise<void>
  /** Makes the next `applyChanges` apply the whole state. */
  clearCache: () => void
}

/**
 * Keeps state outside the app equal to what the stores imply. It applies changes at once, after
 * the stores have been idle for `SYNC_DELAY_MS`, and when the app enters or leaves the foreground.
 * A failed run is repeated after `RETRY_DELAY_MS`.
 */
export function startDebouncedSync(
  { lifecycle, reportError }: Pick<Services, 'lifecycle' | 'reportError'>,
  { subscribeFunctions, applyChanges, clearCache }: DebouncedSyncOptions,
): Unsubscribe {
  // Runs are sequential, so an older one never overwrites a newer one.
  let lastRun = Promise.resolve()
  let timer: ReturnType<typeof setTimeout> | undefined
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  function clearTimers(): void {
    clearTimeout(timer)
    clearTimeout(retryTimer)
  }

  function enqueueRun(): void {
    clearTimers()
    lastRun = lastRun.then(applyChanges).catch((error: unknown) => {
      clearCache()
      reportError(error)
      clearTimeout(retryTimer)
      retryTimer = setTimeout(enqueueRun, RETRY_DELAY_MS)
    })
  }

  function scheduleRun(): void {
    clearTimeout(timer)
    timer = setTimeout(enqueueRun, SYNC_DELAY_MS)
  }

  enqueueRun()
  return combineUnsubscribes([
    ...subscribeFunctions.map((subscribe) => subscribe(scheduleRun)),
    lifecycle.subscribe((isActive) => {
      // The time zone or a system setting may have changed while the app was in the background.
      if (isActive) lastRun = lastRun.then(clearCache)
      enqueueRun()
    }),
    clearTimers,
  ])
}
