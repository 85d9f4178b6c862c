import { millisecondsInHour } from 'date-fns/constants'

import type { CardContent } from '@/domain/cards/card'
import { compareStrings } from '@/domain/text'

import type { ChatMessage } from './message'

export type Prompt = Pick<ChatMessage, 'id' | 'brandId' | 'text' | 'templateId' | 'options'>

interface GeneratedReply {
  reply: string
  cards: CardContent[]
}

/** Returns the messages of one brand, from oldest to newest. */
export function getConversation(
  messages: ReadonlyMap<string, ChatMessage>,
  brandId: string,
): ChatMessage[] {
  return [...messages.values()]
    .filter((message) => message.brandId === brandId)
    .sort((a, b) => compareStrings(a.createdAt, b.createdAt))
}

/** Returns a `createdAt` that sorts after `conversation`, also when the clock has moved back. */
export function getNextTimestamp(conversation: readonly ChatMessage[], now: Date): string {
  const lastMessage = conversation.at(-1)
  const minTimeMs = lastMessage ? Date.parse(lastMessage.createdAt) + 1 : 0
  return new Date(Math.max(now.getTime(), minTimeMs)).toISOString()
}

export function createPromptMessage(prompt: Prompt, createdAt: string): ChatMessage {
  return {
    id: prompt.id,
    brandId: prompt.brandId,
    role: 'user',
    text: prompt.text.trim(),
    templateId: prompt.templateId,
    cardIds: [],
    cards: [],
    status: 'sending',
    options: prompt.options,
    createdAt,
  }
}

export function createReplyMessage(
  prompt: Prompt,
  { reply, cards }: GeneratedReply,
  createdAt: string,
  createId: () => string,
): ChatMessage {
  return {
    id: createId(),
    brandId: prompt.brandId,
    role: 'assistant',
    text: reply,
    templateId: prompt.templateId,
    cardIds: [],
    cards: cards.map((card) => ({ ...card, id: createId() })),
    status: 'sent',
    createdAt,
  }
}

/** Whether `message` is the first one, or follows `previousMessage` by an hour or more. */
export function hasTimeGap(
  message: ChatMessage,
  previousMessage: ChatMessage | undefined,
): boolean {
  if (previousMessage === undefined) return true
  return Date.parse(message.createdAt) - Date.parse(previousMessage.createdAt) >= millisecondsInHour
}
