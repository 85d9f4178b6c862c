import { triggerHaptic } from '@/components/ui'
import { setStatus } from '@/domain/cards/status'
import { updateCard } from '@/store/state/cardStore'
import { runUndoable } from '@/store/state/undoStore'

export function markPublished(cardId: string): void {
  runUndoable('Marked as published', () =>
    updateCard(cardId, (card, now) => setStatus(card, 'published', now)),
  )
  triggerHaptic('success')
}
