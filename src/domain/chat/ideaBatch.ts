import type { VideoCard } from '@/domain/cards/card'

import { getTopics, type Prompt } from './conversation'
import { clampCardCount, type Draft } from './draft'
import { MAX_CARDS_PER_REPLY, mayBeCharged, type ChatMessage, type Idea } from './message'

export function collectPreviewIds(conversation: readonly ChatMessage[]): Set<string> {
  return new Set(conversation.flatMap((message) => message.cards.map(({ id }) => id)))
}

/** An idea is written when a reply holds its card, or when its library card has a script. */
export function listUnwrittenIdeas(
  ideas: readonly Idea[],
  previewIds: ReadonlySet<string>,
  cards: ReadonlyMap<string, VideoCard>,
): Idea[] {
  return ideas.filter(({ id }) => !previewIds.has(id) && !cards.get(id)?.script.trim())
}

/** Returns the failed requests for any of `ideas`. */
export function listFailedRequests(
  ideas: readonly Idea[],
  conversation: readonly ChatMessage[],
): ChatMessage[] {
  const ideaIds = new Set(ideas.map(({ id }) => id))
  return conversation.filter(
    (message) =>
      message.status === 'failed' && getTopics(message).some(({ id }) => ideaIds.has(id)),
  )
}

/** Returns all ideas of each request that includes one of `ideas` and may have been charged. */
export function listPossiblyChargedIdeas(
  ideas: readonly Idea[],
  conversation: readonly ChatMessage[],
): Idea[] {
  return listFailedRequests(ideas, conversation).filter(mayBeCharged).flatMap(getTopics)
}

/** Creates the request for the first of `unwrittenIdeas`: up to three, within `remainingCount`. */
export function createTopicsPrompt(
  draft: Draft,
  unwrittenIdeas: readonly Idea[],
  id: string,
  remainingCount: number,
): Prompt {
  const cardCount = clampCardCount(
    MAX_CARDS_PER_REPLY,
    Math.min(remainingCount, unwrittenIdeas.length),
  )
  const ideas = unwrittenIdeas.slice(0, cardCount)
  return {
    id,
    brandId: draft.id,
    text: `Write ${ideas.map(({ title }) => `“${title}”`).join(', ')}`,
    templateId: null,
    options: { cardCount, targetDurationSec: draft.targetDurationSec },
    task: { type: 'topics', ideas },
  }
}
