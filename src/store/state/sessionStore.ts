import { create } from 'zustand'

import type { Account } from '@/domain/account'
import type { ApiSchemas } from '@/services/api/apiTypes'
import type { Services } from '@/services/services'
import type { Unsubscribe } from '@/services/unsubscribe'

type SessionServices = Pick<Services, 'api' | 'tokenStorage' | 'reportError'>

type SignOutReason = 'userRequest' | 'invalidSession' | 'accountDeleted'

interface SessionState {
  account: Account | null
  /** Why the last session ended. It is not written to storage. */
  signOutReason: SignOutReason | null
}

export const useSessionStore = create<SessionState>(() => ({ account: null, signOutReason: null }))

export function getAccount(): Account | null {
  return useSessionStore.getState().account
}

export async function signIn(
  { api, tokenStorage }: SessionServices,
  { email, code }: ApiSchemas['VerifyRequest'],
): Promise<void> {
  const { userId, sessionToken } = await api.verifyCode({ email, code })
  await tokenStorage.setToken(sessionToken)
  const account = { userId, email, signedInAt: new Date().toISOString() }
  useSessionStore.setState({ account, signOutReason: null })
}

/** Signs out on this phone, also when the server cannot be reached to revoke the session. */
export async function signOut(services: SessionServices): Promise<void> {
  if (getAccount() === null) return
  await services.api.signOut().catch(services.reportError)
  await clearSession(services, 'userRequest')
}

/** Rejects when the server did not erase the account. Local data stays in both cases. */
export async function deleteAccount(services: SessionServices): Promise<void> {
  await services.api.deleteAccount()
  await clearSession(services, 'accountDeleted')
}

/** Signs out on a 401 response, and at startup unless both the account and its token exist. */
export function startSessionSync(services: SessionServices): Unsubscribe {
  clearIncompleteSession(services).catch(services.reportError)
  return services.api.subscribeToUnauthorized(() => void clearSession(services, 'invalidSession'))
}

/** iOS keeps the token after the app is deleted, and Android can lose the key that decrypts it. */
async function clearIncompleteSession(services: SessionServices): Promise<void> {
  const hasToken = (await services.tokenStorage.getToken()) !== null
  const hasAccount = getAccount() !== null
  if (hasToken && !hasAccount) await services.tokenStorage.deleteToken()
  if (hasAccount && !hasToken) await clearSession(services, 'invalidSession')
}

async function clearSession(
  { tokenStorage, reportError }: SessionServices,
  signOutReason: SignOutReason,
): Promise<void> {
  useSessionStore.setState({ account: null, signOutReason })
  await tokenStorage.deleteToken().catch(reportError)
}
