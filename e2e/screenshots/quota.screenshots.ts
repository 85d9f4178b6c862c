import type { Page } from '@playwright/test'
import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { startOfMonth } from 'date-fns/startOfMonth'

import type { QuotaState } from '@/domain/chat/quota'
import { toDayKey } from '@/domain/dates'
import { buildQuota } from '@test/factories'

import { captureScreen, openApp, PRO_ENTITLEMENT } from '../support'

const OFFLINE_SESSION = { isSignedIn: true, fakes: { network: { isOnline: false } } }

/** A quota whose period is current by the real clock. */
function buildCurrentQuota(periodEnd: Date, overrides: Partial<QuotaState>) {
  return buildQuota({
    periodEnd: toDayKey(periodEnd),
    syncedAt: new Date().toISOString(),
    ...overrides,
  })
}

async function scrollToMeter(page: Page) {
  await page.getByText('As of').evaluate((element) => element.scrollIntoView({ block: 'center' }))
}

captureScreen('quota-exhausted-offline', async (page) => {
  const quota = buildCurrentQuota(startOfMonth(addMonths(new Date(), 1)), { used: 3 })
  await openApp(page, { ...OFFLINE_SESSION, quota })
  await scrollToMeter(page)
})

captureScreen('quota-pro-offline', async (page) => {
  const quota = buildCurrentQuota(addDays(new Date(), 20), { plan: 'monthly', used: 18 })
  await openApp(page, { ...OFFLINE_SESSION, entitlement: PRO_ENTITLEMENT, quota })
  await scrollToMeter(page)
})
