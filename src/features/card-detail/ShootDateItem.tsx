import { useState, type ReactElement } from 'react'

import { ScheduleSheet } from '@/features/schedule'

import { useCardField, useSheetCard } from './CardContext'
import { ScheduleItem } from './ScheduleItem'

/** The "Shoot on" row with its sheet. */
export function ShootDateItem(): ReactElement {
  const status = useCardField('status')
  const scheduledAt = useCardField('scheduledAt')
  const reminderOffsetMin = useCardField('reminderOffsetMin')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const card = useSheetCard(isSheetOpen)

  return (
    <>
      <ScheduleItem
        status={status}
        scheduledAt={scheduledAt}
        reminderOffsetMin={reminderOffsetMin}
        onPress={() => setIsSheetOpen(true)}
      />
      {card && <ScheduleSheet card={card} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
