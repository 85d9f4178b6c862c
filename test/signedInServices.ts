import { useSessionStore } from '@/store/state/sessionStore'

import { buildAccount, USER_ID } from './factories'
import { SESSION_TOKEN } from './fakes/apiServer'
import { createFakeServices } from './fakes/services'

/** Stores the fake server's user as the account, and returns services that hold its token. */
export function createSignedInServices() {
  const services = createFakeServices()
  services.tokenStorage.store.setState({ token: SESSION_TOKEN })
  useSessionStore.setState({ account: buildAccount({ userId: USER_ID }) })
  return services
}
