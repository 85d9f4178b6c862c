import type { Page } from '@playwright/test'
import { set } from 'date-fns/set'

import { buildCard, buildClip } from '@test/factories'

import { captureScreen, expect, openTab, pressButton } from '../support'
import { openShootApp, openShootCard, recordClip, SHOOT_CARD } from '../support/shoot'

const NOON = set(new Date(), { hours: 12, minutes: 0 })

const BATCH_CARDS = [
  SHOOT_CARD,
  buildCard({ title: 'Fringe check', hook: 'Not sure about a fringe? Try this first.' }),
  buildCard({ title: 'Five-minute waves', hook: 'You are holding the tongs upside down.' }),
].map((card, index) => ({
  ...card,
  status: 'scheduled' as const,
  scheduledAt: set(NOON, { minutes: 15 * (index + 1) }).toISOString(),
}))

const CLIPS = [
  buildClip(SHOOT_CARD.id),
  buildClip(SHOOT_CARD.id, { assetId: null, durationSec: 28, recordedAt: NOON.toISOString() }),
]

async function startShootAll(page: Page, mode: RegExp) {
  await page.clock.install({ time: NOON })
  await openShootApp(page, { cards: BATCH_CARDS })
  await openTab(page, 'Calendar')
  await pressButton(page, 'Shoot all')
  await pressButton(page, mode)
  await expect(page.getByRole('button', { name: 'Skip' })).toBeVisible()
}

captureScreen('shoot-all-teleprompter', (page) => startShootAll(page, /^Teleprompter/))

captureScreen('shoot-all-camera', (page) => startShootAll(page, /^Camera/))

captureScreen('shoot-summary', async (page) => {
  await startShootAll(page, /^Camera/)
  await recordClip(page)
  await pressButton(page, 'Next video')
  await pressButton(page, 'Skip')
  await recordClip(page)
  await pressButton(page, 'Finish')
  await expect(page.getByText('2 of 3 videos shot')).toBeVisible()
})

captureScreen('shoot-takes', async (page) => {
  await openShootCard(page, { clips: CLIPS })
  await page.getByRole('heading', { name: 'Takes' }).evaluate((title) => title.scrollIntoView())
})

captureScreen('shoot-takes-delete-unsaved', async (page) => {
  await openShootCard(page, { clips: CLIPS.slice(1) })
  await pressButton(page, 'Unlink take 1')
  await expect(page.getByRole('dialog')).toBeVisible()
})

captureScreen('shoot-takes-unsaved-home', async (page) => {
  await openShootApp(page, { clips: CLIPS })
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible()
})
