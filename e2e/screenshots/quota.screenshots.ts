import type { Page } from '@playwright/test'
import { addDays } from 'date-fns/addDays'

import type { QuotaState } from '@/domain/chat/quota'
import { toDayKey } from '@/domain/dates'
import { buildQuota } from '@test/factories'

import { captureScreen, openApp, PRO_ENTITLEMENT } from '../support'

const OFFLINE_SESSION = { isSignedIn: true, fakes: { network: { isOnline: false } } }

/** A quota whose period is current by the real clock. */
function buildCurrentQuota(overrides: Partial<QuotaState>): QuotaState {
  const now = new Date()
  return buildQuota({
    periodEnd: toDayKey(addDays(now, 20)),
    syncedAt: now.toISOString(),
    ...overrides,
  })
}

async function scrollToMeter(page: Page): Promise<void> {
  await page.getByText('As of').evaluate((element) => element.scrollIntoView({ block: 'center' }))
}

captureScreen('quota-exhausted-offline', async (page) => {
  await openApp(page, { ...OFFLINE_SESSION, quota: buildCurrentQuota({ used: 3 }) })
  await scrollToMeter(page)
})

captureScreen('quota-pro-offline', async (page) => {
  const quota = buildCurrentQuota({ plan: 'monthly', used: 18 })
  await openApp(page, { ...OFFLINE_SESSION, entitlement: PRO_ENTITLEMENT, quota })
  await scrollToMeter(page)
})
