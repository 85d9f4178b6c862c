import { create } from 'zustand'

import { getConversation } from '@/domain/chat/conversation'
import { markFailed, type ChatMessage } from '@/domain/chat/message'

import { listRecords, putRecords, removeRecords, type RecordMap } from './records'

export const useMessageStore = create<RecordMap<ChatMessage>>(() => new Map())

/** Runs at startup, when no request can be pending, so that each unanswered prompt offers Retry. */
export function failInterruptedMessages(): void {
  const failedMessages = listRecords(useMessageStore)
    .filter((message) => message.status === 'sending')
    .map((message) => markFailed(message, { reason: 'interrupted' }))
  putRecords(useMessageStore, failedMessages)
}

export function readConversation(brandId: string): ChatMessage[] {
  return getConversation(useMessageStore.getState(), brandId)
}

export function deleteMessage(messageId: string): void {
  removeRecords(useMessageStore, (message) => message.id === messageId)
}
