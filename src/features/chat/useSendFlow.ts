import { useNavigation } from '@react-navigation/native'
import { randomUUID } from 'expo-crypto'
import { AccessibilityInfo, Keyboard } from 'react-native'

import type { Prompt } from '@/domain/chat/conversation'
import { clampCardCount, isValidPromptText } from '@/domain/chat/draft'
import type { ChatMessage, SendFailure } from '@/domain/chat/message'
import { findTemplate } from '@/domain/templates'
import { useOpenSignIn } from '@/features/auth'
import { useAccess } from '@/hooks/useAccess'
import { useBrands } from '@/hooks/useBrands'
import type { Services } from '@/services/services'
import { useServices } from '@/services/ServicesContext'
import { getDraft, resetDraft } from '@/store/state/draftStore'
import { deleteMessage, isMessageFailed } from '@/store/state/messageStore'
import { getQuotaSummary } from '@/store/state/quotaStore'
import { sendPrompt } from '@/store/use-cases/sendPrompt'

import { useSendGuards, type GuardSheet } from './useSendGuards'

interface SendFlow {
  sendDraft: () => void
  retryMessage: (message: ChatMessage) => void
  sheet: GuardSheet | null
  closeSheet: () => void
}

/** Sends and retries a brand's prompts. The draft stays in the input until every guard passes. */
export function useSendFlow(brandId: string): SendFlow {
  const services = useServices()
  const navigation = useNavigation()
  const { openPaywall, runWithAccess } = useAccess()
  const openSignIn = useOpenSignIn()
  const brands = useBrands()
  const { runWithQuota, runWithConsentAndSession, showQuotaExhausted, sheet, closeSheet } =
    useSendGuards()

  function showResult(failure: SendFailure | null, retryPrompt: () => void): void {
    // The result must not interrupt another screen. A failure also shows under its message.
    if (!navigation.isFocused()) return

    if (failure === null) {
      AccessibilityInfo.announceForAccessibility('Reply received')
    } else if (failure.reason === 'unauthorized') {
      openSignIn(retryPrompt)
    } else if (failure.reason === 'quotaExhausted') {
      showQuotaExhausted(retryPrompt)
    } else if (failure.reason === 'rateLimited' && getQuotaSummary().plan === 'none') {
      openPaywall('upgrade', retryPrompt)
    }
  }

  function submitDraft(): void {
    const { text, templateId, cardCount, targetDurationSec } = getDraft(brandId)
    // After the first tap of a double tap, `text` is empty.
    if (!isValidPromptText(text)) return

    const { remainingCount } = getQuotaSummary()
    const options = { cardCount: clampCardCount(cardCount, remainingCount), targetDurationSec }
    resetDraft(brandId)
    submitPrompt(services, { id: randomUUID(), brandId, text, templateId, options }, showResult)
  }

  function sendDraft(): void {
    Keyboard.dismiss()
    const proOnly = findTemplate(getDraft(brandId).templateId)?.proOnly ?? false
    runWithAccess({ feature: 'template', proOnly }, () =>
      runWithQuota(() => runWithConsentAndSession(submitDraft)),
    )
  }

  function resubmitMessage(message: ChatMessage, requestId: string): void {
    // After the first tap of a double tap, the stored message is pending or deleted.
    if (!isMessageFailed(message.id)) return

    submitPrompt(services, { ...message, id: requestId }, showResult)
    if (requestId !== message.id) deleteMessage(message.id)
  }

  function retryMessage(message: ChatMessage): void {
    if (message.failure?.reason === 'requestIdConflict') {
      runWithAccess({ feature: 'brandGeneration', brandId, brands }, () =>
        runWithConsentAndSession(() => resubmitMessage(message, randomUUID())),
      )
    } else {
      // No quota or plan check applies, because the server may have charged this request already.
      runWithConsentAndSession(() => resubmitMessage(message, message.id))
    }
  }

  return { sendDraft, retryMessage, sheet, closeSheet }
}

// Declared at module level, because the React Compiler skips a hook with a recursive function.
function submitPrompt(
  services: Services,
  prompt: Prompt,
  onResult: (failure: SendFailure | null, retryPrompt: () => void) => void,
): void {
  sendPrompt(services, prompt)
    .then((failure) => onResult(failure, () => submitPrompt(services, prompt, onResult)))
    .catch(services.reportError)
}
