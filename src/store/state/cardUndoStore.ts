import { create } from 'zustand'

import { useBrandStore } from './brandStore'
import { deleteCards, restoreCards, type DeletedCards } from './cardStore'

export const UNDO_TIMEOUT_MS = 5000

interface CardUndoState {
  /** One entry for each deleted card. */
  deletions: DeletedCards[]
  expiresAtMs: number
}

export const useCardUndoStore = create<CardUndoState>(() => ({ deletions: [], expiresAtMs: 0 }))

/**
 * Deletes a card and returns the number of cards that `undoCardDeletions` would restore. A deletion
 * within `UNDO_TIMEOUT_MS` of the previous one is undone with it, because only one toast shows.
 */
export function deleteCardWithUndo(cardId: string): number {
  const { deletions, expiresAtMs } = useCardUndoStore.getState()
  const recentDeletions = Date.now() < expiresAtMs ? deletions : []
  const nextDeletions = [...recentDeletions, deleteCards((card) => card.id === cardId)]
  useCardUndoStore.setState({ deletions: nextDeletions, expiresAtMs: Date.now() + UNDO_TIMEOUT_MS })
  return nextDeletions.flatMap((deletion) => deletion.cards).length
}

/** Restores the recently deleted cards, except those whose brand was deleted since. */
export function undoCardDeletions(): void {
  const brands = useBrandStore.getState()
  for (const deletion of useCardUndoStore.getState().deletions) {
    if (deletion.cards.every((card) => brands.has(card.brandId))) restoreCards(deletion)
  }
  clearCardDeletions()
}

export function clearCardDeletions(): void {
  useCardUndoStore.setState({ deletions: [] })
}
