import type { StoreApi } from 'zustand'

import { createRecoveredBrands } from '@/domain/brands/recoveredBrand'
import type { Services } from '@/services/services'
import { combineUnsubscribes, type Unsubscribe } from '@/services/unsubscribe'
import { useBrandStore } from '@/store/state/brandStore'
import { useCardStore } from '@/store/state/cardStore'
import { useClipStore } from '@/store/state/clipStore'
import { useDraftStore } from '@/store/state/draftStore'
import { useEntitlementStore } from '@/store/state/entitlementStore'
import { useMessageStore } from '@/store/state/messageStore'
import { usePreferencesStore } from '@/store/state/preferencesStore'
import { useQuotaStore } from '@/store/state/quotaStore'
import { indexById, type RecordMap } from '@/store/state/records'
import { useSessionStore } from '@/store/state/sessionStore'

import type { Entry } from './readEntries'
import { readStoredData, type StoredData } from './readStoredData'
import {
  CORRUPT_COPY_PREFIX,
  KEY_PREFIXES,
  STORAGE_FORMAT_VERSION,
  STORAGE_KEYS,
} from './storageKeys'
import { markKeysWritten, useStorageStatusStore } from './storageStatusStore'
import { createWriteQueue, type WriteQueue } from './writeQueue'

type PersistenceServices = Pick<Services, 'storage' | 'lifecycle' | 'reportError'>

let activeQueue: WriteQueue | undefined
/** The invalid values that `loadStores` found. */
let corruptEntries: Entry[] = []

/** Fills the stores from storage. Call it before `startPersistence`. */
export async function loadStores({ storage }: Pick<Services, 'storage'>): Promise<void> {
  const { data, incompleteRestores, unreadableEntries } = await readStoredData(storage)
  const unreadableKeys = new Set(unreadableEntries.map(([key]) => key))
  const orphanedRecords = [...data.cards, ...data.messages].filter(({ brandId }) =>
    unreadableKeys.has(KEY_PREFIXES.brands + brandId),
  )

  replaceStoreData({ ...data, brands: [...data.brands, ...createRecoveredBrands(orphanedRecords)] })
  useStorageStatusStore.setState({
    unreadableKeys: [...unreadableKeys],
    hasWriteError: false,
    incompleteRestores,
  })
  corruptEntries = unreadableEntries.filter(([, text]) => text !== null)
}

export function replaceStoreData(data: StoredData): void {
  useBrandStore.setState(indexById(data.brands), true)
  useCardStore.setState(indexById(data.cards), true)
  useClipStore.setState(indexById(data.clips), true)
  useDraftStore.setState(indexById(data.drafts), true)
  useMessageStore.setState(indexById(data.messages), true)
  usePreferencesStore.setState(data.preferences, true)
  useEntitlementStore.setState({ entitlement: data.entitlement })
  useQuotaStore.setState({ quota: data.quota })
  useSessionStore.setState({ account: data.account, codeRequest: data.codeRequest })
}

/** Writes each later change of a store to storage, one key per changed record. */
export function startPersistence({
  storage,
  lifecycle,
  reportError,
}: PersistenceServices): Unsubscribe {
  const queue = createWriteQueue(storage, {
    onSuccess: markKeysWritten,
    onError: (error) => {
      reportError(error)
      useStorageStatusStore.setState({ hasWriteError: true })
    },
  })
  activeQueue = queue
  queue.enqueue(STORAGE_KEYS.formatVersion, STORAGE_FORMAT_VERSION)
  // A later change can overwrite a corrupt value, such as the preferences.
  for (const [key, text] of corruptEntries) queue.enqueue(CORRUPT_COPY_PREFIX + key, text)

  const unsubscribe = combineUnsubscribes([
    persistRecords(queue, KEY_PREFIXES.brands, useBrandStore),
    persistRecords(queue, KEY_PREFIXES.cards, useCardStore),
    persistRecords(queue, KEY_PREFIXES.clips, useClipStore),
    persistRecords(queue, KEY_PREFIXES.drafts, useDraftStore),
    persistRecords(queue, KEY_PREFIXES.messages, useMessageStore),
    persistValue(queue, STORAGE_KEYS.preferences, usePreferencesStore, (state) => state),
    persistValue(
      queue,
      STORAGE_KEYS.entitlement,
      useEntitlementStore,
      (state) => state.entitlement,
    ),
    persistValue(queue, STORAGE_KEYS.quota, useQuotaStore, (state) => state.quota),
    persistValue(queue, STORAGE_KEYS.account, useSessionStore, (state) => state.account),
    persistValue(queue, STORAGE_KEYS.codeRequest, useSessionStore, (state) => state.codeRequest),
    persistValue(queue, STORAGE_KEYS.incompleteRestores, useStorageStatusStore, (state) =>
      state.incompleteRestores.length > 0 ? state.incompleteRestores : null,
    ),
    // The system may terminate a background app before the write delay ends.
    lifecycle.subscribe(() => void queue.flush()),
  ])

  return () => {
    unsubscribe()
    void queue.flush()
  }
}

/**
 * Writes queued changes now, and resolves to whether they are stored. A failure is also shown in
 * the storage banner and retried.
 */
export function flushWrites(): Promise<boolean> {
  if (activeQueue === undefined) throw new Error('flushWrites requires startPersistence')
  return activeQueue.flush()
}

/** Cancels the copies of corrupt values, which may still be queued. */
export function discardCorruptCopies(): void {
  for (const [key] of corruptEntries) activeQueue?.enqueue(CORRUPT_COPY_PREFIX + key, null)
}

function persistRecords<T>(
  queue: WriteQueue,
  keyPrefix: string,
  store: StoreApi<RecordMap<T>>,
): Unsubscribe {
  return store.subscribe((records, previousRecords) => {
    records.forEach((record, id) => {
      if (record !== previousRecords.get(id)) queue.enqueue(keyPrefix + id, record)
    })
    previousRecords.forEach((_record, id) => {
      if (!records.has(id)) queue.enqueue(keyPrefix + id, null)
    })
  })
}

function persistValue<State>(
  queue: WriteQueue,
  key: string,
  store: StoreApi<State>,
  selectValue: (state: State) => object | null,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    const value = selectValue(state)
    if (value !== selectValue(previousState)) queue.enqueue(key, value)
  })
}
