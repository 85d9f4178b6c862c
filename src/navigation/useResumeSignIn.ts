import { useEffect } from 'react'

import { hasValidCode } from '@/domain/account'
import { hasSendableText } from '@/domain/chat/draft'
import { useBrandStore } from '@/store/state/brandStore'
import { useDraftStore } from '@/store/state/draftStore'
import { listRecords } from '@/store/state/records'
import { useSessionStore } from '@/store/state/sessionStore'

import { navigationRef } from './navigationRef'

/** Reopens the code step at launch: the system can terminate the app while the user reads the email. */
export function useResumeSignIn(isNavigationReady: boolean): void {
  useEffect(() => {
    if (isNavigationReady) resumeSignIn()
  }, [isNavigationReady])
}

function resumeSignIn(): void {
  if (!hasValidCode(useSessionStore.getState().codeRequest, new Date())) return
  // Without a brand the navigator holds only the onboarding screens.
  if (useBrandStore.getState().size === 0) return

  const hasUnsentPrompt = listRecords(useDraftStore).some(hasSendableText)
  if (hasUnsentPrompt) navigationRef.navigate('Tabs', { screen: 'Chat' })
  navigationRef.navigate('SignIn')
}
