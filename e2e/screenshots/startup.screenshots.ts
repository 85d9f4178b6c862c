import type { Page } from '@playwright/test'

import { createSampleData } from '@dev/sampleData'

import { captureScreen, expect, openApp, pressButton } from '../support'

async function reloadWithStoredValue(page: Page, key: string, value: string) {
  await openApp(page)
  await page.addInitScript((entry) => localStorage.setItem(entry.key, entry.value), { key, value })
  await page.reload()
}

captureScreen('startup-unreadable-record', async (page) => {
  await reloadWithStoredValue(page, 'card:corrupt', '{"id":')
  await expect(page.getByText('1 saved item couldn’t be opened')).toBeVisible()
})

captureScreen('startup-unreadable-brand', async (page) => {
  const [brand] = createSampleData(new Date()).brands
  await reloadWithStoredValue(page, `brand:${brand.id}`, '{"id":')
  await expect(page.getByText(/its cards are under “Recovered brand”/)).toBeVisible()
})

captureScreen('startup-incomplete-restore', async (page) => {
  const restores = [{ exportedAt: '2027-01-02T09:00:00.000Z' }]
  await reloadWithStoredValue(page, 'incomplete-restores', JSON.stringify(restores))
  await expect(page.getByText('Your restore didn’t finish')).toBeVisible()
})

captureScreen('startup-newer-format', async (page) => {
  await reloadWithStoredValue(page, 'format-version', '3')
  await expect(page.getByRole('heading', { name: 'Update Hookline' })).toBeVisible()
})

captureScreen('startup-read-error', async (page) => {
  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('Storage is unavailable')
    }
  })
  await openApp(page)
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible()
})

captureScreen('startup-write-error', async (page) => {
  await openApp(page)
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible()
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage is full')
    }
  })
  await pressButton(page, 'New card')
  await expect(page.getByText('Your latest changes aren’t saved yet')).toBeVisible()
})
