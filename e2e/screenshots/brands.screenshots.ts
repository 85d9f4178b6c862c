import type { Page } from '@playwright/test'

import { buildBrand, buildSecondBrand } from '@test/factories'

import {
  captureScreen,
  expect,
  keepConfirmationsVisible,
  openApp,
  pressButton,
  PRO_ENTITLEMENT,
} from '../support'

const LONGEST_NAME =
  'The Old Market Square Sourdough Bakery, Pastry Kitchen and Coffee Roasting House'
const brands = [buildBrand(), buildSecondBrand({ name: LONGEST_NAME })]

async function openEditor(page: Page) {
  await openApp(page)
  await pressButton(page, /switch brand/)
  await pressButton(page, 'Edit brand')
  await expect(page.getByRole('heading', { name: 'Edit brand' })).toBeVisible()
}

captureScreen('brands-editor', openEditor)

captureScreen('brands-editor-errors', async (page) => {
  await openEditor(page)
  await page.getByRole('textbox', { name: 'Name' }).clear()
  await page.getByRole('textbox', { name: 'Who it’s for' }).fill('Busy parents. '.repeat(22))
  await page.getByRole('radio', { name: 'Custom…' }).click()
  await pressButton(page, 'Save brand')
  await expect(page.getByText('Enter your brand’s name.')).toBeVisible()
})

captureScreen('brands-language', async (page) => {
  await openEditor(page)
  await pressButton(page, /Write cards in/)
  await expect(page.getByRole('searchbox')).toBeVisible()
})

captureScreen('brands-language-unlisted', async (page) => {
  await openEditor(page)
  await pressButton(page, /Write cards in/)
  await page.getByRole('searchbox').fill('Sardinian')
})

captureScreen('brands-discard', async (page) => {
  await openEditor(page)
  await page.getByRole('textbox', { name: 'Name' }).fill('Luna Colour')
  await pressButton(page, 'Back')
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible()
})

captureScreen('brands-delete', async (page) => {
  await openEditor(page)
  await pressButton(page, 'Delete brand')
  await expect(page.getByRole('dialog', { name: /Delete/ })).toBeVisible()
})

captureScreen('brands-saved', async (page) => {
  await openEditor(page)
  await keepConfirmationsVisible(page)
  await pressButton(page, 'Save brand')
  await expect(page.getByText('Brand saved')).toBeVisible()
})

captureScreen('brands-switcher', async (page) => {
  await openApp(page, { brands, entitlement: PRO_ENTITLEMENT })
  await pressButton(page, /switch brand/)
  await expect(page.getByRole('dialog', { name: 'Your brands' })).toBeVisible()
})

captureScreen('brands-list-locked', async (page) => {
  await openApp(page, { brands })
  await pressButton(page, 'Settings')
  await pressButton(page, /^Brands/)
  await expect(page.getByRole('heading', { name: 'Brands' })).toBeVisible()
})
