import { createFakeTokenStorage } from '@dev/fakes/tokenStorage'
import { buildAccount } from '@test/factories'
import { createFakeApiClient } from '@test/fakes/apiClient'
import { SESSION_TOKEN } from '@test/fakes/apiServer'

import {
  deleteAccount,
  getAccount,
  signOut,
  startSessionSync,
  useSessionStore,
} from './sessionStore'

function createSignedInServices() {
  const tokenStorage = createFakeTokenStorage()
  tokenStorage.store.setState({ token: SESSION_TOKEN })
  useSessionStore.setState({ account: buildAccount() })
  return { api: createFakeApiClient(tokenStorage), tokenStorage, reportError: jest.fn() }
}

describe('signOut', () => {
  it('revokes the session and deletes its token', async () => {
    const services = createSignedInServices()

    await signOut(services)

    expect(services.api.signOut).toHaveBeenCalledTimes(1)
    expect(await services.tokenStorage.getToken()).toBeNull()
  })

  it('signs out when the server cannot be reached', async () => {
    const services = createSignedInServices()
    services.api.server.disconnectOnce('/auth/sign-out')

    await signOut(services)

    expect(getAccount()).toBeNull()
  })
})

describe('deleteAccount', () => {
  it('signs out once the server has erased the account', async () => {
    await deleteAccount(createSignedInServices())

    expect(getAccount()).toBeNull()
  })

  it('rejects and stays signed in when the request fails', async () => {
    const services = createSignedInServices()
    services.api.server.disconnectOnce('/account')

    await expect(deleteAccount(services)).rejects.toMatchObject({ code: 'network_error' })

    expect(getAccount()).not.toBeNull()
  })
})

describe('startSessionSync', () => {
  it('deletes a token that has no account', async () => {
    const services = createSignedInServices()
    useSessionStore.setState({ account: null })

    startSessionSync(services)
    await jest.runAllTimersAsync()

    expect(await services.tokenStorage.getToken()).toBeNull()
  })

  it('signs out an account that has no token', async () => {
    const services = createSignedInServices()
    await services.tokenStorage.deleteToken()

    startSessionSync(services)
    await jest.runAllTimersAsync()

    expect(getAccount()).toBeNull()
  })

  it('keeps the account when secure storage cannot be read', async () => {
    const services = createSignedInServices()
    jest.spyOn(services.tokenStorage, 'getToken').mockRejectedValue(new Error('Keychain is locked'))

    startSessionSync(services)
    await jest.runAllTimersAsync()

    expect(getAccount()).not.toBeNull()
  })
})
