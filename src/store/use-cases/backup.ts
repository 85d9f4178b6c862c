import type { Collections } from '@/domain/backup/backup'
import { buildBackupFiles, type BackupFile } from '@/domain/backup/backupFiles'
import type { Services } from '@/services/services'
import { useBrandStore } from '@/store/state/brandStore'
import { useCardStore } from '@/store/state/cardStore'
import { useClipStore } from '@/store/state/clipStore'
import { useMessageStore } from '@/store/state/messageStore'
import { updatePreferences, usePreferencesStore } from '@/store/state/preferencesStore'
import { listRecords, putRecords } from '@/store/state/records'

export function getCollections(): Collections {
  return {
    brands: listRecords(useBrandStore),
    cards: listRecords(useCardStore),
    messages: listRecords(useMessageStore),
    clips: listRecords(useClipStore),
  }
}

/** Each record is written before those that refer to it, in case the write is interrupted. */
export function putCollections({ brands, cards, messages, clips }: Collections): void {
  putRecords(useBrandStore, brands)
  putRecords(useCardStore, cards)
  putRecords(useMessageStore, messages)
  putRecords(useClipStore, clips)
}

export function createBackupFiles(): BackupFile[] {
  const data = { ...getCollections(), preferences: usePreferencesStore.getState() }
  return buildBackupFiles(data, new Date())
}

/** Opens the share sheet with one file. The last file of a backup sets `lastExportedAt`. */
export async function shareBackupFile(
  { sharing }: Pick<Services, 'sharing'>,
  { fileName, content, part }: BackupFile,
): Promise<void> {
  await sharing.shareFile({ fileName, mimeType: 'application/json', content })
  if (part.number === part.count) updatePreferences({ lastExportedAt: new Date().toISOString() })
}
