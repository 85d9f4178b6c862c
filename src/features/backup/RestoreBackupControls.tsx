import type { ReactElement } from 'react'

import { Button, ConfirmSheet, ListItem } from '@/components/ui'

import { formatBackupError } from './backupLabels'
import { RestorePreviewSheet } from './RestorePreviewSheet'
import { useBackupPicker, type BackupPicker } from './useBackupPicker'

const RESTORE_LABEL = 'Restore a backup'

/** The restore flow behind a plain button, for the screens before the first brand. */
export function RestoreBackupButton({ label = RESTORE_LABEL }: { label?: string }): ReactElement {
  const picker = useBackupPicker()

  return (
    <>
      <Button
        label={label}
        aria-label={RESTORE_LABEL}
        variant="plain"
        size="small"
        loading={picker.isPending}
        onPress={picker.pickFile}
      />
      <PickerResultSheet picker={picker} />
    </>
  )
}

/** The restore flow behind a row of Settings. */
export function RestoreBackupItem(): ReactElement {
  const picker = useBackupPicker()

  return (
    <>
      <ListItem
        title={RESTORE_LABEL}
        icon="download"
        iconColor="green"
        chevron
        loading={picker.isPending}
        onPress={picker.pickFile}
      />
      <PickerResultSheet picker={picker} />
    </>
  )
}

function PickerResultSheet({ picker }: { picker: BackupPicker }): ReactElement | null {
  const { result, pickFile, clearResult } = picker
  if (result === null) return null
  if (result.success) return <RestorePreviewSheet backup={result.backup} onClose={clearResult} />

  return (
    <ConfirmSheet
      title="This file can’t be restored"
      message="Nothing on this phone has changed."
      confirmLabel="Choose another file"
      error={formatBackupError(result.error)}
      onConfirm={pickFile}
      onClose={clearResult}
    />
  )
}
