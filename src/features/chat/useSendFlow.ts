import { useNavigation } from '@react-navigation/native'
import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { AccessibilityInfo, Keyboard } from 'react-native'

import type { Prompt } from '@/domain/chat/conversation'
import { clampCardCount, isValidPromptText } from '@/domain/chat/draft'
import type { ChatMessage, SendFailure } from '@/domain/chat/message'
import { findTemplate } from '@/domain/templates'
import { useOpenSignIn } from '@/features/auth'
import { useAccess } from '@/hooks/useAccess'
import { useBrands } from '@/hooks/useBrands'
import { useServices } from '@/services/ServicesContext'
import { getDraft, resetDraft } from '@/store/draftStore'
import { deleteMessage } from '@/store/messageStore'
import { updatePreferences, usePreferencesStore } from '@/store/preferencesStore'
import { getQuotaSummary } from '@/store/quotaStore'
import { sendPrompt } from '@/store/sendPrompt'
import { getAccount } from '@/store/sessionStore'

type Action = () => void

type SendFlowSheet = { name: 'aiNotice'; onAgree: Action } | { name: 'renewal' }

interface SendFlow {
  sendDraft: Action
  retryMessage: (message: ChatMessage) => void
  sheet: SendFlowSheet | null
  closeSheet: Action
}

/**
 * Takes a prompt through the quota check, the AI notice and sign-in. Each step continues with the
 * next when the user completes it, and the draft stays in the input until all have passed.
 */
export function useSendFlow(brandId: string): SendFlow {
  const services = useServices()
  const navigation = useNavigation()
  const { openPaywall, runWithAccess } = useAccess()
  const openSignIn = useOpenSignIn()
  const brands = useBrands()
  const hasConsent = usePreferencesStore((state) => state.aiConsentAt !== null)
  const [sheet, setSheet] = useState<SendFlowSheet | null>(null)

  function showQuotaExhausted(actionAfterPurchase: Action): void {
    if (getQuotaSummary().plan === 'none') openPaywall('quota', actionAfterPurchase)
    else setSheet({ name: 'renewal' })
  }

  function runWithQuota(action: Action): void {
    if (getQuotaSummary().remainingCount > 0) action()
    else showQuotaExhausted(action)
  }

  function runWithSession(action: Action): void {
    if (getAccount() === null) openSignIn(action)
    else action()
  }

  function runWithConsentAndSession(action: Action): void {
    function recordConsent(): void {
      updatePreferences({ aiConsentAt: new Date().toISOString() })
      setSheet(null)
      runWithSession(action)
    }

    if (hasConsent) runWithSession(action)
    else setSheet({ name: 'aiNotice', onAgree: recordConsent })
  }

  function handleFailure({ reason }: SendFailure, retryPrompt: Action): void {
    if (reason === 'unauthorized') {
      openSignIn(retryPrompt)
    } else if (reason === 'quotaExhausted') {
      showQuotaExhausted(retryPrompt)
    } else if (reason === 'rateLimited' && getQuotaSummary().plan === 'none') {
      openPaywall('upgrade', retryPrompt)
    }
  }

  function submitPrompt(prompt: Prompt): void {
    sendPrompt(services, prompt).then((failure) => {
      // The result must not interrupt another screen. A failure also shows under its message.
      if (!navigation.isFocused()) return
      if (failure === null) AccessibilityInfo.announceForAccessibility('Reply received')
      else handleFailure(failure, () => submitPrompt(prompt))
    }, services.reportError)
  }

  function submitDraft(): void {
    const { text, templateId, cardCount, targetDurationSec } = getDraft(brandId)
    // The second tap of a double tap finds the draft already sent.
    if (!isValidPromptText(text)) return

    const { remainingCount } = getQuotaSummary()
    const options = { cardCount: clampCardCount(cardCount, remainingCount), targetDurationSec }
    resetDraft(brandId)
    submitPrompt({ id: randomUUID(), brandId, text, templateId, options })
  }

  function sendDraft(): void {
    Keyboard.dismiss()
    const proOnly = findTemplate(getDraft(brandId).templateId)?.proOnly ?? false
    runWithAccess({ feature: 'template', proOnly }, () =>
      runWithQuota(() => runWithConsentAndSession(submitDraft)),
    )
  }

  function submitAsNewRequest(message: ChatMessage): void {
    submitPrompt({ ...message, id: randomUUID() })
    deleteMessage(message.id)
  }

  function retryMessage(message: ChatMessage): void {
    if (message.failure?.reason === 'requestIdConflict') {
      runWithAccess({ feature: 'brandGeneration', brandId, brands }, () =>
        runWithConsentAndSession(() => submitAsNewRequest(message)),
      )
    } else {
      // No quota or plan check applies, because the server may have charged this request already.
      runWithConsentAndSession(() => submitPrompt(message))
    }
  }

  return { sendDraft, retryMessage, sheet, closeSheet: () => setSheet(null) }
}
