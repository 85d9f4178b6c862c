import { useState, type ReactElement } from 'react'
import { useShallow } from 'zustand/react/shallow'

import { DateItem, ScheduleSheet, useDateNotes } from '@/features/schedule'
import { useNow } from '@/hooks/useNow'
import { formatDateTime } from '@/services/locale'

import { useCardField, useCardSelector } from './CardContext'

/** The "Shoot on" row with its sheet. */
export function ShootDateItem(): ReactElement {
  const now = useNow()
  const cardId = useCardField('id')
  const scheduledAt = useCardField('scheduledAt')
  const { getShootNote } = useDateNotes(now)
  const note = useCardSelector(useShallow(getShootNote))
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <>
      <DateItem
        title="Shoot on"
        value={scheduledAt === null ? 'Add a date' : formatDateTime(new Date(scheduledAt), now)}
        note={note}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ScheduleSheet cardIds={[cardId]} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
