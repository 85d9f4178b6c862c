import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query'

import { showToast } from '@/components/ui'
import type { Backup } from '@/domain/backup/backup'
import { countClipsByCard } from '@/domain/clips/filmingProgress'
import { hasFutureReminder } from '@/domain/planning/reminders'
import { useReminderPermission } from '@/features/schedule'
import {
  restoreBackup,
  type RestoreOptions,
  type RestoreOutcome,
} from '@/store/use-cases/restoreBackup'

const MUTATION_KEY = ['restoreBackup']

const FAILURE_MESSAGES = {
  notStarted: 'Nothing was restored. Free up some space on this phone, then try again.',
  notStored: 'The backup isn’t saved yet. Free up some space on this phone.',
}

export function useIsRestoring(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0
}

export function useBackupRestore(
  backup: Backup,
  onFinish: () => void,
): UseMutationResult<RestoreOutcome, Error, RestoreOptions> {
  const { requestReminderPermission } = useReminderPermission()

  function finishRestore(outcome: RestoreOutcome): void {
    if (outcome !== 'notStarted') onFinish()
    if (outcome !== 'stored') {
      showToast({ tone: 'danger', message: FAILURE_MESSAGES[outcome] })
      return
    }

    showToast({ tone: 'success', message: 'Backup restored' })
    // A new phone has not granted the permission yet, and schedules no reminder without it.
    const now = new Date()
    const clipCounts = countClipsByCard(backup.clips)
    if (backup.cards.some((card) => hasFutureReminder(card, clipCounts, now))) {
      requestReminderPermission()
    }
  }

  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (options) => restoreBackup(backup, options),
    onSuccess: finishRestore,
    gcTime: 0,
  })
}
