import { updatePreferences, usePreferencesStore } from '@/store/state/preferencesStore'
import { createFakeLifecycleService } from '@dev/fakes/lifecycle'

import { RETRY_DELAY_MS, startDebouncedSync, SYNC_DELAY_MS } from './debouncedSync'

function startSync(applyChanges: () => Promise<void>) {
  return startDebouncedSync(
    { lifecycle: createFakeLifecycleService(), reportError: jest.fn() },
    { subscribeFunctions: [usePreferencesStore.subscribe], applyChanges, clearCache: jest.fn() },
  )
}

describe('startDebouncedSync', () => {
  it('starts no run while the previous one is pending', async () => {
    const applyChanges = jest.fn(() => new Promise<void>(() => undefined))
    startSync(applyChanges)

    updatePreferences({ appearance: 'dark' })
    await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS)

    expect(applyChanges).toHaveBeenCalledTimes(1)
  })

  it('repeats a failed run until one succeeds', async () => {
    const applyChanges = jest.fn().mockRejectedValueOnce(new Error('applyChanges failed'))
    startSync(applyChanges)

    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS * 3)

    expect(applyChanges).toHaveBeenCalledTimes(2)
  })

  it('cancels a scheduled run when it is stopped', async () => {
    const applyChanges = jest.fn(async () => undefined)
    const stopSync = startSync(applyChanges)
    updatePreferences({ appearance: 'dark' })

    stopSync()
    await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS)

    expect(applyChanges).toHaveBeenCalledTimes(1)
  })
})
