import { useState, type ReactElement } from 'react'

import { ConfirmSheet, ListItem } from '@/components/ui'
import { MAX_BACKUP_SIZE_MB } from '@/domain/backup/backup'
import { useNow } from '@/hooks/useNow'
import { formatShortDate } from '@/services/locale'
import { usePreferencesStore } from '@/store/state/preferencesStore'
import { useStorageStatusStore } from '@/store/storage/storageStatusStore'

import { listUnreadableData } from './backupLabels'
import { useBackupExport } from './useBackupExport'

/** The "Export all data" row of Settings. */
export function ExportBackupItem(): ReactElement {
  const now = useNow()
  const lastExportedAt = usePreferencesStore((state) => state.lastExportedAt)
  const unreadableKeys = useStorageStatusStore((state) => state.unreadableKeys)
  const unreadableData = listUnreadableData(unreadableKeys)
  const [isWarningVisible, setIsWarningVisible] = useState(false)
  const { exportBackup, cancelExport, isPending, nextPart } = useBackupExport()

  function startExport(): void {
    setIsWarningVisible(false)
    exportBackup()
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
        chevron
        loading={isPending}
        onPress={unreadableData.length > 0 ? () => setIsWarningVisible(true) : startExport}
      />
      {isWarningVisible && (
        <ConfirmSheet
          title="Some data can’t be read"
          message={`The backup will be missing ${unreadableData.join(' and ')}. Everything else will be in it.`}
          confirmLabel="Export the rest"
          onConfirm={startExport}
          onClose={() => setIsWarningVisible(false)}
        />
      )}
      {nextPart && (
        <ConfirmSheet
          title={`Your backup needs ${nextPart.count} files`}
          message={`One file holds up to ${MAX_BACKUP_SIZE_MB} MB. Save them all, and restore each one to get everything back.`}
          confirmLabel={`Export file ${nextPart.number} of ${nextPart.count}`}
          loading={isPending}
          onConfirm={exportBackup}
          onClose={cancelExport}
        />
      )}
    </>
  )
}
