import type { Page } from '@playwright/test'

import { createUniqueEmail, openApp, openTab, pressButton, TEST_LOGIN_CODE } from './support'

export async function openChat(page: Page, options?: Parameters<typeof openApp>[1]): Promise<void> {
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

export async function submitEmail(page: Page, email = createUniqueEmail()): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email)
  await pressButton(page, 'Send code')
}

export async function enterLoginCode(page: Page, code = TEST_LOGIN_CODE): Promise<void> {
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code)
}
