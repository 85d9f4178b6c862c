import { useState, type ReactElement } from 'react'

import { Button, Sheet } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { getSchedulableCards, getShootTimeOnDay } from '@/domain/planning/agenda'
import { formatCount } from '@/domain/text'
import { ScheduleSheet } from '@/features/schedule'
import { useActiveBrand } from '@/hooks/useBrands'
import { useClipCounts } from '@/hooks/useClipCounts'
import { useCreateCard } from '@/hooks/useCreateCard'
import { formatLongDate } from '@/services/locale'

import { CardPicker } from './CardPicker'

interface AddShootSheetProps {
  day: Date
  /** Those that need a shoot are offered. */
  cards: readonly VideoCard[]
  /** The brand of a new card, instead of the active one. */
  brandId?: string
  now: Date
  onClose: () => void
  onScheduled: (scheduledAt: Date) => void
}

/** Schedules a new card on `day`, or existing ones after asking for their time and reminder. */
export function AddShootSheet({
  day,
  cards,
  brandId,
  now,
  onClose,
  onScheduled,
}: AddShootSheetProps): ReactElement {
  const createCard = useCreateCard()
  const activeBrand = useActiveBrand()
  const clipCounts = useClipCounts()
  const [cardIds, setCardIds] = useState<string[]>([])
  const [isSelectionDone, setIsSelectionDone] = useState(false)

  function getShootTime(cardBrandId: string | undefined): Date {
    const brandCards = cards.filter((card) => card.brandId === cardBrandId)
    return getShootTimeOnDay(brandCards, day, now)
  }

  function addNewCard(): void {
    const scheduledAt = getShootTime(brandId ?? activeBrand?.id)
    onClose()
    onScheduled(scheduledAt)
    createCard({ brandId, scheduledAt })
  }

  if (isSelectionDone) {
    return (
      <ScheduleSheet
        cardIds={cardIds}
        initialTime={getShootTime(cards.find((card) => card.id === cardIds[0])?.brandId)}
        onClose={onClose}
        onScheduled={onScheduled}
      />
    )
  }

  const footer =
    cardIds.length === 0 ? (
      <Button label="New card" icon="edit-3" onPress={addNewCard} />
    ) : (
      <Button
        label={`Add ${formatCount(cardIds.length, 'card')}`}
        onPress={() => setIsSelectionDone(true)}
      />
    )
  return (
    <Sheet title={`Add to ${formatLongDate(day, now)}`} onClose={onClose} footer={footer}>
      <CardPicker
        cards={getSchedulableCards(cards, clipCounts, now)}
        selectedIds={cardIds}
        now={now}
        onChange={setCardIds}
      />
    </Sheet>
  )
}
