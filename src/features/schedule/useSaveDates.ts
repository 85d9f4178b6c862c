import { triggerHaptic } from '@/components/ui'
import type { VideoCard } from '@/domain/cards/card'
import { hasFutureReminder } from '@/domain/planning/reminders'
import { useClipCounts } from '@/hooks/useClipCounts'
import { updateCards } from '@/store/state/cardStore'
import { indexById } from '@/store/state/records'

import { useReminderPermission } from './useReminderPermission'

/**
 * Returns a function that stores cards with new dates in one update, and asks for the notification
 * permission when one of them has a reminder.
 */
export function useSaveDates(): (cards: readonly VideoCard[]) => void {
  const { requestReminderPermission } = useReminderPermission()
  const clipCounts = useClipCounts()

  return (cards) => {
    const cardsById = indexById(cards)
    const now = new Date()
    updateCards(cardsById.keys(), (card) => cardsById.get(card.id) ?? card)
    triggerHaptic('success')
    if (cards.some((card) => hasFutureReminder(card, clipCounts, now))) requestReminderPermission()
  }
}
