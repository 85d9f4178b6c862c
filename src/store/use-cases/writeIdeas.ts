import { randomUUID } from 'expo-crypto'

import {
  collectPreviewIds,
  createTopicsPrompt,
  listFailedRequests,
  listUnwrittenIdeas,
} from '@/domain/chat/ideaBatch'
import { mayBeCharged, type ChatMessage, type Idea } from '@/domain/chat/message'
import { getCards } from '@/store/state/cardStore'
import { getDraft, updateDraft } from '@/store/state/draftStore'
import { isIdeaBatchRunning, setIdeaBatchRunning } from '@/store/state/ideaBatchStore'
import { deleteMessage, readConversation } from '@/store/state/messageStore'
import { getQuotaSummary } from '@/store/state/quotaStore'

import { getPromptBlocker, retryPrompt, sendAllowedPrompt, type SendResult } from './sendFlow'
import type { PromptServices } from './sendPrompt'

/** Writes a card for each of `ideas`, which replace the brand's previous batch. */
export function startIdeaBatch(
  services: PromptServices,
  brandId: string,
  ideas: Idea[],
): Promise<SendResult> {
  updateDraft(brandId, { batchIdeas: ideas })
  return resumeIdeaBatch(services, brandId)
}

/** Sends one request after another, until the batch is written, stopped, blocked or fails. */
export async function resumeIdeaBatch(
  services: PromptServices,
  brandId: string,
): Promise<SendResult> {
  if (isIdeaBatchRunning(brandId)) return { status: 'skipped' }

  setIdeaBatchRunning(brandId, true)
  try {
    return await sendBatchRequests(services, brandId)
  } finally {
    setIdeaBatchRunning(brandId, false)
  }
}

/** Retry on a request of the current batch also continues with the rest of the batch. */
export function retryPromptOrBatch(
  services: PromptServices,
  prompt: ChatMessage,
): Promise<SendResult> {
  const isInBatch = listFailedRequests(readUnwrittenIdeas(prompt.brandId), [prompt]).length > 0
  return isInBatch ? resumeIdeaBatch(services, prompt.brandId) : retryPrompt(services, prompt.id)
}

async function sendBatchRequests(services: PromptServices, brandId: string): Promise<SendResult> {
  const resume = (): Promise<SendResult> => resumeIdeaBatch(services, brandId)
  let ideas = readUnwrittenIdeas(brandId)

  while (ideas.length > 0 && isIdeaBatchRunning(brandId)) {
    // A request that may have been charged is repeated as it was, so no idea is charged twice.
    const failedRequests = listFailedRequests(ideas, readConversation(brandId))
    const prompt =
      failedRequests.find(mayBeCharged) ??
      createTopicsPrompt(getDraft(brandId), ideas, randomUUID(), getQuotaSummary().remainingCount)
    const reason = getPromptBlocker(services, prompt)
    if (reason) return { status: 'stopped', reason, resume }

    failedRequests
      .filter((request) => !mayBeCharged(request))
      .forEach(({ id }) => deleteMessage(id))
    const result = await sendAllowedPrompt(services, prompt)
    if (result.status === 'stopped') return { ...result, resume }

    // A reply without a card would otherwise cause an infinite loop.
    const remainingIdeas = readUnwrittenIdeas(brandId)
    if (remainingIdeas.length >= ideas.length) break
    ideas = remainingIdeas
  }
  return { status: 'answered' }
}

function readUnwrittenIdeas(brandId: string): Idea[] {
  return listUnwrittenIdeas(
    getDraft(brandId).batchIdeas,
    collectPreviewIds(readConversation(brandId)),
    getCards(),
  )
}
