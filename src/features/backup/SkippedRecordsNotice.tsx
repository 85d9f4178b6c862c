import type { ReactElement } from 'react'

import { Banner } from '@/components/ui'
import type { SkippedRecord } from '@/domain/backup/parseRecords'
import { formatCount, formatNumber } from '@/domain/text'

import { formatSkippedRecord } from './backupLabels'

const MAX_NAMED_COUNT = 10

export function SkippedRecordsNotice({
  records,
}: {
  records: SkippedRecord[]
}): ReactElement | null {
  if (records.length === 0) return null

  const lines = records.slice(0, MAX_NAMED_COUNT).map(formatSkippedRecord)
  const unnamedCount = records.length - lines.length
  if (unnamedCount > 0) lines.push(`And ${formatNumber(unnamedCount)} more.`)

  return (
    <Banner
      tone="warning"
      title={`${formatCount(records.length, 'item')} can’t be restored`}
      message={lines.join('\n')}
    />
  )
}
