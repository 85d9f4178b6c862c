import { screen } from '@testing-library/react-native'

import { enterLoginCode, renderChat, submitEmail, submitPrompt } from '@test/chatActions'
import {
  buildErrorResponse,
  buildRateLimitResponse,
  REPLY_TEXT,
  SESSION_TOKEN,
} from '@test/fakes/apiServer'
import { advanceTime, navigateTo, pressButton, restartApp } from '@test/renderApp'

/** Sends a prompt as a signed-out user, which opens the sign-in screen. */
async function renderSignIn() {
  const services = await renderChat({ account: null })
  await submitPrompt('About red hair')
  return services
}

describe('pending prompt', () => {
  it('is sent once sign-in succeeds', async () => {
    await renderSignIn()

    await submitEmail()
    await enterLoginCode()

    expect(await screen.findByText(REPLY_TEXT)).toBeOnTheScreen()
  })

  it('stays in the input when sign-in is cancelled', async () => {
    await renderSignIn()

    await pressButton('Back')

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('About red hair')
  })

  it('is not sent by a later, unrelated sign-in', async () => {
    const { api } = await renderSignIn()
    await pressButton('Back')
    await navigateTo('SignIn')

    await submitEmail()
    await enterLoginCode()

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen()
    expect(api.generateCards).not.toHaveBeenCalled()
  })
})

describe('401 response', () => {
  it('asks for sign-in', async () => {
    const { tokenStorage } = await renderChat()
    await tokenStorage.setToken('revoked-token')

    await submitPrompt()

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen()
  })

  it('deletes the session token', async () => {
    const { tokenStorage } = await renderChat()
    await tokenStorage.setToken('revoked-token')

    await submitPrompt()

    await screen.findByLabelText('Email')
    expect(await tokenStorage.getToken()).toBeNull()
  })

  it('says that the session has expired', async () => {
    const { tokenStorage } = await renderChat()
    await tokenStorage.setToken('revoked-token')

    await submitPrompt()

    expect(await screen.findByText(/Your sign-in has expired/)).toBeOnTheScreen()
  })

  it('sends the prompt again after sign-in', async () => {
    const { tokenStorage } = await renderChat()
    await tokenStorage.setToken('revoked-token')
    await submitPrompt()

    await submitEmail()
    await enterLoginCode()

    expect(await screen.findByText(REPLY_TEXT)).toBeOnTheScreen()
  })
})

describe('email step', () => {
  it('rejects an invalid address without a request', async () => {
    const { api } = await renderSignIn()

    await submitEmail('luna@example')

    expect(await screen.findByRole('alert', { name: /Enter an address like/ })).toBeOnTheScreen()
    expect(api.requestCode).not.toHaveBeenCalled()
  })

  it('says when to try again on a 429', async () => {
    const { api } = await renderSignIn()
    api.server.respondOnce('/auth/request-code', buildRateLimitResponse(870))

    await submitEmail()

    expect(await screen.findByRole('alert', { name: /Try again at 10:15/ })).toBeOnTheScreen()
  })

  it('keeps the address for correction on Change email', async () => {
    await renderSignIn()
    await submitEmail('lnua@example.com')

    await pressButton('Change email')

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('lnua@example.com')
  })
})

describe('code step', () => {
  async function renderCodeStep() {
    const services = await renderSignIn()
    await submitEmail()
    await screen.findByLabelText('6-digit code')
    return services
  }

  it('is resumed after Back', async () => {
    await renderCodeStep()
    await pressButton('Back')

    await navigateTo('SignIn')

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen()
  })

  it('keeps only the address once the code has expired', async () => {
    await renderCodeStep()
    await pressButton('Back')
    jest.setSystemTime(Date.now() + 600_000)

    await navigateTo('SignIn')

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('luna@example.com')
  })

  it('accepts a pasted code with spaces', async () => {
    await renderCodeStep()

    await enterLoginCode(' 123 456 ')

    expect(await screen.findByText(REPLY_TEXT)).toBeOnTheScreen()
  })

  it('replaces typed digits with a pasted code', async () => {
    await renderCodeStep()
    await enterLoginCode('12')

    await enterLoginCode('12123456')

    expect(await screen.findByText(REPLY_TEXT)).toBeOnTheScreen()
  })

  it('stores the token only in secure storage', async () => {
    const services = await renderCodeStep()

    await enterLoginCode()
    await restartApp(services)

    expect(await services.tokenStorage.getToken()).toBe(SESSION_TOKEN)
    expect([...services.storage.values.values()].join()).not.toContain(SESSION_TOKEN)
  })

  it('shows an error for a wrong code', async () => {
    await renderCodeStep()

    await enterLoginCode('000000')

    expect(await screen.findByRole('alert', { name: /isn’t right/ })).toBeOnTheScreen()
  })

  it('clears a wrong code', async () => {
    await renderCodeStep()

    await enterLoginCode('000000')

    await screen.findByRole('alert')
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('')
  })

  it('offers Resend at once for an expired code', async () => {
    const { api } = await renderCodeStep()
    api.server.respondOnce('/auth/verify', buildErrorResponse(400, 'code_expired'))

    await enterLoginCode()

    expect(await screen.findByRole('alert', { name: /has expired/ })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled()
  })

  it('resends the code after 30 seconds', async () => {
    const { api } = await renderCodeStep()
    await advanceTime(30_000)

    await pressButton('Resend code')

    expect(api.requestCode).toHaveBeenCalledTimes(2)
  })

  it('restarts the countdown after a resend', async () => {
    await renderCodeStep()
    await advanceTime(30_000)

    await pressButton('Resend code')

    expect(await screen.findByText('Resend in 0:30')).toBeOnTheScreen()
  })

  it('retries the same code after a network error', async () => {
    const { api } = await renderCodeStep()
    api.server.disconnectOnce('/auth/verify')
    await enterLoginCode()

    await pressButton('Retry')

    expect(await screen.findByText(REPLY_TEXT)).toBeOnTheScreen()
  })
})
