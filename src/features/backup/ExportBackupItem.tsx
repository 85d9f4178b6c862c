import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'

import { ConfirmSheet, ListItem, Spinner } from '@/components/ui'
import { useNow } from '@/hooks/useNow'
import { useShowError } from '@/hooks/useShowError'
import { formatShortDate } from '@/services/locale'
import { useServices } from '@/services/ServicesContext'
import { exportBackup } from '@/store/backup'
import { usePreferencesStore } from '@/store/preferencesStore'
import { useStorageStatusStore } from '@/store/storage/storageStatusStore'

import { listUnreadableData } from './backupLabels'

/** The "Export all data" row of Settings. */
export function ExportBackupItem(): ReactElement {
  const services = useServices()
  const showError = useShowError()
  const now = useNow()
  const lastExportedAt = usePreferencesStore((state) => state.lastExportedAt)
  const unreadableData = listUnreadableData(useStorageStatusStore((state) => state.unreadableKeys))
  const [isWarningVisible, setIsWarningVisible] = useState(false)
  const { mutate, isPending } = useMutation({
    mutationFn: () => exportBackup(services),
    onError: (error) => showError('Your data couldn’t be exported. Try again.', error),
  })

  function startExport(): void {
    setIsWarningVisible(false)
    mutate()
  }

  return (
    <>
      <ListItem
        title="Export all data"
        subtitle={
          lastExportedAt === null
            ? 'Never exported'
            : `Last export: ${formatShortDate(new Date(lastExportedAt), now)}`
        }
        icon="upload"
        iconColor="teal"
        chevron={!isPending}
        trailing={isPending && <Spinner label="Exporting" />}
        aria-busy={isPending}
        disabled={isPending}
        onPress={unreadableData.length > 0 ? () => setIsWarningVisible(true) : startExport}
      />
      <ConfirmSheet
        visible={isWarningVisible}
        title="Some data can’t be read"
        message={`The backup will be missing ${unreadableData.join(' and ')}. Everything else will be in it.`}
        confirmLabel="Export the rest"
        onConfirm={startExport}
        onClose={() => setIsWarningVisible(false)}
      />
    </>
  )
}
