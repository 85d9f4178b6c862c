import { DEFAULT_PREFERENCES } from '@/domain/preferences'
import type { Services } from '@/services/services'

import { clearDrafts } from './draftStore'
import { useEntitlementStore } from './entitlementStore'
import { signOut } from './sessionStore'
import { flushWrites, replaceStoreData } from './storage/persistence'
import { useStorageStatusStore } from './storage/storageStatusStore'

/**
 * Signs out and deletes everything that the user has stored. Reminders, the widget and clip files
 * are derived from the stores, so their subscriptions clear them. Rejects if anything remains.
 */
export async function deleteAllData(services: Services): Promise<void> {
  await services.sharing.deleteTemporaryFiles()
  await deleteUnreadableKeys(services)
  await signOut(services)

  clearDrafts()
  replaceStoreData({
    account: null,
    brands: [],
    cards: [],
    clips: [],
    messages: [],
    preferences: DEFAULT_PREFERENCES,
    quota: null,
    // The subscription belongs to the store account and continues, also while offline.
    entitlement: useEntitlementStore.getState().entitlement,
  })
  const isStored = await flushWrites()
  if (!isStored) throw new Error('deleteAllData could not remove the records from storage')
}

/** No store holds these records, so persistence does not remove them. */
async function deleteUnreadableKeys({ storage }: Pick<Services, 'storage'>): Promise<void> {
  const { unreadableKeys } = useStorageStatusStore.getState()
  // AsyncStorage rejects an empty list of keys.
  if (unreadableKeys.length === 0) return
  await storage.multiRemove(unreadableKeys)
  useStorageStatusStore.setState({ unreadableKeys: [] })
}
