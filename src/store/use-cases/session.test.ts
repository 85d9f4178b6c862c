import { getAccount } from '@/store/state/sessionStore'
import { USER_ID } from '@test/factories'
import { LOGIN_CODE, SESSION_TOKEN } from '@test/fakes/apiServer'
import { createFakeServices } from '@test/fakes/services'
import { createSignedInServices } from '@test/signedInServices'

import { deleteAccount, signIn, signOut } from './session'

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
  it('authenticates the revocation with the deleted token', async () => {
    const services = createSignedInServices()

    await signOut(services)

    await expect(services.api.signOut.mock.results[0]?.value).resolves.toBeUndefined()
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
