import type { Page } from '@playwright/test'

import { buildCard } from '@test/factories'

import { captureScreen, pressButton } from '../support'
import { openAppAtFixedTime, selectDay } from '../support/planning'

async function openSheetOfNextVideo(page: Page) {
  await openAppAtFixedTime(page)
  await pressButton(page, /^Next video/)
  await pressButton(page, /^Shoot on/)
}

captureScreen('schedule-new-date', async (page) => {
  await openAppAtFixedTime(page, { cards: [buildCard()], clips: [] })
  await pressButton(page, 'Pick a date')
})

captureScreen('schedule-today', openSheetOfNextVideo)

captureScreen('schedule-past-day', async (page) => {
  await openSheetOfNextVideo(page)
  await selectDay(page, '7 January')
})

captureScreen('schedule-reminder', async (page) => {
  await openSheetOfNextVideo(page)
  await pressButton(page, /^Reminder/)
})

captureScreen('schedule-time-picker', async (page) => {
  await openSheetOfNextVideo(page)
  await pressButton(page, /^Time, /)
})

captureScreen('schedule-posting-date', async (page) => {
  await openAppAtFixedTime(page)
  await pressButton(page, /^Next video/)
  await pressButton(page, /^Post on/)
})
