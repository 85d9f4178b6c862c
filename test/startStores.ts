import type { Unsubscribe } from '@/services/unsubscribe'
import { loadStores } from '@/store/storage/persistence'
import type { StoredData } from '@/store/storage/readStoredData'
import { startSyncJobs } from '@/store/sync/startSyncJobs'

import { createFakeServices, type FakeServices } from './fakes/services'
import { seedServices } from './seedServices'
import { resetStores } from './zustandMock'

let stopSyncJobs: Unsubscribe | undefined

/** Starts the app without its screens, on storage that holds `data`. */
export async function startStores(
  data: Partial<StoredData> = {},
  services: FakeServices = createFakeServices(),
) {
  await seedServices(services, data)
  await loadStores(services)
  stopSyncJobs = startSyncJobs(services)
  await jest.advanceTimersByTimeAsync(0)
  return services
}

/** Terminates the process, which loses the queued writes, and starts the app again. */
export async function restartStores(services: FakeServices) {
  const storedEntries = [...services.storage.values]
  stopStores()
  await jest.advanceTimersByTimeAsync(0)
  services.storage.values.clear()
  await services.storage.multiSet(storedEntries)
  resetStores()
  await startStores({}, services)
}

export function stopStores() {
  stopSyncJobs?.()
  stopSyncJobs = undefined
}
