import type { ReactElement } from 'react'

import { Badge } from '@/components/ui'
import { CARD_STATUS_LABELS, type CardStatus } from '@/domain/cards/card'
import { useTheme } from '@/theme'

/** A card's status in that status's colours. */
export function StatusBadge({ status }: { status: CardStatus }): ReactElement {
  const { colors } = useTheme()

  return <Badge label={CARD_STATUS_LABELS[status]} colors={colors.status[status]} />
}
