import { useState, type ReactElement } from 'react'

import { Banner, ConfirmSheet } from '@/components/ui'
import type { IncompleteRestore } from '@/domain/backup/incompleteRestore'
import { useNow } from '@/hooks/useNow'
import { formatShortDate } from '@/services/locale'
import { clearIncompleteRestores } from '@/store/storage/storageStatusStore'

interface IncompleteRestoreBannerProps {
  restore: IncompleteRestore
  onRestore: () => void
}

/** Stays until the same file is restored, or the user confirms that they do not want the rest. */
export function IncompleteRestoreBanner({
  restore,
  onRestore,
}: IncompleteRestoreBannerProps): ReactElement {
  const now = useNow()
  const [isConfirming, setIsConfirming] = useState(false)
  const partSuffix = restore.partNumber === undefined ? '' : ` (file ${restore.partNumber})`
  const backupName = `the backup from ${formatShortDate(new Date(restore.exportedAt), now)}${partSuffix}`

  return (
    <>
      <Banner
        tone="warning"
        title="Your restore didn’t finish"
        message={`Part of ${backupName} is missing. Free up some space, then restore it again.`}
        action={{ label: 'Restore again', onPress: onRestore }}
        onDismiss={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Leave the restore unfinished?"
          message={`Whatever is missing stays in ${backupName}, so keep that file.`}
          confirmLabel="Leave unfinished"
          onConfirm={clearIncompleteRestores}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
