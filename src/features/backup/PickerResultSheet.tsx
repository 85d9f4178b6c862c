import type { ReactElement } from 'react'

import { ConfirmSheet } from '@/components/ui'

import { formatBackupError } from './backupLabels'
import { RestorePreviewSheet } from './RestorePreviewSheet'
import type { BackupPicker } from './useBackupPicker'

/** The preview of the picked file, or the reason why it cannot be restored. */
export function PickerResultSheet({ picker }: { picker: BackupPicker }): ReactElement | null {
  const { result, pickFile, clearResult } = picker
  if (result === null) return null
  if (result.success) {
    return (
      <RestorePreviewSheet
        backup={result.backup}
        skippedRecords={result.skippedRecords}
        onClose={clearResult}
      />
    )
  }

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
