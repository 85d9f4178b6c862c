import { useState, type ReactElement } from 'react'

import { Button } from '@/components/ui'
import type { DatedCard } from '@/domain/planning/agenda'

import { HomeSection } from './HomeSection'
import { OverdueItem } from './OverdueItem'

const INITIAL_ROW_COUNT = 2
const PAGE_SIZE = 10

export function OverdueSection({
  cards,
  now,
}: {
  cards: readonly DatedCard[]
  now: Date
}): ReactElement | null {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT)
  const nextPageSize = Math.min(cards.length - rowCount, PAGE_SIZE)

  if (cards.length === 0) return null
  return (
    <HomeSection title="Overdue">
      {cards.slice(0, rowCount).map((card) => (
        <OverdueItem key={card.id} card={card} now={now} />
      ))}
      {nextPageSize > 0 && (
        <Button
          label={`Show ${nextPageSize} more`}
          variant="plain"
          size="small"
          onPress={() => setRowCount(rowCount + nextPageSize)}
        />
      )}
    </HomeSection>
  )
}
