import type { ReactElement } from 'react'

import { Button } from '@/components/ui'
import type { Shoot } from '@/domain/planning/shoots'
import { formatNumber } from '@/domain/text'
import { usePagination } from '@/hooks/usePagination'

import { HomeSection } from './HomeSection'
import { OverdueItem, type OverdueItemProps } from './OverdueItem'

const INITIAL_ROW_COUNT = 2

interface OverdueSectionProps extends Omit<OverdueItemProps, 'shoot'> {
  shoots: readonly Shoot[]
}

export function OverdueSection({ shoots, ...itemProps }: OverdueSectionProps): ReactElement | null {
  const { visibleItems, hiddenCount, showNextPage } = usePagination(shoots, INITIAL_ROW_COUNT)

  if (shoots.length === 0) return null
  return (
    <HomeSection title="Overdue">
      {visibleItems.map((shoot) => (
        <OverdueItem key={shoot.id} shoot={shoot} {...itemProps} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`${formatNumber(hiddenCount)} more`}
          icon="chevron-down"
          variant="plain"
          size="small"
          onPress={showNextPage}
        />
      )}
    </HomeSection>
  )
}
