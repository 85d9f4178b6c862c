import type { ApiSchemas } from '@/services/api/apiTypes'
import type { Services } from '@/services/services'
import { useSessionStore, type SignOutReason } from '@/store/state/sessionStore'

export type SessionServices = Pick<Services, 'api' | 'tokenStorage' | 'reportError'>

export async function requestLoginCode({ api }: SessionServices, email: string): Promise<void> {
  await api.requestCode({ email })
  useSessionStore.setState({ codeRequest: { email, sentAt: new Date().toISOString() } })
}

export async function signIn(
  { api, tokenStorage }: SessionServices,
  { email, code }: ApiSchemas['VerifyRequest'],
): Promise<void> {
  const { userId, sessionToken } = await api.verifyCode({ email, code })
  await tokenStorage.setToken(sessionToken)
  const account = { userId, email, signedInAt: new Date().toISOString() }
  useSessionStore.setState({ account, codeRequest: null, signOutReason: null })
}

/** Signs out on this phone without waiting for the server to revoke the session. */
export async function signOut(services: SessionServices): Promise<void> {
  const token = await services.tokenStorage.getToken().catch(services.reportError)
  await clearSession(services, 'userRequest')
  if (token) services.api.signOut(token).catch(services.reportError)
}

/** Rejects when the server did not confirm the deletion. Local data stays in both cases. */
export async function deleteAccount(services: SessionServices): Promise<void> {
  await services.api.deleteAccount()
  await clearSession(services, 'accountDeleted')
}

export async function clearSession(
  { tokenStorage, reportError }: SessionServices,
  signOutReason: SignOutReason,
): Promise<void> {
  useSessionStore.setState({ account: null, signOutReason })
  await tokenStorage.deleteToken().catch(reportError)
}
