import { updatePreferences, usePreferencesStore } from '@/store/state/preferencesStore'
import { createFakeLifecycleService } from '@dev/fakes/lifecycle'

import { startDebouncedSync, SYNC_DELAY_MS } from './debouncedSync'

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

  it('cancels a scheduled run when it is stopped', async () => {
    const applyChanges = jest.fn(async () => undefined)
    const stopSync = startSync(applyChanges)
    updatePreferences({ appearance: 'dark' })

    stopSync()
    await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS)

    expect(applyChanges).toHaveBeenCalledTimes(1)
  })
})
