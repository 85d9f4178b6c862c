import { useState, type ComponentProps } from 'react'

import { showToast, type ConfirmSheet } from '@/components/ui'
import { formatCount } from '@/domain/text'
import { getCards } from '@/store/state/cardStore'
import { deleteCardWithUndo, UNDO_TIMEOUT_MS, undoCardDeletions } from '@/store/state/cardUndoStore'
import { countUnsavedClips } from '@/store/state/clipStore'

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
    // Closing Card detail discards an empty card, which leaves nothing to undo.
    if (!getCards().has(cardId)) return

    const deletedCount = deleteCardWithUndo(cardId)
    showToast({
      message: deletedCount === 1 ? 'Card deleted' : `${deletedCount} cards deleted`,
      action: { label: 'Undo', onPress: undoCardDeletions },
      durationMs: UNDO_TIMEOUT_MS,
    })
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
