import { create } from 'zustand'

import type { Account, CodeRequest } from '@/domain/account'

export type SignOutReason = 'userRequest' | 'invalidSession' | 'accountDeleted'

interface SessionState {
  account: Account | null
  /** The login code that was sent and not yet verified. */
  codeRequest: CodeRequest | null
  /** Why the last session ended. It is not written to storage. */
  signOutReason: SignOutReason | null
}

export const useSessionStore = create<SessionState>(() => ({
  account: null,
  codeRequest: null,
  signOutReason: null,
}))

export function getAccount(): Account | null {
  return useSessionStore.getState().account
}
