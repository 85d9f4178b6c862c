import { useState, type ReactElement } from 'react'

import { Button, Sheet } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { getDefaultShootTime } from '@/domain/planning/shootTime'
import { ScheduleSheet } from '@/features/schedule'
import { useCreateCard } from '@/hooks/useCreateCard'
import { formatLongDate } from '@/services/locale'

import { UnscheduledCardList } from './UnscheduledCardList'

interface AddShootSheetProps {
  day: Date
  now: Date
  onClose: () => void
  onScheduled: (scheduledAt: Date) => void
}

/** Schedules a new card on `day`, or an unscheduled one after asking for its time and reminder. */
export function AddShootSheet({
  day,
  now,
  onClose,
  onScheduled,
}: AddShootSheetProps): ReactElement {
  const createCard = useCreateCard()
  const [selectedCard, setSelectedCard] = useState<VideoCard | null>(null)

  function addNewCard(): void {
    const scheduledAt = getDefaultShootTime(day, now)
    onClose()
    createCard({ scheduledAt })
    onScheduled(scheduledAt)
  }

  if (selectedCard) {
    return (
      <ScheduleSheet
        card={selectedCard}
        initialDay={day}
        onClose={onClose}
        onScheduled={onScheduled}
      />
    )
  }
  return (
    <Sheet
      title={`Add to ${formatLongDate(day, now)}`}
      onClose={onClose}
      footer={<Button label="New card" icon="edit-3" onPress={addNewCard} />}
    >
      <UnscheduledCardList now={now} onSelect={setSelectedCard} />
    </Sheet>
  )
}
