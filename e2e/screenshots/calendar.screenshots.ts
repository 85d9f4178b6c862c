import type { Page } from '@playwright/test'

import { buildBrand, buildScheduledCard, buildSecondBrand } from '@test/factories'

import { captureScreen, expect, openTab, pressButton, type AppOptions } from '../support'
import { openAppAtFixedTime, selectDay } from '../support/planning'

const TWO_BRAND_DATA = {
  brands: [buildBrand(), buildSecondBrand()],
  cards: [
    buildScheduledCard('2027-01-09T14:00', {
      id: '00000000-0000-4000-8000-0000000000a1',
      reminderOffsetMin: 60,
    }),
    buildScheduledCard('2027-01-09T16:30', {
      id: '00000000-0000-4000-8000-0000000000a2',
      brandId: buildSecondBrand().id,
      title: 'The first loaf of the day',
      hook: 'This is what five in the morning smells like.',
    }),
  ],
  clips: [],
  messages: [],
}

async function openCalendar(page: Page, options?: AppOptions) {
  await openAppAtFixedTime(page, {
    fakes: { permissions: { notifications: 'granted' } },
    ...options,
  })
  await openTab(page, 'Calendar')
  await expect(page.getByRole('heading', { name: 'January 2027' })).toBeVisible()
}

captureScreen('calendar-agenda', async (page) => {
  await openCalendar(page)
  await selectDay(page, '12 January')
})

captureScreen('calendar-week', async (page) => {
  await openCalendar(page)
  await selectDay(page, '12 January')
  await pressButton(page, 'Week view')
})

captureScreen('calendar-overdue-shoot', async (page) => {
  await openCalendar(page)
  await selectDay(page, '7 January')
  await pressButton(page, 'Week view')
})

captureScreen('calendar-empty-day', async (page) => {
  await openCalendar(page)
  await selectDay(page, '11 January')
})

captureScreen('calendar-empty', async (page) => {
  await openCalendar(page, { cards: [], clips: [] })
})

captureScreen('calendar-reminders-off', async (page) => {
  await openCalendar(page, {
    ...TWO_BRAND_DATA,
    fakes: { permissions: { notifications: 'blocked' } },
  })
  await expect(page.getByText('Reminders are off')).toBeVisible()
})

captureScreen('calendar-shoot-all', async (page) => {
  await openCalendar(page)
  await selectDay(page, '12 January')
  await pressButton(page, 'Shoot all')
})

captureScreen('calendar-add-shoot', async (page) => {
  await openCalendar(page)
  await pressButton(page, 'Add a shoot')
  await page.getByRole('checkbox').nth(1).click()
  await page.getByRole('checkbox').nth(2).click()
})

captureScreen('calendar-add-shoot-empty', async (page) => {
  await openCalendar(page, { cards: [], clips: [] })
  await pressButton(page, 'Add a shoot')
})
