import { readFile } from 'node:fs/promises'

import type { Page } from '@playwright/test'

import { KEY_PREFIXES } from '@/store/storage/storageKeys'

import { expect, keepConfirmationsVisible, openApp, pressButton, test } from './support'
import { pickBackupFile } from './support/backup'

async function readStoredRecords(page: Page) {
  const entries = await page.evaluate(() => Object.entries<string>(localStorage))
  return Object.fromEntries(
    entries
      .filter(([key]) => Object.values(KEY_PREFIXES).some((prefix) => key.startsWith(prefix)))
      .map(([key, value]) => [key, JSON.parse(value)]),
  )
}

async function downloadBackup(page: Page) {
  const downloadPromise = page.waitForEvent('download')
  await pressButton(page, /^Export all data/)
  const download = await downloadPromise
  return readFile(await download.path(), 'utf8')
}

async function deleteAllData(page: Page) {
  await pressButton(page, 'Delete all data')
  await pressButton(page, 'Delete everything')
  await expect.poll(() => readStoredRecords(page)).toEqual({})
}

test('a downloaded backup restores every record after Delete all data', async ({ page }) => {
  await openApp(page)
  await pressButton(page, 'Settings')
  const expectedRecords = await readStoredRecords(page)
  const backupText = await downloadBackup(page)
  await deleteAllData(page)
  await keepConfirmationsVisible(page)

  await pickBackupFile(page, backupText)
  await pressButton(page, 'Restore')

  await expect(page.getByText('Backup restored')).toBeVisible()
  expect(await readStoredRecords(page)).toEqual(expectedRecords)
})
