import { act, screen } from '@testing-library/react-native'

import { setEntitlement } from '@/store/entitlementStore'
import { renderChat, submitPrompt } from '@test/chatActions'
import { buildQuota } from '@test/chatFactories'
import { buildAccount, buildProEntitlement } from '@test/factories'
import { openTab, pressButton, renderApp } from '@test/renderApp'

function renderMeter() {
  return renderApp({ account: buildAccount(), quota: buildQuota({ used: 1 }) })
}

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

it('follows a plan change before the server answers', async () => {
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
