import type { Unsubscribe } from '@/services/unsubscribe'
import { loadStores } from '@/store/storage/persistence'
import type { StoredData } from '@/store/storage/readStoredData'
import { startSyncJobs } from '@/store/sync/startSyncJobs'

import { createFakeServices, type FakeServices } from './fakes/services'
import { seedServices } from './seedServices'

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

export function stopStores() {
  stopSyncJobs?.()
  stopSyncJobs = undefined
}
