import { act, screen } from '@testing-library/react-native'

import { setEntitlement } from '@/store/state/entitlementStore'
import { deleteAccount, signIn, signOut } from '@/store/use-cases/session'
import { renderChat, submitPrompt } from '@test/chatActions'
import { buildAccount, buildProEntitlement, buildQuota } from '@test/factories'
import { LOGIN_CODE } from '@test/fakes/apiServer'
import { advanceTime, openTab, pressButton, renderApp } from '@test/renderApp'

function renderMeter() {
  return renderApp({ account: buildAccount(), quota: buildQuota({ used: 1 }) })
}

describe('remaining cards', () => {
  it('shows the free quota before sign-in', async () => {
    await renderApp()

    expect(screen.getByText('3 of 3 AI cards left this month')).toBeOnTheScreen()
    expect(screen.getByText('Resets 1 Feb')).toBeOnTheScreen()
  })

  it('does not label the reset date of Pro as a subscription renewal', async () => {
    await renderApp({ entitlement: buildProEntitlement() })

    expect(screen.getByText(/^Resets \d+ (Jan|Feb)$/)).toBeOnTheScreen()
  })

  it('sends no request before sign-in', async () => {
    const { api } = await renderApp()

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
    api.server.setQuota(buildQuota({ used: 1 }))
    await submitPrompt()

    await act(async () => sendQuotaResponse())
    await openTab('Home')

    expect(screen.getByText('2 of 3 AI cards left this month')).toBeOnTheScreen()
  })
})

describe('a plan that ends', () => {
  const trial = buildProEntitlement({ expiresAt: '2027-01-09T09:01:00.000Z', willRenew: false })

  it('shows the earlier free usage again, also offline', async () => {
    const { network } = await renderApp({ account: buildAccount(), quota: buildQuota({ used: 3 }) })
    await act(async () => setEntitlement(trial))
    await act(async () => network.store.setState({ isOnline: false }))

    await advanceTime(60_000)

    expect(screen.getByText('0 of 3 AI cards left this month')).toBeOnTheScreen()
  })

  it('requests the free quota', async () => {
    const { api } = await renderApp({ account: buildAccount(), entitlement: trial })
    api.server.setQuota(buildQuota({ used: 3 }))

    await advanceTime(60_000)

    expect(screen.getByText('0 of 3 AI cards left this month')).toBeOnTheScreen()
  })

  it('shows the end date instead of a renewal date', async () => {
    await renderApp({ entitlement: buildProEntitlement({ willRenew: false }) })

    expect(screen.getByText('Pro ends 16 Jan')).toBeOnTheScreen()
  })
})

describe('session changes', () => {
  const credentials = { email: 'luna@example.com', code: LOGIN_CODE }

  it('discards the usage on sign-out', async () => {
    const services = await renderMeter()

    await act(() => signOut(services))

    expect(screen.getByText('3 of 3 AI cards left this month')).toBeOnTheScreen()
  })

  it('refreshes on sign-in', async () => {
    const services = await renderApp({ quota: buildQuota({ used: 1 }) })
    services.api.server.setQuota(buildQuota({ used: 2 }))

    await act(() => signIn(services, credentials))

    expect(await screen.findByText('1 of 3 AI cards left this month')).toBeOnTheScreen()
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

  it('is hidden when the cached period has ended', async () => {
    const quota = buildQuota({ periodStart: '2026-12-01', periodEnd: '2027-01-01' })
    const { network } = await renderApp({ account: buildAccount(), quota })

    await act(async () => network.store.setState({ isOnline: false }))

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
