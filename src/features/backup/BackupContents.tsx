import type { ReactElement } from 'react'

import { ListGroup, ListItem } from '@/components/ui'
import { COLLECTION_NAMES, type Collections } from '@/domain/backup/backup'
import type { RestorePlan } from '@/domain/backup/planRestore'
import { formatCount, formatNumber } from '@/domain/text'

const COLLECTION_ROWS = {
  brands: { title: 'Brands', icon: 'briefcase', iconColor: 'rose' },
  cards: { title: 'Cards', icon: 'layers', iconColor: 'blue' },
  messages: { title: 'Chat messages', icon: 'message-circle', iconColor: 'violet' },
  clips: { title: 'Links to takes', icon: 'video', iconColor: 'orange' },
} as const

interface BackupContentsProps {
  backup: Collections
  plan: RestorePlan
}

/** Counts the backup's records, and those that the restore will write. */
export function BackupContents({ backup, plan }: BackupContentsProps): ReactElement {
  return (
    <ListGroup>
      {COLLECTION_NAMES.filter((name) => backup[name].length > 0).map((name) => (
        <ListItem
          key={name}
          {...COLLECTION_ROWS[name]}
          subtitle={formatChanges({
            recordCount: backup[name].length,
            changeCount: plan.changes[name].length,
            copyCount: name === 'cards' ? plan.archivedCopies.length : 0,
          })}
          value={formatNumber(backup[name].length)}
        />
      ))}
    </ListGroup>
  )
}

interface ChangeCounts {
  recordCount: number
  changeCount: number
  copyCount: number
}

function formatChanges({ recordCount, changeCount, copyCount }: ChangeCounts): string | undefined {
  if (changeCount === recordCount && copyCount === 0) return undefined
  const labels = [
    changeCount > 0 && `${formatNumber(changeCount)} to restore`,
    copyCount > 0 && `${formatCount(copyCount, 'older version')} to archive`,
  ]
  return labels.filter(Boolean).join(', ') || 'Nothing new'
}
