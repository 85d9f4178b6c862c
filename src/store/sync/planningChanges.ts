import type { VideoCard } from '@/domain/cards/card'
import type { Unsubscribe } from '@/services/unsubscribe'
import { useCardStore } from '@/store/state/cardStore'

/** The fields of a card that its reminder and the widget depend on. */
const PLANNING_FIELDS = [
  'brandId',
  'hook',
  'postAt',
  'reminderOffsetMin',
  'reminderSetAt',
  'scheduledAt',
  'shootOrder',
  'status',
  'steps',
  'title',
] as const

/** Calls `listener` after a card change that can affect a reminder or the widget. */
export function subscribeToPlanningChanges(listener: () => void): Unsubscribe {
  return useCardStore.subscribe((cards, previousCards) => {
    const hasChange =
      cards.size !== previousCards.size ||
      Array.from(cards.values()).some((card) => hasPlanningChange(card, previousCards.get(card.id)))
    if (hasChange) listener()
  })
}

function hasPlanningChange(card: VideoCard, previousCard: VideoCard | undefined): boolean {
  return (
    card !== previousCard && PLANNING_FIELDS.some((field) => card[field] !== previousCard?.[field])
  )
}
