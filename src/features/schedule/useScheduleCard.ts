import { triggerHaptic } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { scheduleCard } from '@/domain/cards/status'
import type { ReminderOffset } from '@/domain/planning/reminders'
import { updateCard } from '@/store/state/cardStore'

import { useReminderPermission } from './useReminderPermission'

type ScheduleCard = (card: VideoCard, scheduledAt: Date, offsetMin: ReminderOffset) => void

/** Returns a function that saves a card's date, and asks for permission if it has a reminder. */
export function useScheduleCard(): ScheduleCard {
  const { requestReminderPermission } = useReminderPermission()

  return ({ id }, scheduledAt, offsetMin) => {
    updateCard(id, (card) => scheduleCard(card, scheduledAt, offsetMin))
    triggerHaptic('success')
    if (offsetMin !== null) requestReminderPermission()
  }
}
