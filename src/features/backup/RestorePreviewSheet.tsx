import { useState, type ReactElement } from 'react'

import { Banner, Button, ConfirmSheet, ListGroup, ListItem, Sheet, Text } from '@/components/ui'
import { COLLECTION_NAMES, type Backup, type Collections } from '@/domain/backup/backup'
import { countRecords, planRestore } from '@/domain/backup/planRestore'
import { formatNumber } from '@/domain/text'
import { formatAbsoluteDateTime } from '@/services/locale'
import { indexById } from '@/store/state/records'
import { getCollections } from '@/store/use-cases/backup'

import { LockedBrandsNotice } from './LockedBrandsNotice'
import { useBackupRestore } from './useBackupRestore'

const COLLECTION_ROWS = {
  brands: { title: 'Brands', icon: 'briefcase', iconColor: 'rose' },
  cards: { title: 'Cards', icon: 'layers', iconColor: 'blue' },
  messages: { title: 'Chat messages', icon: 'message-circle', iconColor: 'violet' },
  clips: { title: 'Links to takes', icon: 'video', iconColor: 'orange' },
} as const

interface RestorePreviewSheetProps {
  backup: Backup
  onClose: () => void
}

/** Shows what a valid backup holds, and restores it on confirmation. */
export function RestorePreviewSheet({ backup, onClose }: RestorePreviewSheetProps): ReactElement {
  const { mutate, isPending } = useBackupRestore(backup, onClose)
  // The counts describe the phone before the restore, so they stay the same while it is written.
  const [local] = useState(getCollections)
  const changes = planRestore(backup, local)
  const exportDate = formatAbsoluteDateTime(new Date(backup.exportedAt))

  if (countRecords(changes) === 0) {
    return (
      <Sheet
        title="Already up to date"
        onClose={onClose}
        footer={<Button label="Done" onPress={onClose} />}
      >
        <Text color="textSecondary">
          This phone already has everything in the backup from {exportDate}.
        </Text>
        <BackupPartNotice part={backup.part} />
      </Sheet>
    )
  }
  return (
    <ConfirmSheet
      title="Restore this backup?"
      message={`Exported on ${exportDate}.`}
      confirmLabel="Restore"
      loading={isPending}
      onConfirm={mutate}
      onClose={onClose}
    >
      <BackupPartNotice part={backup.part} />
      <BackupContents backup={backup} changes={changes} />
      {local.brands.length > 0 && (
        <Text variant="footnote" color="textSecondary">
          Nothing is deleted. If a card or brand is in both places, the latest edit is kept.
        </Text>
      )}
      <LockedBrandsNotice brands={[...indexById([...local.brands, ...changes.brands]).values()]} />
    </ConfirmSheet>
  )
}

function BackupPartNotice({ part }: Pick<Backup, 'part'>): ReactElement | null {
  if (part === undefined) return null
  return (
    <Banner
      tone="warning"
      message={`This is file ${part.number} of ${part.count}. Restore each one in Settings to get everything back.`}
    />
  )
}

function BackupContents({
  backup,
  changes,
}: {
  backup: Backup
  changes: Collections
}): ReactElement {
  return (
    <ListGroup>
      {COLLECTION_NAMES.filter((name) => backup[name].length > 0).map((name) => (
        <ListItem
          key={name}
          {...COLLECTION_ROWS[name]}
          subtitle={formatChangeCount(changes[name].length, backup[name].length)}
          value={formatNumber(backup[name].length)}
        />
      ))}
    </ListGroup>
  )
}

function formatChangeCount(changeCount: number, recordCount: number): string | undefined {
  if (changeCount === recordCount) return undefined
  return changeCount === 0 ? 'Nothing new' : `${formatNumber(changeCount)} to restore`
}
