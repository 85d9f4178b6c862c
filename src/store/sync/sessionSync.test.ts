import { getAccount, useSessionStore } from '@/store/state/sessionStore'
import { createSignedInServices } from '@test/signedInServices'

import { startSessionSync } from './sessionSync'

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
