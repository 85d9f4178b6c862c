import { act, screen } from '@testing-library/react-native'

import { getAccount } from '@/store/state/sessionStore'
import { enterLoginCode, submitEmail } from '@test/chatActions'
import { buildAccount } from '@test/factories'
import { buildErrorResponse, buildJsonResponse } from '@test/fakes/apiServer'
import { advanceTime, navigateTo, pressButton, renderApp, restartApp } from '@test/renderApp'

const UNAUTHORIZED_RESPONSE = buildErrorResponse(401, 'unauthorized')
const ACCOUNT_DELETED_RESPONSE = buildJsonResponse(
  { error: { code: 'unauthorized', message: 'unauthorized', isAccountDeleted: true } },
  401,
)

async function renderSettings() {
  const services = await renderApp({ account: buildAccount() })
  await navigateTo('Settings')
  return services
}

describe('Sign out', () => {
  it('takes effect before the server responds', async () => {
    const { api } = await renderSettings()
    api.server.deferResponse('/auth/sign-out')

    await pressButton('Sign out')

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
  })

  it('keeps the next session when the previous one receives a late 401', async () => {
    const { api, lifecycle, tokenStorage } = await renderSettings()
    await tokenStorage.setToken('previous-token')
    const sendResponse = api.server.deferResponse('/quota', UNAUTHORIZED_RESPONSE)
    await act(async () => lifecycle.simulateForeground())
    await pressButton('Sign out')
    await navigateTo('SignIn')
    await submitEmail()
    await enterLoginCode()

    await act(async () => sendResponse())

    expect(getAccount()).not.toBeNull()
  })
})

describe('Delete account, when its response is lost', () => {
  async function deleteAccountWithoutResponse() {
    const services = await renderSettings()
    services.api.server.disconnectOnce('/account')
    await pressButton('Delete account')
    await advanceTime(1000)
    await pressButton('Delete account')
    return services
  }

  it('says that the result is unknown', async () => {
    await deleteAccountWithoutResponse()

    expect(await screen.findByText(/^We couldn’t confirm/)).toBeOnTheScreen()
  })

  it('says that the account was deleted when a quota refresh confirms it', async () => {
    const { api, lifecycle } = await deleteAccountWithoutResponse()
    api.server.respondOnce('/quota', ACCOUNT_DELETED_RESPONSE)

    await act(async () => lifecycle.simulateForeground())

    expect(await screen.findByText('Account deleted')).toBeOnTheScreen()
  })

  it('says that the account was deleted after a restart', async () => {
    const services = await deleteAccountWithoutResponse()
    services.api.server.respondOnce('/quota', ACCOUNT_DELETED_RESPONSE)

    await restartApp(services)

    expect(await screen.findByText('Account deleted')).toBeOnTheScreen()
  })
})
