import type { Page } from '@playwright/test'

import { buildBrand } from '@test/factories'

import {
  captureScreen,
  expect,
  openApp,
  openTab,
  pressButton,
  PRO_ENTITLEMENT,
  type AppOptions,
} from '../support'

async function openGallery(page: Page, options?: AppOptions) {
  await openApp(page, options)
  await openTab(page, 'Chat')
  await pressButton(page, 'Templates')
  await expect(page.getByRole('heading', { name: 'Templates' })).toBeVisible()
}

async function openFreeTemplate(page: Page) {
  await pressButton(page, /^Before and after, Free/)
  await expect(page.getByRole('dialog', { name: 'Before and after' })).toBeVisible()
}

captureScreen('templates-free', (page) => openGallery(page))

captureScreen('templates-pro', (page) =>
  openGallery(page, { brands: [buildBrand({ sector: 'other' })], entitlement: PRO_ENTITLEMENT }),
)

captureScreen('templates-on-home', async (page) => {
  await openApp(page, { cards: [], clips: [] })
  await page
    .getByRole('heading', { name: 'Start from a template' })
    .evaluate((heading) => heading.scrollIntoView())
})

captureScreen('templates-outline', async (page) => {
  await openGallery(page)
  await openFreeTemplate(page)
})

captureScreen('templates-offline', async (page) => {
  await openGallery(page, { fakes: { network: { isOnline: false } } })
  await openFreeTemplate(page)
})

captureScreen('templates-new-card', async (page) => {
  await openGallery(page)
  await openFreeTemplate(page)
  await pressButton(page, 'Start without AI')
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Before and after')
})
