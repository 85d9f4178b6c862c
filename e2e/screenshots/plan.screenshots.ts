import type { Page } from '@playwright/test'

import { captureScreen, expect, openTab, pressButton } from '../support'
import { createBacklog, openAppAtFixedTime, openPlanSheet, selectDay } from '../support/planning'

async function planBacklog(page: Page) {
  await openAppAtFixedTime(page, { cards: createBacklog(12), clips: [] })
  await openPlanSheet(page)
}

async function openShootMenu(page: Page) {
  await openAppAtFixedTime(page)
  await openTab(page, 'Calendar')
  await selectDay(page, '12 January')
  await pressButton(page, 'More: shoot at 09:00')
}

captureScreen('plan-sheet', planBacklog)

captureScreen('plan-shoot-only', async (page) => {
  await planBacklog(page)
  await pressButton(page, 'Skip posting days')
})

captureScreen('plan-start-day', async (page) => {
  await planBacklog(page)
  await pressButton(page, /^Starting/)
})

captureScreen('plan-two-brands', async (page) => {
  await openAppAtFixedTime(page)
  await openPlanSheet(page)
})

captureScreen('plan-shoot-menu', openShootMenu)

captureScreen('plan-move-shoot', async (page) => {
  await openShootMenu(page)
  await pressButton(page, 'Move shoot')
  await selectDay(page, '19 January')
  await expect(page.getByRole('checkbox', { name: /posting dates too/ })).toBeVisible()
})
