import type { Page } from '@playwright/test'

import type { FakeBillingState } from '@dev/fakes/billing'
import { NOW } from '@test/clock'
import { buildQuota } from '@test/factories'

import { captureScreen, openApp, pressButton } from '../support'

async function openPaywall(page: Page, billing: Partial<FakeBillingState> = {}, isOnline = true) {
  await openApp(page, { fakes: { billing, network: { isOnline } } })
  await pressButton(page, 'Get more')
}

captureScreen('paywall-upgrade', async (page) => {
  await openPaywall(page)
  await page.getByRole('radio', { name: /^Monthly/ }).click()
})

captureScreen('paywall-feature-annual', async (page) => {
  await openApp(page, { fakes: { billing: { isTrialUsed: true } } })
  await pressButton(page, 'Stats')
  await pressButton(page, 'Unlock with Pro')
  await page.getByRole('radio', { name: /^Annual/ }).click()
})

captureScreen('paywall-quota', async (page) => {
  await page.clock.install({ time: NOW })
  await openApp(page, {
    isSignedIn: true,
    quota: buildQuota({ used: 3 }),
    fakes: { network: { isOnline: false } },
  })
  await pressButton(page, 'Get more')
  await page.getByText('No free AI cards left').waitFor()
  await page.getByRole('radio', { name: /^Monthly/ }).click()
})

captureScreen('paywall-loading', async (page) => {
  await openPaywall(page, { storeStatus: 'unresponsive' })
  await page.getByText('Getting prices').waitFor()
})

captureScreen('paywall-error', async (page) => {
  await openPaywall(page, { storeStatus: 'unreachable' })
  await page.getByText('Prices didn’t load').waitFor()
})

captureScreen('paywall-offline', async (page) => {
  await openPaywall(page, { storeStatus: 'unreachable' }, false)
  await page.getByRole('button', { name: 'Retry' }).waitFor()
})

captureScreen('paywall-unavailable', async (page) => {
  await openPaywall(page, { storeStatus: 'noProducts' })
  await page.getByText('Subscriptions are unavailable').waitFor()
})

captureScreen('paywall-cancelled', async (page) => {
  await openPaywall(page, { purchaseOutcome: 'cancelled' })
  await pressButton(page, 'Start 7-day free trial')
  await page.getByText('Purchase cancelled').waitFor()
})

captureScreen('paywall-failed', async (page) => {
  await openPaywall(page, { purchaseOutcome: 'failed' })
  await pressButton(page, 'Start 7-day free trial')
  await page.getByText('The purchase didn’t go through').waitFor()
})

captureScreen('paywall-nothing-to-restore', async (page) => {
  await openPaywall(page)
  await pressButton(page, 'Restore purchases')
  await page.getByText('No active subscription found').waitFor()
})

captureScreen('paywall-success', async (page) => {
  await openPaywall(page)
  await pressButton(page, 'Start 7-day free trial')
  await page.getByText('You’re on Pro').waitFor()
})

captureScreen('paywall-terms', async (page) => {
  await openPaywall(page)
  await pressButton(page, 'Terms')
  await page.getByRole('dialog').waitFor()
})
