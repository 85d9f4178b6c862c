import { randomUUID } from 'expo-crypto'

import type { CardPreview, Idea } from '@/domain/chat/message'
import { fillEmptyFields } from '@/domain/chat/revision'
import { addCard, addCards, getCards, updateCard } from '@/store/state/cardStore'
import { useMessageStore } from '@/store/state/messageStore'
import { putRecords } from '@/store/state/records'

/** Adds a preview to the library. A card with its id, such as its idea, keeps the text that it has. */
export function savePreview(replyId: string, preview: CardPreview): void {
  const reply = useMessageStore.getState().get(replyId)
  if (reply === undefined) return

  const { brandId, templateId } = reply
  if (!getCards().has(preview.id)) addCard({ id: preview.id, brandId, templateId, source: 'ai' })
  updateCard(preview.id, (card) => ({
    ...fillEmptyFields(card, preview, randomUUID),
    source: 'ai',
  }))
  putRecords(useMessageStore, [{ ...reply, cardIds: [...new Set([...reply.cardIds, preview.id])] }])
}

/** An idea card uses no quota, so it counts as manual until it is written. */
export function saveIdeas(brandId: string, ideas: readonly Idea[]): void {
  const newIdeas = ideas.filter(({ id }) => !getCards().has(id))
  addCards(
    newIdeas.map(({ id, title }) => ({
      id,
      brandId,
      source: 'manual',
      content: { title, hook: '', steps: [], script: '', caption: '', hashtags: [] },
    })),
  )
}
