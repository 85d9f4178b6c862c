import type { Page } from '@playwright/test'

import { captureScreen, openApp, pressButton } from '../support'
import {
  enterLoginCode,
  openChat,
  setFailureMode,
  submitEmail,
  submitPrompt,
} from '../support/chat'

async function openSignIn(page: Page) {
  await openChat(page)
  await submitPrompt(page)
  await page.getByRole('textbox', { name: 'Email' }).waitFor()
}

captureScreen('auth-email', openSignIn)

captureScreen('auth-email-invalid', async (page) => {
  await openSignIn(page)
  await submitEmail(page, 'luna@example')
  await page.getByRole('alert').waitFor()
})

captureScreen('auth-session-expired', async (page) => {
  await openChat(page, { isSignedIn: true })
  await setFailureMode(page, 'unauthorized')
  await submitPrompt(page)
  await page.getByText('Sign in again').waitFor()
})

captureScreen('auth-code', async (page) => {
  await openSignIn(page)
  await submitEmail(page)
  await enterLoginCode(page, '407')
})

captureScreen('auth-code-wrong', async (page) => {
  await openSignIn(page)
  await submitEmail(page)
  await enterLoginCode(page, '407912')
  await page.getByRole('alert').waitFor()
})

captureScreen('auth-offline', async (page) => {
  await openApp(page, { fakes: { network: { isOnline: false } } })
  await pressButton(page, 'Settings')
  await pressButton(page, /^Sign in/)
  await page.getByText('Reconnect to sign in').waitFor()
})
