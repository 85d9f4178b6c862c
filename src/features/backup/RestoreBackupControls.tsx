import type { ReactElement } from 'react'

import { Button, ListItem } from '@/components/ui'

import { PickerResultSheet } from './PickerResultSheet'
import { useBackupPicker } from './useBackupPicker'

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
