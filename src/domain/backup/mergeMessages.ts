import { markFailed, type ChatMessage } from '@/domain/chat/message'

/** Returns the messages that a restore adds or changes. The text of a message is never edited. */
export function mergeMessages(
  backupMessages: ChatMessage[],
  localMessages: ChatMessage[],
): ChatMessage[] {
  const localById = new Map(localMessages.map((message) => [message.id, message]))
  return backupMessages.flatMap((message) => {
    const localMessage = localById.get(message.id)
    const merged = localMessage ? mergeMessage(message, localMessage) : failIfSending(message)
    return merged === localMessage ? [] : [merged]
  })
}

function mergeMessage(backup: ChatMessage, local: ChatMessage): ChatMessage {
  if (local.status === 'failed' && backup.status === 'sent') return backup

  const addedCardIds = backup.cardIds.filter((cardId) => !local.cardIds.includes(cardId))
  if (addedCardIds.length === 0) return local
  return { ...local, cardIds: [...local.cardIds, ...addedCardIds] }
}

/** No response will arrive for a request that was in flight at the time of the export. */
function failIfSending(message: ChatMessage): ChatMessage {
  return message.status === 'sending' ? markFailed(message, { reason: 'interrupted' }) : message
}
