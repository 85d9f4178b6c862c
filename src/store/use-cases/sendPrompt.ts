import { randomUUID } from 'expo-crypto'

import {
  createPromptMessage,
  createReplyMessage,
  getConversation,
  getNextTimestamp,
  type Prompt,
} from '@/domain/chat/conversation'
import { markFailed, type ChatMessage, type SendFailure } from '@/domain/chat/message'
import { ApiError, type ApiErrorCode } from '@/services/api/apiError'
import type { ApiSchemas } from '@/services/api/apiTypes'
import { buildGenerateRequest, buildQuotaParams } from '@/services/api/requestBuilders'
import type { Services } from '@/services/services'
import { useBrandStore } from '@/store/state/brandStore'
import { getEntitlement } from '@/store/state/entitlementStore'
import { useMessageStore } from '@/store/state/messageStore'
import { cacheQuota, refreshQuota } from '@/store/state/quotaStore'
import { putRecords } from '@/store/state/records'
import { getAccount } from '@/store/state/sessionStore'
import { flushWrites } from '@/store/storage/persistence'

type PromptServices = Pick<Services, 'api' | 'network' | 'lifecycle' | 'reportError'>

const FAILURE_REASONS: Partial<Record<ApiErrorCode, SendFailure['reason']>> = {
  invalid_model_output: 'invalidOutput',
  invalid_response: 'network',
  model_timeout: 'timeout',
  network_error: 'network',
  quota_exhausted: 'quotaExhausted',
  rate_limited: 'rateLimited',
  request_id_conflict: 'requestIdConflict',
  request_timeout: 'timeout',
  unauthorized: 'unauthorized',
}

/**
 * Puts `prompt` at the end of its brand's chat, replacing a failed message with the same id, and
 * stores the reply. Resolves to the failure, which is also stored on the message, or to `null`.
 */
export async function sendPrompt(
  services: PromptServices,
  prompt: Prompt,
): Promise<SendFailure | null> {
  const createdAt = getNextTimestamp(readConversation(prompt.brandId), new Date())
  const message = createPromptMessage(prompt, createdAt)
  putRecords(useMessageStore, [message])

  // The request id must be durable before the server can charge it.
  const isStored = await flushWrites()
  if (!isStored) return storeFailure(message, { reason: 'storage' })

  try {
    await requestReply(services, message)
    return null
  } catch (error) {
    if (!(error instanceof ApiError)) services.reportError(error)
    void refreshQuota(services)
    return storeFailure(message, classifyError(error))
  }
}

function readConversation(brandId: string): ChatMessage[] {
  return getConversation(useMessageStore.getState(), brandId)
}

async function requestReply({ api }: PromptServices, prompt: ChatMessage): Promise<void> {
  const brand = useBrandStore.getState().get(prompt.brandId)
  if (brand === undefined) return

  const account = getAccount()
  const quotaParams = buildQuotaParams(getEntitlement(), new Date())
  const request = buildGenerateRequest(prompt, brand, readConversation(brand.id))
  const response = await api.generateCards({ ...request, ...quotaParams })

  if (account) cacheQuota({ ...response.quota, userId: account.userId, plan: quotaParams.plan })
  storeReply(prompt, response)
  await flushWrites()
}

function storeReply(prompt: ChatMessage, response: ApiSchemas['GenerateResponse']): void {
  if (isDeleted(prompt)) return

  const createdAt = getNextTimestamp(readConversation(prompt.brandId), new Date())
  // The reply is written first: a crash between the two writes then leaves a prompt with Retry.
  putRecords(useMessageStore, [createReplyMessage(prompt, response, createdAt, randomUUID)])
  putRecords(useMessageStore, [{ ...prompt, status: 'sent' }])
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

function classifyError(error: unknown): SendFailure {
  if (!(error instanceof ApiError)) return { reason: 'server' }
  return { reason: FAILURE_REASONS[error.code] ?? 'server', retryAt: error.retryAt?.toISOString() }
}
