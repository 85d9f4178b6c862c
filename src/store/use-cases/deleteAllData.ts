import { buildWidgetTimeline } from '@/domain/planning/widgetContent'
import { DEFAULT_PREFERENCES } from '@/domain/preferences'
import type { Services } from '@/services/services'
import { getEntitlement } from '@/store/state/entitlementStore'
import { clearUndoEntries } from '@/store/state/undoStore'
import { discardCorruptCopies, flushWrites, replaceStoreData } from '@/store/storage/persistence'
import { CORRUPT_COPY_PREFIX, KEY_PREFIXES, STORAGE_KEYS } from '@/store/storage/storageKeys'
import { useStorageStatusStore } from '@/store/storage/storageStatusStore'

import { signOut } from './session'

const USER_DATA_KEY_PREFIXES = [
  ...Object.values(KEY_PREFIXES),
  CORRUPT_COPY_PREFIX,
  STORAGE_KEYS.account,
  STORAGE_KEYS.codeRequest,
  STORAGE_KEYS.incompleteRestores,
  STORAGE_KEYS.preferences,
  STORAGE_KEYS.quota,
]

/**
 * Signs out and deletes everything that the user has stored. Rejects if anything remains.
 *
 * Empty stores show Onboarding, and the user may close the app at that moment. So all persistent
 * state is deleted first, instead of by the stores' delayed listeners.
 */
export async function deleteAllData(services: Services): Promise<void> {
  await services.sharing.deleteTemporaryFiles()
  await deleteStoredKeys(services)
  services.clipFiles.deleteAllFiles()
  await services.notifications.clearAll()
  await clearWidget(services)
  await signOut(services)

  await clearStores()
}

async function deleteStoredKeys({ storage }: Pick<Services, 'storage'>): Promise<void> {
  const { unreadableKeys } = useStorageStatusStore.getState()
  const keys = (await storage.getAllKeys()).filter(
    (key) =>
      USER_DATA_KEY_PREFIXES.some((prefix) => key.startsWith(prefix)) ||
      unreadableKeys.includes(key),
  )
  // AsyncStorage rejects an empty list of keys.
  if (keys.length > 0) await storage.multiRemove(keys)
  useStorageStatusStore.setState({ unreadableKeys: [], incompleteRestores: [] })
}

function clearWidget({ widget }: Pick<Services, 'widget'>): Promise<void> {
  const entitlement = getEntitlement()
  return widget.setTimeline(buildWidgetTimeline({ cards: [], brands: [], entitlement }, new Date()))
}

async function clearStores(): Promise<void> {
  clearUndoEntries()
  discardCorruptCopies()
  replaceStoreData({
    account: null,
    brands: [],
    cards: [],
    clips: [],
    codeRequest: null,
    drafts: [],
    messages: [],
    preferences: DEFAULT_PREFERENCES,
    quota: null,
    // The subscription belongs to the store account and continues, also while offline.
    entitlement: getEntitlement(),
  })
  const isStored = await flushWrites()
  if (!isStored) throw new Error('flushWrites failed after the stores were cleared')
}
