import { create } from 'zustand'

/** `cardId` is the card that the focused Camera shows. Only its clips can be in review. */
export const useClipReviewStore = create<{ cardId: string | null }>(() => ({ cardId: null }))

export function setReviewedCardId(cardId: string | null): void {
  useClipReviewStore.setState({ cardId })
}
