import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'

import {
  Banner,
  Button,
  ConfirmSheet,
  ListGroup,
  ListItem,
  Sheet,
  showToast,
  Text,
} from '@/components/ui'
import { COLLECTION_NAMES, type Backup, type Collections } from '@/domain/backup/backup'
import { countRecords, planRestore } from '@/domain/backup/planRestore'
import type { BrandProfile } from '@/domain/brands/brand'
import { formatNumber } from '@/domain/text'
import { useAccess } from '@/hooks/useAccess'
import { formatAbsoluteDateTime } from '@/services/locale'
import { getCollections, restoreBackup } from '@/store/backup'
import { indexById } from '@/store/records'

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
  // The counts describe the phone before the restore, so they stay the same while it is written.
  const [local] = useState(getCollections)
  const changes = planRestore(backup, local)
  const exportDate = formatAbsoluteDateTime(new Date(backup.exportedAt))
  const { mutate, isPending } = useMutation({
    mutationFn: () => restoreBackup(backup),
    onSuccess: (isStored) => {
      onClose()
      showToast(
        isStored
          ? { tone: 'success', message: 'Backup restored' }
          : {
              tone: 'danger',
              message: 'The backup isn’t saved yet. Free some space on this phone.',
            },
      )
    },
    gcTime: 0,
  })

  if (countRecords(changes) === 0) {
    return (
      <Sheet
        visible
        title="Already up to date"
        onClose={onClose}
        footer={<Button label="Done" onPress={onClose} />}
      >
        <Text color="textSecondary">
          This phone already has everything in the backup from {exportDate}.
        </Text>
      </Sheet>
    )
  }
  return (
    <ConfirmSheet
      visible
      title="Restore this backup?"
      message={`Exported on ${exportDate}.`}
      confirmLabel="Restore"
      pending={isPending}
      onConfirm={mutate}
      onClose={onClose}
    >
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

/** `brands` are all that the phone will have after the restore. */
function LockedBrandsNotice({ brands }: { brands: BrandProfile[] }): ReactElement | null {
  const { isAllowed } = useAccess()
  const unlockedNames = brands
    .filter(({ id }) => isAllowed({ feature: 'brandGeneration', brandId: id, brands }))
    .map(({ name }) => name)
  if (unlockedNames.length === brands.length) return null

  return (
    <Banner
      icon="lock"
      message={`On the free plan, AI writes only for ${unlockedNames.join(', ')}. You can edit every brand’s cards.`}
    />
  )
}

function formatChangeCount(changeCount: number, recordCount: number): string | undefined {
  if (changeCount === recordCount) return undefined
  return changeCount === 0 ? 'Nothing new' : `${formatNumber(changeCount)} to restore`
}
