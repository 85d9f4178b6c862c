import { act, screen } from '@testing-library/react-native'

import { setEntitlement } from '@/store/state/entitlementStore'
import { deleteAccount, signIn, signOut } from '@/store/state/sessionStore'
import { renderChat, submitPrompt } from '@test/chatActions'
import { buildAccount, buildProEntitlement, buildQuota, USER_ID } from '@test/factories'
import { buildJsonResponse, LOGIN_CODE, SESSION_TOKEN } from '@test/fakes/apiServer'
import { openTab, pressButton, renderApp } from '@test/renderApp'

function renderMeter() {
  return renderApp({ account: buildAccount(), quota: buildQuota({ used: 1 }) })
}

describe('remaining cards', () => {
  it('shows the free quota and its reset date before sign-in, without a request', async () => {
    const { api } = await renderApp()

    expect(screen.getByText('3 of 3 AI cards left this month')).toBeOnTheScreen()
    expect(screen.getByText('Resets on 1 February')).toBeOnTheScreen()
    expect(api.getQuota).not.toHaveBeenCalled()
  })

  it('opens the Paywall from Get more', async () => {
    await renderMeter()

    await pressButton('Get more')

    expect(await screen.findByRole('heading', { name: 'Hookline Pro' })).toBeOnTheScreen()
  })

  it('refreshes on foreground', async () => {
    const { api, lifecycle } = await renderMeter()
    api.server.setQuota(buildQuota({ used: 2 }))

    await act(async () => lifecycle.simulateForeground())

    expect(screen.getByText('1 of 3 AI cards left this month')).toBeOnTheScreen()
  })

  it('follows a plan change before the server responds', async () => {
    const { api } = await renderMeter()
    api.server.deferResponse('/quota')

    await act(async () => setEntitlement(buildProEntitlement({ plan: 'annual' })))

    expect(screen.getByText('100 of 100 AI cards left this month')).toBeOnTheScreen()
  })

  it('ignores a refresh that started before the latest generation', async () => {
    const { api, lifecycle } = await renderChat()
    const sendQuotaResponse = api.server.deferResponse('/quota')
    await act(async () => lifecycle.simulateForeground())
    await submitPrompt()

    await act(async () => sendQuotaResponse())
    await openTab('Home')

    expect(screen.getByText('2 of 3 AI cards left this month')).toBeOnTheScreen()
  })
})

describe('session changes', () => {
  const credentials = { email: 'luna@example.com', code: LOGIN_CODE }

  it('keeps the usage after sign-out', async () => {
    const services = await renderMeter()

    await act(() => signOut(services))

    expect(screen.getByText('2 of 3 AI cards left this month')).toBeOnTheScreen()
  })

  it('keeps the usage after the token expires', async () => {
    const { tokenStorage, lifecycle } = await renderMeter()
    await tokenStorage.setToken('expired-token')

    await act(async () => lifecycle.simulateForeground())

    expect(screen.getByText('2 of 3 AI cards left this month')).toBeOnTheScreen()
  })

  it('refreshes on sign-in', async () => {
    const services = await renderApp({ quota: buildQuota({ used: 1 }) })
    services.api.server.setQuota(buildQuota({ used: 2 }))

    await act(() => signIn(services, credentials))

    expect(await screen.findByText('1 of 3 AI cards left this month')).toBeOnTheScreen()
  })

  it.each([
    ['keeps the cached usage when the same', USER_ID, 2],
    ['discards the cached usage when another', 'other-user-id', 3],
  ])('%s user signs in', async (_description, userId, expectedCount) => {
    const services = await renderApp({ quota: buildQuota({ used: 1 }) })
    const session = { userId, sessionToken: SESSION_TOKEN }
    services.api.server.respondOnce('/auth/verify', buildJsonResponse(session))
    services.api.server.deferResponse('/quota')

    await act(() => signIn(services, credentials))

    expect(screen.getByText(`${expectedCount} of 3 AI cards left this month`)).toBeOnTheScreen()
  })

  it('discards the usage of a deleted account', async () => {
    const services = await renderMeter()

    await act(() => deleteAccount(services))

    expect(screen.getByText('3 of 3 AI cards left this month')).toBeOnTheScreen()
  })
})

describe('"as of" time', () => {
  it('is hidden after a successful refresh', async () => {
    await renderMeter()

    expect(screen.queryByText(/^As of/)).not.toBeOnTheScreen()
  })

  it('is shown offline', async () => {
    const { network } = await renderMeter()

    await act(async () => network.store.setState({ isOnline: false }))

    expect(screen.getByText('As of 9 Jan, 10:00')).toBeOnTheScreen()
  })

  it('is shown while signed out', async () => {
    await renderApp({ quota: buildQuota({ used: 1 }) })

    expect(screen.getByText('As of 9 Jan, 10:00')).toBeOnTheScreen()
  })

  it('is hidden when the cached period has ended', async () => {
    await renderApp({ quota: buildQuota({ periodStart: '2026-12-01', periodEnd: '2027-01-01' }) })

    expect(screen.queryByText(/^As of/)).not.toBeOnTheScreen()
  })

  it('is shown after a failed refresh', async () => {
    const { api, lifecycle } = await renderMeter()
    api.server.disconnectOnce('/quota')

    await act(async () => lifecycle.simulateForeground())

    expect(screen.getByText('As of 9 Jan, 10:00')).toBeOnTheScreen()
  })

  it('is shown when the clock is earlier than syncedAt', async () => {
    const { api, lifecycle } = await renderMeter()
    api.server.deferResponse('/quota')
    jest.setSystemTime(new Date(2027, 0, 5))

    await act(async () => lifecycle.simulateForeground())

    expect(screen.getByText('As of 9 Jan, 10:00')).toBeOnTheScreen()
  })
})
