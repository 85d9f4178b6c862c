import type { ChatMessage } from '@/domain/chat/message'

import { EXCHANGES } from './exchanges'
import { createSampleId, createTimestamp } from './sampleValues'

export function createSampleMessages(now: Date): ChatMessage[] {
  return EXCHANGES.flatMap((exchange, index) => {
    const { brandId, dayOffset, templateId = null, preview, isSaved } = exchange
    const promptNumber = index * 2 + 1
    const replyNumber = promptNumber + 1
    const prompt: ChatMessage = {
      id: createSampleId('message', promptNumber),
      brandId,
      role: 'user',
      text: exchange.prompt,
      templateId,
      task: exchange.task,
      cardIds: [],
      cards: [],
      status: 'sent',
      createdAt: createTimestamp(now, dayOffset, `19:${promptNumber}`),
    }
    const reply: ChatMessage = {
      id: createSampleId('message', replyNumber),
      brandId,
      role: 'assistant',
      text: exchange.reply,
      templateId,
      promptId: prompt.id,
      ideas: exchange.ideas,
      cardIds: preview && isSaved ? [preview.id] : [],
      cards: preview ? [preview] : [],
      status: 'sent',
      createdAt: createTimestamp(now, dayOffset, `19:${replyNumber}`),
    }
    return [prompt, reply]
  })
}
