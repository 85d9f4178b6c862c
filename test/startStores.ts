import type { Unsubscribe } from '@/services/subscription'
import { startSubscriptions } from '@/store/startSubscriptions'
import { loadStores } from '@/store/storage/persistence'
import type { StoredData } from '@/store/storage/readStoredData'

import { createFakeServices, type FakeServices } from './fakes/services'
import { seedServices } from './seedServices'

let stopSubscriptions: Unsubscribe | undefined

/** Starts the app without its screens, on storage that holds `data`. */
export async function startStores(
  data: Partial<StoredData> = {},
  services: FakeServices = createFakeServices(),
) {
  await seedServices(services, data)
  await loadStores(services)
  stopSubscriptions = startSubscriptions(services)
  await jest.advanceTimersByTimeAsync(0)
  return services
}

export function stopStores() {
  stopSubscriptions?.()
  stopSubscriptions = undefined
}
