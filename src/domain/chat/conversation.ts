import { millisecondsInHour } from 'date-fns/constants'

import { compareStrings } from '@/domain/text'

import type { CardPreview, ChatMessage, Idea } from './message'

export type Prompt = Pick<
  ChatMessage,
  'id' | 'brandId' | 'text' | 'templateId' | 'options' | 'task' | 'failure'
>

interface GeneratedReply {
  reply: string
  cards: (Omit<CardPreview, 'id'> & { topicIndex?: number })[]
  ideas?: Omit<Idea, 'id'>[]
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

export function hasPendingPrompt(conversation: readonly ChatMessage[]): boolean {
  return conversation.some((message) => message.status === 'sending')
}

export function getTopics({ task }: Prompt): Idea[] {
  return task?.type === 'topics' ? task.ideas : []
}

export function getRequestedCardCount({ task, options }: Prompt): number {
  switch (task?.type) {
    case 'ideas':
      return 0
    case 'revision':
      return 1
    case 'topics':
      return task.ideas.length
    case undefined:
      return options?.cardCount ?? 1
  }
}

export function isQuestion(reply: ChatMessage): boolean {
  return reply.cards.length === 0 && reply.ideas === undefined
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
    task: prompt.task,
    createdAt,
  }
}

export function createReplyMessage(
  prompt: Prompt,
  { reply, cards, ideas }: GeneratedReply,
  createdAt: string,
  createId: () => string,
): ChatMessage {
  const topics = getTopics(prompt)
  return {
    id: createId(),
    promptId: prompt.id,
    brandId: prompt.brandId,
    role: 'assistant',
    text: reply,
    templateId: prompt.templateId,
    cardIds: [],
    cards: cards.map(({ topicIndex, ...card }, index) => ({
      ...card,
      id: topics[topicIndex ?? index]?.id ?? createId(),
    })),
    ideas: ideas?.map((idea) => ({ ...idea, id: createId() })),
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
