import { act, screen } from '@testing-library/react-native'

import { findPaywall, renderChat, submitPrompt } from '@test/chatActions'
import { buildProEntitlement, buildQuota } from '@test/factories'
import { buildErrorResponse, buildRateLimitResponse, REPLY_TEXT } from '@test/fakes/apiServer'
import { navigateTo, openTab, pressButton } from '@test/renderApp'

const QUOTA_RESPONSE = buildErrorResponse(402, 'quota_exhausted')

describe('acceptance check 3: quota exhausted', () => {
  const quota = buildQuota({ used: 3 })

  it('opens the Paywall and sends no request', async () => {
    const { api } = await renderChat({ quota })

    await submitPrompt()

    expect(await findPaywall()).toBeOnTheScreen()
    expect(api.generateCards).not.toHaveBeenCalled()
  })

  it('keeps the prompt when the Paywall is closed', async () => {
    await renderChat({ quota })
    await submitPrompt('About red hair')

    await pressButton('Close')

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('About red hair')
  })

  it('asks for sign-in instead after signing out', async () => {
    await renderChat({ quota })
    await navigateTo('Settings')
    await pressButton('Sign out')
    await pressButton('Back')

    await submitPrompt()

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen()
  })

  it('sends the prompt after a purchase', async () => {
    await renderChat({ quota })
    await submitPrompt()

    await pressButton(/^Start .*free trial/)
    await pressButton('Continue')

    expect(await screen.findByText(REPLY_TEXT)).toBeOnTheScreen()
  })
})

describe('limits on the free plan', () => {
  it.each([
    [402, QUOTA_RESPONSE],
    [429, buildRateLimitResponse(60)],
  ])('opens the Paywall on a %i', async (_status, response) => {
    const { api } = await renderChat()
    api.server.respondOnce('/generate', response)

    await submitPrompt()

    expect(await findPaywall()).toBeOnTheScreen()
  })

  it('does not open the Paywall over another screen', async () => {
    const { api } = await renderChat()
    const sendResponse = api.server.deferResponse('/generate', QUOTA_RESPONSE)
    await submitPrompt()
    await openTab('Library')

    await act(async () => sendResponse())

    expect(screen.queryByRole('heading', { name: 'Hookline Pro' })).not.toBeOnTheScreen()
  })

  it('sends despite a cached zero from a period that has ended', async () => {
    const { api } = await renderChat({ quota: buildQuota({ used: 3 }) })
    jest.setSystemTime(new Date(2027, 1, 1, 8))

    await submitPrompt()

    expect(api.generateCards).toHaveBeenCalledTimes(1)
  })
})

describe('limits on Pro', () => {
  const entitlement = buildProEntitlement()

  it('shows the renewal date at zero quota and sends no request', async () => {
    const quota = buildQuota({ plan: 'monthly', used: 50 })
    const { api } = await renderChat({ entitlement, quota })

    await submitPrompt()

    expect(screen.getByText(/They reset on 16 January/)).toBeOnTheScreen()
    expect(api.generateCards).not.toHaveBeenCalled()
  })

  it('promises no renewal when the plan ends first', async () => {
    const quota = buildQuota({ plan: 'monthly', used: 50 })
    await renderChat({ entitlement: { ...entitlement, willRenew: false }, quota })

    await submitPrompt()

    expect(screen.getByText(/^Pro ends on 16 January\. You can/)).toBeOnTheScreen()
  })

  it('shows the renewal date on a 402', async () => {
    const { api } = await renderChat({ entitlement })
    api.server.respondOnce('/generate', QUOTA_RESPONSE)

    await submitPrompt()

    expect(await screen.findByText(/They reset on 16 January/)).toBeOnTheScreen()
  })

  it('says when to try again on a 429', async () => {
    const { api } = await renderChat({ entitlement })
    api.server.respondOnce('/generate', buildRateLimitResponse(270))

    await submitPrompt()

    expect(await screen.findByRole('alert', { name: /Try again at 10:05/ })).toBeOnTheScreen()
  })
})
