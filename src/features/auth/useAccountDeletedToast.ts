import { useEffect } from 'react'

import { showToast } from '@/components/ui'
import { useSessionStore } from '@/store/state/sessionStore'

/** After a lost response, a later request confirms the deletion, so any screen can be open. */
export function useAccountDeletedToast(): void {
  const isAccountDeleted = useSessionStore((state) => state.signOutReason === 'accountDeleted')

  useEffect(() => {
    if (isAccountDeleted) showToast({ tone: 'success', message: 'Account deleted' })
  }, [isAccountDeleted])
}
