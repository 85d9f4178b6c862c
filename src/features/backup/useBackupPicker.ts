import { useMutation } from '@tanstack/react-query'

import { MAX_BACKUP_SIZE_BYTES } from '@/domain/backup/backup'
import { parseBackup, type ParseBackupResult } from '@/domain/backup/parseBackup'
import { useShowError } from '@/hooks/useShowError'
import type { DocumentPickerService } from '@/services/documentPicker'
import { useServices } from '@/services/ServicesContext'

export interface BackupPicker {
  pickFile: () => void
  isPending: boolean
  /** `null` until the user has picked a file. */
  result: ParseBackupResult | null
  clearResult: () => void
}

export function useBackupPicker(): BackupPicker {
  const { documentPicker } = useServices()
  const showError = useShowError()
  const { mutate, isPending, data, reset } = useMutation({
    mutationFn: () => pickBackup(documentPicker),
    onError: (error) => showError('Couldn’t open that file. Try again.', error),
    // A parsed backup can take tens of megabytes, so it is freed as soon as its sheet closes.
    gcTime: 0,
  })

  return { pickFile: () => mutate(), isPending, result: data ?? null, clearResult: reset }
}

async function pickBackup(picker: DocumentPickerService): Promise<ParseBackupResult | null> {
  const file = await picker.pickJsonFile()
  if (file === null) return null

  try {
    if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) {
      return { success: false, error: { code: 'tooLarge' } }
    }
    return parseBackup(await file.readText())
  } finally {
    file.release()
  }
}
