import { randomUUID } from 'expo-crypto'

import {
  createPromptMessage,
  createReplyMessage,
  getNextTimestamp,
  isQuestion,
  type Prompt,
} from '@/domain/chat/conversation'
import { applyPromptSettings } from '@/domain/chat/draft'
import { markFailed, mayBeCharged, type ChatMessage, type SendFailure } from '@/domain/chat/message'
import { ApiError } from '@/services/api/apiError'
import type { ApiSchemas } from '@/services/api/apiTypes'
import { buildGenerateRequest, buildQuotaParams } from '@/services/api/requestBuilders'
import { retryAfterSuspension } from '@/services/api/retryAfterSuspension'
import { createSendFailure } from '@/services/api/sendFailure'
import type { Services } from '@/services/services'
import { useBrandStore } from '@/store/state/brandStore'
import { getDraft, setDraft } from '@/store/state/draftStore'
import { getEntitlement } from '@/store/state/entitlementStore'
import { readConversation, useMessageStore } from '@/store/state/messageStore'
import { cacheQuota } from '@/store/state/quotaStore'
import { putRecords } from '@/store/state/records'
import { getAccount } from '@/store/state/sessionStore'
import { flushWrites } from '@/store/storage/persistence'
import { refreshQuota } from '@/store/sync/quotaSync'

import { savePreview } from './savePreviews'

export type PromptServices = Pick<Services, 'api' | 'network' | 'lifecycle' | 'reportError'>

/**
 * Puts `prompt` at the end of its brand's chat, replacing a failed message with the same id, and
 * stores the reply. Resolves to the failure, which is also stored on the message, or to `null`.
 */
export async function sendPrompt(
  services: PromptServices,
  prompt: Prompt,
): Promise<SendFailure | null> {
  const wasChargePossible = mayBeCharged(prompt)
  const createdAt = getNextTimestamp(readConversation(prompt.brandId), new Date())
  const message = createPromptMessage(prompt, createdAt)
  putRecords(useMessageStore, [message])

  // The request id must be durable before the server can charge it.
  const isStored = await flushWrites()
  if (!isStored)
    return storeFailure(message, { reason: 'storage', isChargePossible: wasChargePossible })

  try {
    await requestReply(services, message)
    return null
  } catch (error) {
    if (!(error instanceof ApiError)) services.reportError(error)
    void refreshQuota(services)
    return storeFailure(message, createSendFailure(error, wasChargePossible))
  }
}

async function requestReply(
  { api, lifecycle }: PromptServices,
  prompt: ChatMessage,
): Promise<void> {
  const brand = useBrandStore.getState().get(prompt.brandId)
  if (brand === undefined) return

  const account = getAccount()
  const quotaParams = buildQuotaParams(getEntitlement(), new Date())
  const request = {
    ...buildGenerateRequest(prompt, brand, readConversation(brand.id)),
    ...quotaParams,
  }
  const response = await retryAfterSuspension(lifecycle, () => api.generateCards(request))

  if (account) cacheQuota({ ...response.quota, userId: account.userId, plan: quotaParams.plan })
  storeReply(prompt, response)
  await flushWrites()
}

function storeReply(prompt: ChatMessage, response: ApiSchemas['GenerateResponse']): void {
  if (isDeleted(prompt)) return

  const createdAt = getNextTimestamp(readConversation(prompt.brandId), new Date())
  const reply = createReplyMessage(prompt, response, createdAt, randomUUID)
  // The prompt is written last: a crash between the writes then leaves it with Retry.
  putRecords(useMessageStore, [reply])
  if (prompt.task?.type === 'topics') reply.cards.forEach((card) => savePreview(reply.id, card))
  if (isQuestion(reply)) prepareAnswer(prompt)
  putRecords(useMessageStore, [{ ...prompt, status: 'sent' }])
}

/** The answer to a question continues `prompt`, unless the user has started something else. */
function prepareAnswer(prompt: Prompt): void {
  const draft = getDraft(prompt.brandId)
  if (draft.templateId === null && draft.task === undefined)
    setDraft(applyPromptSettings(draft, prompt))
}

function storeFailure(prompt: ChatMessage, failure: SendFailure): SendFailure | null {
  if (isDeleted(prompt)) return null

  putRecords(useMessageStore, [markFailed(prompt, failure)])
  return failure
}

/** The user can delete the brand, or all data, while a request is pending. */
function isDeleted(prompt: ChatMessage): boolean {
  return !useMessageStore.getState().has(prompt.id)
}
