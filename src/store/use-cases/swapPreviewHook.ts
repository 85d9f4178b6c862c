import { swapHook } from '@/domain/cards/spareHooks'
import type { CardPreview, ChatMessage } from '@/domain/chat/message'
import { updateCard } from '@/store/state/cardStore'
import { getDraft, updateDraft } from '@/store/state/draftStore'
import { useMessageStore } from '@/store/state/messageStore'
import { putRecords } from '@/store/state/records'

/** Swaps the hook in `preview`, in its library card and in a copy that is attached to the draft. */
export function swapPreviewHook(reply: ChatMessage, preview: CardPreview, spareHook: string): void {
  const swappedPreview = swapHook(preview, spareHook)
  const cards = reply.cards.map((card) => (card.id === preview.id ? swappedPreview : card))
  putRecords(useMessageStore, [{ ...reply, cards }])
  updateCard(preview.id, (card) => swapHook(card, spareHook))

  const { task } = getDraft(reply.brandId)
  if (task?.type === 'revision' && task.card.id === preview.id)
    updateDraft(reply.brandId, { task: { ...task, card: swappedPreview } })
}
