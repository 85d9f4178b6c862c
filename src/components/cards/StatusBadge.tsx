import type { ReactElement } from 'react'

import { Badge } from '@/components/ui'
import { CARD_STATUS_LABELS, type CardStatus } from '@/domain/cards/card'
import { useTheme } from '@/theme'

interface StatusBadgeProps {
  status: CardStatus
  label?: string
}

/** A card's status in that status's colours. */
export function StatusBadge({
  status,
  label = CARD_STATUS_LABELS[status],
}: StatusBadgeProps): ReactElement {
  const { colors } = useTheme()

  return <Badge label={label} colors={colors.status[status]} />
}
