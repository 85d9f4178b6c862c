import type { ReactElement } from 'react'

import { ConfirmSheet } from '@/components/ui'
import { useQuota } from '@/features/quota'
import { useCreateCard } from '@/hooks/useCreateCard'
import { useNow } from '@/hooks/useNow'
import { formatLongDate } from '@/services/locale'

interface RenewalSheetProps {
  onClose: () => void
}

/** What a Pro user sees at zero quota, instead of the Paywall. */
export function RenewalSheet({ onClose }: RenewalSheetProps): ReactElement {
  const { limit, renewsAt, proEndsAt } = useQuota()
  const createCard = useCreateCard()
  const now = useNow()
  const nextEvent = proEndsAt
    ? `Pro ends on ${formatLongDate(proEndsAt, now)}`
    : `They reset on ${formatLongDate(renewsAt, now)}`

  function startManualCard(): void {
    onClose()
    createCard()
  }

  return (
    <ConfirmSheet
      title={`All ${limit} AI cards used`}
      message={`${nextEvent}. You can write as many cards yourself as you like.`}
      confirmLabel="Write one myself"
      cancelLabel="Not now"
      onConfirm={startManualCard}
      onClose={onClose}
    />
  )
}
