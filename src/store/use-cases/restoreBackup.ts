import { randomUUID } from 'expo-crypto'

import type { Backup } from '@/domain/backup/backup'
import { createIncompleteRestore, isRestoreOf } from '@/domain/backup/incompleteRestore'
import type { VersionChoice } from '@/domain/backup/mergeRecords'
import { findBrandIdToActivate, planRestore } from '@/domain/backup/planRestore'
import { useCardStore } from '@/store/state/cardStore'
import { updatePreferences, usePreferencesStore } from '@/store/state/preferencesStore'
import { putRecords } from '@/store/state/records'
import { flushWrites } from '@/store/storage/persistence'
import { useStorageStatusStore } from '@/store/storage/storageStatusStore'

import { getCollections, putCollections } from './backup'

export interface RestoreOptions {
  /** The version to keep of each conflict, by record id. The default keeps both. */
  choices?: ReadonlyMap<string, VersionChoice>
  includePreferences?: boolean
}

/** `notStarted` changed nothing. `notStored` changed the stores, and the write is being retried. */
export type RestoreOutcome = 'stored' | 'notStored' | 'notStarted'

/**
 * Merges `backup` into the stores. The restore is marked as incomplete in storage until all of its
 * records are there, so that a partial one is still reported after a restart.
 */
export async function restoreBackup(
  backup: Backup,
  options: RestoreOptions = {},
): Promise<RestoreOutcome> {
  const wasIncomplete = isRestoreIncomplete(backup)
  setRestoreIncomplete(backup, true)
  if (!(await flushWrites())) {
    setRestoreIncomplete(backup, wasIncomplete)
    return 'notStarted'
  }

  mergeIntoStores(backup, options)
  if (!(await flushWrites())) {
    runAfterSuccessfulWrite(() => setRestoreIncomplete(backup, false))
    return 'notStored'
  }

  setRestoreIncomplete(backup, false)
  await flushWrites()
  return 'stored'
}

export function isRestoreIncomplete(backup: Backup): boolean {
  const { incompleteRestores } = useStorageStatusStore.getState()
  return incompleteRestores.some((restore) => isRestoreOf(restore, backup))
}

function mergeIntoStores(
  backup: Backup,
  { choices = new Map(), includePreferences = false }: RestoreOptions,
): void {
  const local = getCollections()
  const { changes, archivedCopies } = planRestore(backup, local, { choices, createId: randomUUID })
  const activeBrandId =
    findBrandIdToActivate(backup, local) ?? usePreferencesStore.getState().activeBrandId

  if (includePreferences) updatePreferences(backup.preferences)
  updatePreferences({ activeBrandId, isOnboardingComplete: true })
  // A copy is written before the record whose text it preserves is replaced.
  putRecords(useCardStore, archivedCopies)
  putCollections(changes)
}

function setRestoreIncomplete(backup: Backup, isIncomplete: boolean): void {
  useStorageStatusStore.setState(({ incompleteRestores }) => {
    const others = incompleteRestores.filter((restore) => !isRestoreOf(restore, backup))
    return {
      incompleteRestores: isIncomplete ? [...others, createIncompleteRestore(backup)] : others,
    }
  })
}

function runAfterSuccessfulWrite(callback: () => void): void {
  const unsubscribe = useStorageStatusStore.subscribe(({ hasWriteError }) => {
    if (hasWriteError) return
    unsubscribe()
    callback()
  })
}
