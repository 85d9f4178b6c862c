import type { ChipOption } from '@/components/ui'
import { CARD_STATUS_LABELS, CARD_STATUSES, type CardStatus } from '@/domain/cards/card'

export const STATUS_OPTIONS: readonly ChipOption<CardStatus>[] = CARD_STATUSES.map((status) => ({
  value: status,
  label: CARD_STATUS_LABELS[status],
}))

export const DATE_OPTIONS: readonly ChipOption<boolean>[] = [
  { value: true, label: 'Has a date' },
  { value: false, label: 'Unscheduled' },
]
