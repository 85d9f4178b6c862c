import type { ChipOption } from '@/components/ui'
import type { VersionChoice } from '@/domain/backup/mergeRecords'

export const VERSION_LABELS: Record<VersionChoice, string> = {
  both: 'Keep both',
  local: 'Phone',
  backup: 'Backup',
}

export const VERSION_OPTIONS: ChipOption<VersionChoice>[] = [
  { value: 'both', label: VERSION_LABELS.both },
  { value: 'local', label: VERSION_LABELS.local },
  { value: 'backup', label: VERSION_LABELS.backup },
]
