import { randomUUID } from 'expo-crypto'

import { hasPendingPrompt, type Prompt } from '@/domain/chat/conversation'
import {
  applyPromptSettings,
  clearSentFields,
  createDraftPrompt,
  hasSendableText,
  type Draft,
} from '@/domain/chat/draft'
import type { ChatMessage, SendFailure } from '@/domain/chat/message'
import { findPromptBlocker, type PromptBlocker } from '@/domain/chat/promptBlocker'
import { getCurrentText } from '@/domain/chat/revision'
import { useBrandStore } from '@/store/state/brandStore'
import { getCards } from '@/store/state/cardStore'
import { getDraft, setDraft } from '@/store/state/draftStore'
import { getEntitlement } from '@/store/state/entitlementStore'
import { deleteMessage, readConversation, useMessageStore } from '@/store/state/messageStore'
import { usePreferencesStore } from '@/store/state/preferencesStore'
import { getQuotaSummary } from '@/store/state/quotaStore'
import { listRecords } from '@/store/state/records'
import { getAccount } from '@/store/state/sessionStore'

import { sendPrompt, type PromptServices } from './sendPrompt'

export type SendStopReason = PromptBlocker | SendFailure['reason']

export type SendResult =
  | { status: 'answered' }
  /** There was nothing to send, as after the first tap of a double tap. */
  | { status: 'skipped' }
  /** `resume` continues once `reason` is resolved, and runs every check again. */
  | { status: 'stopped'; reason: SendStopReason; resume: () => Promise<SendResult> }

/** Sends a brand's draft. It stays in the input for as long as anything blocks it. */
export async function sendDraft(services: PromptServices, brandId: string): Promise<SendResult> {
  const draft = refreshAttachedCard(getDraft(brandId))
  if (!hasSendableText(draft)) return { status: 'skipped' }

  const prompt = createDraftPrompt(draft, randomUUID(), getQuotaSummary().remainingCount)
  const reason = getPromptBlocker(services, prompt)
  if (reason) return { status: 'stopped', reason, resume: () => sendDraft(services, brandId) }

  setDraft(clearSentFields(draft))
  return sendAllowedPrompt(services, prompt)
}

/** Sends a failed prompt again with its stored values. */
export async function retryPrompt(
  services: PromptServices,
  messageId: string,
): Promise<SendResult> {
  const message = useMessageStore.getState().get(messageId)
  if (message?.status !== 'failed') return { status: 'skipped' }

  const reason = getPromptBlocker(services, message)
  if (reason) return { status: 'stopped', reason, resume: () => retryPrompt(services, messageId) }

  if (message.failure?.reason !== 'requestIdConflict') return sendAllowedPrompt(services, message)
  deleteMessage(messageId)
  return sendAllowedPrompt(services, { ...message, id: randomUUID() })
}

/** Moves a failed prompt back to the input, before any text that is there. */
export function editPrompt(message: ChatMessage): void {
  if (!useMessageStore.getState().has(message.id)) return

  const draft = applyPromptSettings(getDraft(message.brandId), message)
  setDraft({ ...draft, text: `${message.text}\n${draft.text}`.trim() })
  deleteMessage(message.id)
}

export function getPromptBlocker(
  { network }: PromptServices,
  prompt: Prompt,
): PromptBlocker | null {
  const context = {
    brands: listRecords(useBrandStore),
    entitlement: getEntitlement(),
    remainingCount: getQuotaSummary().remainingCount,
    hasConsent: usePreferencesStore.getState().aiConsentAt !== null,
    isOnline: network.isOnline(),
    isReplyPending: hasPendingPrompt(readConversation(prompt.brandId)),
    isSignedIn: getAccount() !== null,
  }
  return findPromptBlocker(prompt, context, new Date())
}

export async function sendAllowedPrompt(
  services: PromptServices,
  prompt: Prompt,
): Promise<SendResult> {
  const failure = await sendPrompt(services, prompt)
  if (failure === null) return { status: 'answered' }
  return {
    status: 'stopped',
    reason: failure.reason,
    resume: () => retryPrompt(services, prompt.id),
  }
}

function refreshAttachedCard(draft: Draft): Draft {
  if (draft.task?.type !== 'revision') return draft
  const card = getCurrentText(draft.task.card, getCards().get(draft.task.card.id))
  return { ...draft, task: { type: 'revision', card } }
}
