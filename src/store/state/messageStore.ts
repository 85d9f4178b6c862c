import { create } from 'zustand'

import { markFailed, type CardPreview, type ChatMessage } from '@/domain/chat/message'

import { addCard, getCards } from './cardStore'
import { listRecords, putRecords, removeRecords, type RecordMap } from './records'

export const useMessageStore = create<RecordMap<ChatMessage>>(() => new Map())

/** Runs at startup, when no request can be pending, so that each unanswered prompt offers Retry. */
export function failInterruptedMessages(): void {
  const failedMessages = listRecords(useMessageStore)
    .filter((message) => message.status === 'sending')
    .map((message) => markFailed(message, { reason: 'interrupted' }))
  putRecords(useMessageStore, failedMessages)
}

export function isMessageFailed(messageId: string): boolean {
  return useMessageStore.getState().get(messageId)?.status === 'failed'
}

export function deleteMessage(messageId: string): void {
  removeRecords(useMessageStore, (message) => message.id === messageId)
}

/** Adds a preview to the library. A card that is already there keeps its edits. */
export function savePreview(messageId: string, preview: CardPreview): void {
  const message = useMessageStore.getState().get(messageId)
  if (message === undefined || getCards().has(preview.id)) return

  const { brandId, templateId } = message
  addCard({ id: preview.id, brandId, templateId, source: 'ai', content: preview })
  const cardIds = [...new Set([...message.cardIds, preview.id])]
  putRecords(useMessageStore, [{ ...message, cardIds }])
}
