import { startSubscriptions } from '@/store/startSubscriptions'
import { loadStores } from '@/store/storage/persistence'
import type { StoredData } from '@/store/storage/readStoredData'

import { createFakeServices, type FakeServices } from './fakes/services'
import { buildStorageEntries } from './storageEntries'

let stopSubscriptions: (() => void) | undefined

/** Starts the app without its screens, on storage that holds `data`. */
export async function startStores(
  data: Partial<StoredData> = {},
  services: FakeServices = createFakeServices(),
) {
  await services.storage.multiSet(buildStorageEntries(data))
  await loadStores(services)
  stopSubscriptions = startSubscriptions(services)
  await jest.advanceTimersByTimeAsync(0)
  return services
}

export function stopStores() {
  stopSubscriptions?.()
  stopSubscriptions = undefined
}
