import type { Page } from '@playwright/test'

import { captureScreen, expect, pressButton } from '../support'

async function continueToPanel(page: Page, title: RegExp) {
  await pressButton(page, 'Continue')
  await expect(page.getByRole('heading', { name: title })).toBeInViewport({ ratio: 1 })
}

captureScreen('onboarding-1-ideas', async (page) => {
  await page.goto('/')
  await expect(page.getByRole('heading', { name: /Never wonder/ })).toBeVisible()
})

captureScreen('onboarding-2-planning', async (page) => {
  await page.goto('/')
  await continueToPanel(page, /Shoot once/)
})

captureScreen('onboarding-3-filming', async (page) => {
  await page.goto('/')
  await continueToPanel(page, /Shoot once/)
  await continueToPanel(page, /Film it one/)
})

captureScreen('onboarding-4-create-brand', async (page) => {
  await page.goto('/')
  await pressButton(page, 'Skip')
  await expect(page.getByRole('heading', { name: 'Your brand' })).toBeVisible()
})
