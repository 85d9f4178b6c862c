import { randomUUID } from 'expo-crypto'
import { useState, type ReactElement } from 'react'

import {
  Banner,
  Button,
  CheckMark,
  ConfirmSheet,
  ListGroup,
  ListItem,
  Sheet,
  Text,
} from '@/components/ui'
import { arePreferencesEqual, type Backup } from '@/domain/backup/backup'
import type { VersionChoice } from '@/domain/backup/mergeRecords'
import type { ParsedBackup } from '@/domain/backup/parseBackup'
import { isRestorePlanEmpty, planRestore } from '@/domain/backup/planRestore'
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences'
import { formatAbsoluteDateTime } from '@/services/locale'
import { usePreferencesStore } from '@/store/state/preferencesStore'
import { indexById } from '@/store/state/records'
import { getCollections } from '@/store/use-cases/backup'
import { isRestoreIncomplete } from '@/store/use-cases/restoreBackup'

import { BackupContents } from './BackupContents'
import { ConflictList } from './ConflictList'
import { LockedBrandsNotice } from './LockedBrandsNotice'
import { SkippedRecordsNotice } from './SkippedRecordsNotice'
import { useBackupRestore } from './useBackupRestore'

interface RestorePreviewSheetProps extends ParsedBackup {
  onClose: () => void
}

/** Shows what a valid backup would change, and restores it on confirmation. */
export function RestorePreviewSheet({
  backup,
  skippedRecords,
  onClose,
}: RestorePreviewSheetProps): ReactElement {
  const { mutate, isPending } = useBackupRestore(backup, onClose)
  // The preview describes the phone before the restore, so it stays the same while that is written.
  const [local] = useState(getCollections)
  const [localPreferences] = useState(getPreferences)
  const [wasIncomplete] = useState(() => isRestoreIncomplete(backup))
  const [choices, setChoices] = useState<ReadonlyMap<string, VersionChoice>>(new Map())
  const [includePreferences, setIncludePreferences] = useState(
    arePreferencesEqual(localPreferences, DEFAULT_PREFERENCES),
  )

  const plan = planRestore(backup, local, { choices, createId: randomUUID })
  const mergedBrands = [...indexById([...local.brands, ...plan.changes.brands]).values()]
  const hasOtherPreferences = !arePreferencesEqual(backup.preferences, localPreferences)
  const exportDate = formatAbsoluteDateTime(new Date(backup.exportedAt))

  if (isRestorePlanEmpty(plan) && !hasOtherPreferences && !wasIncomplete) {
    const subject = skippedRecords.length > 0 ? 'the rest of' : 'everything in'
    return (
      <Sheet
        title="Already up to date"
        onClose={onClose}
        footer={<Button label="Done" onPress={onClose} />}
      >
        <SkippedRecordsNotice records={skippedRecords} />
        <Text color="textSecondary">
          This phone already has {subject} the backup from {exportDate}.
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
      onConfirm={() =>
        mutate({ choices, includePreferences: hasOtherPreferences && includePreferences })
      }
      onClose={onClose}
    >
      <BackupPartNotice part={backup.part} />
      <SkippedRecordsNotice records={skippedRecords} />
      {plan.conflicts.length > 0 && (
        <ConflictList conflicts={plan.conflicts} choices={choices} onChange={setChoices} />
      )}
      <BackupContents backup={backup} plan={plan} />
      {hasOtherPreferences && (
        <ListGroup>
          <ListItem
            role="checkbox"
            aria-checked={includePreferences}
            title="Preferences"
            subtitle="Appearance, reminder and teleprompter"
            icon="sliders"
            iconColor="teal"
            trailing={<CheckMark checked={includePreferences} />}
            onPress={() => setIncludePreferences(!includePreferences)}
          />
        </ListGroup>
      )}
      {mergedBrands.length > local.brands.length && <LockedBrandsNotice brands={mergedBrands} />}
    </ConfirmSheet>
  )
}

function getPreferences(): Preferences {
  return usePreferencesStore.getState()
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
