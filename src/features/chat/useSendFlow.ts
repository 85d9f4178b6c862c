import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { AccessibilityInfo, Keyboard } from 'react-native'

import { showToast } from '@/components/ui'
import { useOpenSignIn } from '@/features/auth'
import { useAccess } from '@/hooks/useAccess'
import type { Services } from '@/services/services'
import { useServices } from '@/services/ServicesContext'
import { setPendingAction } from '@/store/state/pendingActionStore'
import { getQuotaSummary } from '@/store/state/quotaStore'
import type { SendResult, SendStopReason } from '@/store/use-cases/sendFlow'

export const OFFLINE_MESSAGE = 'No connection, AI unavailable'

type SendAction = (services: Services) => Promise<SendResult>
type StopHandler = (reason: SendStopReason, resume: () => void) => void

export type RunSendAction = (action: SendAction) => void

interface SendFlow {
  runAction: RunSendAction
  sheet: 'aiNotice' | 'renewal' | null
  closeSheet: () => void
}

/** Runs an action that sends prompts, shows what stopped it, and resumes it once that is resolved. */
export function useSendFlow(): SendFlow {
  const services = useServices()
  const navigation = useNavigation()
  const { openPaywall } = useAccess()
  const openSignIn = useOpenSignIn()
  const [sheet, setSheet] = useState<SendFlow['sheet']>(null)

  function showStopReason(reason: SendStopReason, resume: () => void): void {
    // A late failure must not interrupt another screen. Every failure also shows under its prompt.
    if (!navigation.isFocused()) return
    const isFreePlan = getQuotaSummary().plan === 'none'

    switch (reason) {
      case 'replyPending':
        return showToast({ message: 'Wait for the current reply first' })
      case 'offline':
        return showToast({ message: OFFLINE_MESSAGE, tone: 'warning' })
      case 'brandLocked':
        return openPaywall('brandGeneration', resume)
      case 'templateLocked':
        return openPaywall('template', resume)
      case 'quotaExhausted':
        return isFreePlan ? openPaywall('quota', resume) : setSheet('renewal')
      case 'rateLimited':
      case 'replyLimit':
        return isFreePlan ? openPaywall('upgrade', resume) : undefined
      case 'consentMissing':
        setPendingAction(resume)
        return setSheet('aiNotice')
      case 'unauthorized':
        return openSignIn(resume)
    }
  }

  function runAction(action: SendAction): void {
    Keyboard.dismiss()
    startAction(services, action, showStopReason)
  }

  return { runAction, sheet, closeSheet: () => setSheet(null) }
}

// Declared at module level, because the React Compiler skips a hook with a recursive function.
function startAction(services: Services, action: SendAction, onStop: StopHandler): void {
  action(services).then((result) => {
    if (result.status === 'answered') AccessibilityInfo.announceForAccessibility('Reply received')
    if (result.status === 'stopped')
      onStop(result.reason, () => startAction(services, result.resume, onStop))
  }, services.reportError)
}
