import type { Page } from '@playwright/test'

import { captureScreen, openApp, pressButton, PRO_ENTITLEMENT, type AppOptions } from '../support'

async function openSettings(page: Page, options?: AppOptions) {
  await openApp(page, options)
  await pressButton(page, 'Settings')
  await page.getByRole('heading', { name: 'Settings' }).waitFor()
}

captureScreen('settings-free', (page) => openSettings(page))

captureScreen('settings-pro', (page) => openSettings(page, { entitlement: PRO_ENTITLEMENT }))

captureScreen('settings-account', async (page) => {
  await openSettings(page, { isSignedIn: true })
  await page.getByText('Version').scrollIntoViewIfNeeded()
})

captureScreen('settings-reminder', async (page) => {
  await openSettings(page)
  await pressButton(page, /^Default reminder/)
})

captureScreen('settings-appearance', async (page) => {
  await openSettings(page)
  await pressButton(page, /^Appearance/)
})

captureScreen('settings-delete-account-error', async (page) => {
  await page.route('**/account', (route) => route.abort())
  await openSettings(page, { isSignedIn: true })
  await pressButton(page, 'Delete account')
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click()
  await page.getByRole('button', { name: 'Retry' }).waitFor()
})

captureScreen('settings-delete-all-data', async (page) => {
  await openSettings(page)
  await pressButton(page, 'Delete all data')
})

captureScreen('settings-widget-pro', async (page) => {
  await openSettings(page, { entitlement: PRO_ENTITLEMENT })
  await pressButton(page, 'Widget')
})

captureScreen('settings-widget-free', async (page) => {
  await openSettings(page)
  await pressButton(page, 'Widget')
})

captureScreen('settings-privacy', async (page) => {
  await openSettings(page)
  await pressButton(page, 'What leaves your phone')
})
