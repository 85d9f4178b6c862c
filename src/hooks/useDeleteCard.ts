import { useState, type ComponentProps } from 'react'

import type { ConfirmSheet } from '@/components/ui'
import { formatCount } from '@/domain/text'
import { deleteCards } from '@/store/state/cardStore'
import { countUnsavedClips } from '@/store/state/clipStore'
import { runUndoable } from '@/store/state/undoStore'

const UNDO_LABEL = { singular: 'Card deleted', plural: 'cards deleted' }

interface CardDeletion {
  /** Deletes the card and offers Undo. It asks first when the card has an unsaved clip. */
  requestDeletion: (cardId: string) => void
  /** The props of the `ConfirmSheet` that asks, or `null` while there is nothing to confirm. */
  confirmation: ComponentProps<typeof ConfirmSheet> | null
}

export function useDeleteCard(onBeforeDelete?: () => void): CardDeletion {
  const [confirmation, setConfirmation] = useState<CardDeletion['confirmation']>(null)

  function deleteCard(cardId: string): void {
    setConfirmation(null)
    onBeforeDelete?.()
    runUndoable(UNDO_LABEL, () => deleteCards((card) => card.id === cardId))
  }

  function requestDeletion(cardId: string): void {
    const unsavedClipCount = countUnsavedClips([cardId])
    if (unsavedClipCount === 0) {
      deleteCard(cardId)
      return
    }
    const takes = formatCount(unsavedClipCount, 'take')
    setConfirmation({
      destructive: true,
      title: 'Delete this card?',
      message: `You’ll also lose ${takes} not yet saved to Photos.`,
      confirmLabel: `Delete card and ${takes}`,
      cancelLabel: 'Keep card',
      onConfirm: () => deleteCard(cardId),
      onClose: () => setConfirmation(null),
    })
  }

  return { requestDeletion, confirmation }
}
