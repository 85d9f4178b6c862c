import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import { showToast } from '@/components/ui'
import type { Backup } from '@/domain/backup/backup'
import { hasFutureReminder } from '@/domain/planning/reminders'
import { useReminderPermission } from '@/features/schedule'
import { restoreBackup } from '@/store/use-cases/backup'

export function useBackupRestore(
  backup: Backup,
  onFinish: () => void,
): UseMutationResult<boolean, Error, void> {
  const { requestReminderPermission } = useReminderPermission()

  function finishRestore(isStored: boolean): void {
    onFinish()
    if (!isStored) {
      showToast({
        tone: 'danger',
        message: 'The backup isn’t saved yet. Free up some space on this phone.',
      })
      return
    }

    showToast({ tone: 'success', message: 'Backup restored' })
    // A new phone has not granted the permission yet, and schedules no reminder without it.
    const now = new Date()
    if (backup.cards.some((card) => hasFutureReminder(card, now))) requestReminderPermission()
  }

  return useMutation({
    mutationFn: () => restoreBackup(backup),
    onSuccess: finishRestore,
    gcTime: 0,
  })
}
