import { act, screen } from '@testing-library/react-native'

import { getAccount } from '@/store/state/sessionStore'
import { enterLoginCode, submitEmail } from '@test/chatActions'
import { buildAccount } from '@test/factories'
import { buildErrorResponse } from '@test/fakes/apiServer'
import { advanceTime, navigateTo, pressButton, renderApp } from '@test/renderApp'

const UNAUTHORIZED_RESPONSE = buildErrorResponse(401, 'unauthorized')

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

describe('Delete account', () => {
  it('says that the result is unknown when the response is lost', async () => {
    const { api } = await renderSettings()
    api.server.disconnectOnce('/account')
    await pressButton('Delete account')
    await advanceTime(1000)

    await pressButton('Delete account')

    expect(await screen.findByText(/^We couldn’t confirm/)).toBeOnTheScreen()
  })
})
