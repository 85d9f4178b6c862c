import type { CardAllowance } from '../quota/rules.js'
import type { CardInput, CardSource } from './card-writer.js'
import { DEFAULT_CARD_COUNT, DEFAULT_DURATION_SEC, type GenerateRequest } from './schemas.js'

/** Whether a question is not an acceptable reply to `request`. */
export function requiresCards(request: GenerateRequest, allowance: CardAllowance): boolean {
  return allowance.isRedelivery || request.topics !== undefined
}

function listCardSources(request: GenerateRequest, maxCardCount: number): CardSource[] {
  const { attachedCard, topics } = request
  if (attachedCard) {
    return [{ kind: 'attachment', attachedCard }]
  }
  if (topics) {
    return topics
      .slice(0, maxCardCount)
      .map((topic, topicIndex) => ({ kind: 'topic', topic, topicIndex }))
  }
  const cardCount = Math.min(request.cardCount ?? DEFAULT_CARD_COUNT, maxCardCount)
  return Array.from({ length: cardCount }, (_, cardIndex) => ({
    kind: 'prompt',
    cardIndex,
    cardCount,
  }))
}

/** Returns the input of one model call per card. */
export function buildCardInputs(request: GenerateRequest, allowance: CardAllowance): CardInput[] {
  const { brand, messages, templateId, targetDurationSec = DEFAULT_DURATION_SEC } = request
  return listCardSources(request, allowance.maxCardCount).map((source) => ({
    brand,
    messages,
    templateId,
    source,
    targetDurationSec,
    isCardRequired: requiresCards(request, allowance),
  }))
}
