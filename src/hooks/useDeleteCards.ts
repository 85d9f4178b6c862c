import { useState, type ComponentProps } from 'react'

import type { ConfirmSheet } from '@/components/ui'
import { formatCount } from '@/domain/text'
import { deleteCards } from '@/store/state/cardStore'
import { countUnsavedClips } from '@/store/state/clipStore'
import { runUndoable } from '@/store/state/undoStore'

const SINGLE_CARD_LABEL = { singular: 'Card deleted', plural: 'cards deleted' }

interface CardDeletion {
  /** Deletes the cards and offers Undo. It asks first when one of them has an unsaved clip. */
  requestDeletion: (cardIds: readonly string[]) => void
  /** The props of the `ConfirmSheet` that asks, or `null` while there is nothing to confirm. */
  confirmation: ComponentProps<typeof ConfirmSheet> | null
}

export function useDeleteCards(onBeforeDelete?: () => void): CardDeletion {
  const [confirmation, setConfirmation] = useState<CardDeletion['confirmation']>(null)

  function deleteWithUndo(cardIds: readonly string[]): void {
    setConfirmation(null)
    onBeforeDelete?.()
    const deletedIds = new Set(cardIds)
    const label =
      cardIds.length === 1 ? SINGLE_CARD_LABEL : `${formatCount(cardIds.length, 'card')} deleted`
    runUndoable(label, () => deleteCards((card) => deletedIds.has(card.id)))
  }

  function requestDeletion(cardIds: readonly string[]): void {
    const unsavedClipCount = countUnsavedClips(cardIds)
    if (unsavedClipCount === 0) {
      deleteWithUndo(cardIds)
      return
    }
    const isSingleCard = cardIds.length === 1
    const noun = isSingleCard ? 'card' : 'cards'
    const takes = formatCount(unsavedClipCount, 'take')
    setConfirmation({
      destructive: true,
      title: `Delete ${isSingleCard ? 'this card' : formatCount(cardIds.length, 'card')}?`,
      message: `You’ll also lose ${takes} not yet saved to Photos.`,
      confirmLabel: `Delete ${noun} and ${takes}`,
      cancelLabel: `Keep ${noun}`,
      onConfirm: () => deleteWithUndo(cardIds),
      onClose: () => setConfirmation(null),
    })
  }

  return { requestDeletion, confirmation }
}
