import { USER_ID } from '@test/factories'
import { LOGIN_CODE, SESSION_TOKEN } from '@test/fakes/apiServer'
import { createFakeServices } from '@test/fakes/services'
import { createSignedInServices } from '@test/signedInServices'

import {
  deleteAccount,
  getAccount,
  signIn,
  signOut,
  startSessionSync,
  useSessionStore,
} from './sessionStore'

describe('signIn', () => {
  const credentials = { email: 'luna@example.com', code: LOGIN_CODE }

  it('stores the account', async () => {
    await signIn(createFakeServices(), credentials)

    expect(getAccount()).toMatchObject({ userId: USER_ID, email: 'luna@example.com' })
  })

  it('stores the session token', async () => {
    const services = createFakeServices()

    await signIn(services, credentials)

    expect(await services.tokenStorage.getToken()).toBe(SESSION_TOKEN)
  })

  it('rejects without an account when the token cannot be stored', async () => {
    const services = createFakeServices()
    jest.spyOn(services.tokenStorage, 'setToken').mockRejectedValue(new Error('Keychain is locked'))

    await expect(signIn(services, credentials)).rejects.toThrow('Keychain is locked')

    expect(getAccount()).toBeNull()
  })
})

describe('signOut', () => {
  it('revokes the session on the server', async () => {
    const services = createSignedInServices()

    await signOut(services)

    expect(services.api.signOut).toHaveBeenCalledTimes(1)
  })

  it('deletes the session token', async () => {
    const services = createSignedInServices()

    await signOut(services)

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
