import type { Unsubscribe } from '@/services/unsubscribe'
import { getAccount } from '@/store/state/sessionStore'
import { clearSession, type SessionServices } from '@/store/use-cases/session'

/** Signs out on a 401 response, and at startup unless both the account and its token exist. */
export function startSessionSync(services: SessionServices): Unsubscribe {
  clearIncompleteSession(services).catch(services.reportError)
  return services.api.subscribeToUnauthorized(async ({ rejectedToken, isAccountDeleted }) => {
    // A late response can belong to an earlier session.
    if (rejectedToken !== (await services.tokenStorage.getToken())) return
    await clearSession(services, isAccountDeleted ? 'accountDeleted' : 'invalidSession')
  })
}

/** iOS keeps the token after the app is deleted, and Android can lose the key that decrypts it. */
async function clearIncompleteSession(services: SessionServices): Promise<void> {
  const hasToken = (await services.tokenStorage.getToken()) !== null
  const hasAccount = getAccount() !== null
  if (hasToken && !hasAccount) await services.tokenStorage.deleteToken()
  if (hasAccount && !hasToken) await clearSession(services, 'invalidSession')
}
