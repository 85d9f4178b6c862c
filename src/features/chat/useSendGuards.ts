import { useState } from 'react'

import { useOpenSignIn } from '@/features/auth'
import { useAccess } from '@/hooks/useAccess'
import { updatePreferences, usePreferencesStore } from '@/store/state/preferencesStore'
import { getQuotaSummary } from '@/store/state/quotaStore'
import { getAccount } from '@/store/state/sessionStore'

export type GuardSheet = { name: 'aiNotice'; onAgree: () => void } | { name: 'renewal' }

interface SendGuards {
  runWithQuota: (action: () => void) => void
  runWithConsentAndSession: (action: () => void) => void
  showQuotaExhausted: (actionAfterPurchase: () => void) => void
  sheet: GuardSheet | null
  closeSheet: () => void
}

/**
 * The preconditions of a generation. Each `runWith…` function runs `action` now if its condition
 * holds, and otherwise when the user has completed the Paywall, the AI notice or sign-in.
 */
export function useSendGuards(): SendGuards {
  const { openPaywall } = useAccess()
  const openSignIn = useOpenSignIn()
  const hasConsent = usePreferencesStore((state) => state.aiConsentAt !== null)
  const [sheet, setSheet] = useState<GuardSheet | null>(null)

  function closeSheet(): void {
    setSheet(null)
  }

  function showQuotaExhausted(actionAfterPurchase: () => void): void {
    if (getQuotaSummary().plan === 'none') openPaywall('quota', actionAfterPurchase)
    else setSheet({ name: 'renewal' })
  }

  function runWithQuota(action: () => void): void {
    if (getQuotaSummary().remainingCount > 0) action()
    else showQuotaExhausted(action)
  }

  function runWithSession(action: () => void): void {
    if (getAccount() === null) openSignIn(action)
    else action()
  }

  function acceptNotice(action: () => void): void {
    updatePreferences({ aiConsentAt: new Date().toISOString() })
    closeSheet()
    runWithSession(action)
  }

  function runWithConsentAndSession(action: () => void): void {
    if (hasConsent) runWithSession(action)
    else setSheet({ name: 'aiNotice', onAgree: () => acceptNotice(action) })
  }

  return { runWithQuota, runWithConsentAndSession, showQuotaExhausted, sheet, closeSheet }
}
