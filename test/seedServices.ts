import type { StoredData } from '@/store/storage/readStoredData'

import { SESSION_TOKEN } from './fakes/apiServer'
import type { FakeServices } from './fakes/services'
import { buildStorageEntries } from './storageEntries'

/**
 * Writes `data` to the fake storage. An `account` also gets a session token, and the fake services
 * report the same `entitlement` and `quota`.
 */
export async function seedServices(services: FakeServices, data: Partial<StoredData>) {
  await services.storage.multiSet(buildStorageEntries(data))
  if (data.account) await services.tokenStorage.setToken(SESSION_TOKEN)
  if (data.quota) services.api.server.setQuota(data.quota)
  if (data.entitlement) services.billing.store.setState({ entitlement: data.entitlement })
}
