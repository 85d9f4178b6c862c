import type { AttachedCard, Idea } from './card-schemas.js'
import type { GenerateRequest } from './schemas.js'

export type Conversation = Pick<GenerateRequest, 'brand' | 'messages' | 'templateId'>

/** What one card is written from. */
export type CardSource =
  | { kind: 'prompt'; cardIndex: number; cardCount: number }
  | { kind: 'topic'; topic: Idea; topicIndex: number }
  | { kind: 'attachment'; attachedCard: AttachedCard }

export interface CardInput extends Conversation {
  source: CardSource
  targetDurationSec: number
  /** If false, the output may be a question instead of a card. */
  isCardRequired: boolean
}

export interface IdeasInput extends Conversation {
  ideaCount: number
}

/** Each method returns unvalidated JSON text, and rejects with `signal.reason` when it aborts. */
export interface CardWriter {
  writeCard(input: CardInput, signal: AbortSignal): Promise<string>
  writeIdeas(input: IdeasInput, signal: AbortSignal): Promise<string>
}
