import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import type { BackupPart } from '@/domain/backup/backup'
import type { BackupFile } from '@/domain/backup/backupFiles'
import { useShowError } from '@/hooks/useShowError'
import { useServices } from '@/services/ServicesContext'
import { createBackupFiles, shareBackupFile } from '@/store/use-cases/backup'

interface BackupExport {
  /** Shares `nextPart` if there is one, and otherwise starts a new export. */
  exportBackup: () => void
  cancelExport: () => void
  isPending: boolean
  /** The file that is to be shared next, while a backup with several files is being exported. */
  nextPart: BackupPart | undefined
}

export function useBackupExport(): BackupExport {
  const services = useServices()
  const showError = useShowError()
  const [remainingFiles, setRemainingFiles] = useState<BackupFile[]>([])

  async function shareFirstFile([file, ...otherFiles]: BackupFile[]): Promise<void> {
    if (file) await shareBackupFile(services, file)
    setRemainingFiles(otherFiles)
  }

  async function startExport(): Promise<void> {
    const files = createBackupFiles()
    if (files.length === 1) await shareFirstFile(files)
    else setRemainingFiles(files)
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => (remainingFiles.length > 0 ? shareFirstFile(remainingFiles) : startExport()),
    onError: (error) => showError('Couldn’t export your data. Try again.', error),
  })

  return {
    exportBackup: () => mutate(),
    cancelExport: () => setRemainingFiles([]),
    isPending,
    nextPart: remainingFiles[0]?.part,
  }
}
