import type { Page } from '@playwright/test'

import { captureScreen, openApp, pressButton, PRO_ENTITLEMENT, type AppOptions } from '../support'

async function openStats(page: Page, options?: AppOptions) {
  await openApp(page, options)
  await pressButton(page, 'Stats')
  await page.getByRole('heading', { name: 'Stats' }).waitFor()
}

captureScreen('stats-pro', (page) => openStats(page, { entitlement: PRO_ENTITLEMENT }))

captureScreen('stats-pro-end', async (page) => {
  await openStats(page, { entitlement: PRO_ENTITLEMENT })
  await page.getByRole('img').last().scrollIntoViewIfNeeded()
})

captureScreen('stats-free', (page) => openStats(page))

captureScreen('stats-empty', (page) => openStats(page, { cards: [], clips: [], messages: [] }))
