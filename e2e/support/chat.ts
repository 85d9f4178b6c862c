import type { Page } from '@playwright/test'

import { openTab, pressButton } from './actions'
import { createUniqueEmail, openApp, TEST_LOGIN_CODE, type AppOptions } from './openApp'

export async function openChat(page: Page, options?: AppOptions): Promise<void> {
  await openApp(page, options)
  await openTab(page, 'Chat')
}

export async function submitPrompt(
  page: Page,
  text = 'Clients keep asking why their colour fades so fast',
): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text)
  await pressButton(page, 'Send')
}

/** Makes the dev server fail each generation. */
export async function setFailureMode(page: Page, failureMode: string): Promise<void> {
  await page.route('**/generate', (route) =>
    route.continue({ headers: { ...route.request().headers(), 'x-failure-mode': failureMode } }),
  )
}

/** Leaves each generation pending. */
export async function holdGenerationRequests(page: Page): Promise<void> {
  await page.route('**/generate', () => undefined)
}

export async function submitEmail(page: Page, email = createUniqueEmail()): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email)
  await pressButton(page, 'Send code')
}

export async function enterLoginCode(page: Page, code = TEST_LOGIN_CODE): Promise<void> {
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code)
}
