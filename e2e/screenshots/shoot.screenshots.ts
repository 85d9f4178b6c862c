import type { Page } from '@playwright/test'
import { set } from 'date-fns/set'

import { buildFakeVideo } from '@dev/fakes/clipFiles'
import { buildCard, buildClipSequence } from '@test/factories'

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
  scheduledAt: set(NOON, { minutes: 15 }).toISOString(),
  shootOrder: index,
}))

const [FIRST_STEP_ID, SECOND_STEP_ID] = SHOOT_CARD.steps.map(({ id }) => id)

const CLIPS = buildClipSequence(SHOOT_CARD.id, [
  { stepId: FIRST_STEP_ID, durationSec: 6 },
  { stepId: FIRST_STEP_ID, durationSec: 7, isStarred: true },
  { stepId: SECOND_STEP_ID, durationSec: 11 },
  { stepId: SECOND_STEP_ID, durationSec: 9, state: 'kept' },
  { durationSec: 28 },
])

const TAKE_OPTIONS = {
  card: { ...SHOOT_CARD, status: 'shot' as const },
  clips: CLIPS,
  fakes: { clipFiles: { files: CLIPS.map(buildFakeVideo) }, mediaLibrary: { shouldFail: true } },
}

async function startShootAll(page: Page, mode: RegExp) {
  await page.clock.install({ time: NOON })
  await openShootApp(page, { cards: BATCH_CARDS })
  await openTab(page, 'Calendar')
  await pressButton(page, 'Shoot all')
  await pressButton(page, mode)
  await expect(page.getByRole('button', { name: 'Skip video' })).toBeVisible()
}

captureScreen('shoot-all-teleprompter', async (page) => {
  await startShootAll(page, /^Teleprompter/)
  await pressButton(page, 'Skip video')
})

captureScreen('shoot-all-camera', async (page) => {
  await startShootAll(page, /^Camera/)
  await pressButton(page, 'Skip video')
})

captureScreen('shoot-summary', async (page) => {
  await startShootAll(page, /^Camera/)
  await recordClip(page)
  await pressButton(page, 'Keep, that was the whole video')
  await pressButton(page, 'Skip video')
  await recordClip(page)
  await pressButton(page, 'Keep, next step')
  await pressButton(page, 'Finish')
  await expect(page.getByText('2 of 3 videos filmed')).toBeVisible()
})

captureScreen('shoot-takes', async (page) => {
  await openShootCard(page, TAKE_OPTIONS)
  await page
    .getByRole('heading', { name: 'Film', exact: true })
    .evaluate((title) => title.scrollIntoView())
})

captureScreen('shoot-take', async (page) => {
  await openShootCard(page, TAKE_OPTIONS)
  await pressButton(page, /^Step 1 · Take 2/)
  await pressButton(page, 'Pause the take')
})

captureScreen('shoot-take-in-photos', async (page) => {
  await openShootCard(page, { ...TAKE_OPTIONS, fakes: { clipFiles: { files: [] } } })
  await pressButton(page, /^Step 1 · Take 1/)
  await expect(page.getByText('This take is in Photos')).toBeVisible()
})

captureScreen('shoot-take-remove-last', async (page) => {
  await openShootCard(page, { card: TAKE_OPTIONS.card, clips: CLIPS.slice(0, 1) })
  await pressButton(page, /^Step 1 · Take 1/)
  await pressButton(page, 'Remove from card')
  await expect(page.getByRole('dialog', { name: 'Remove the last take?' })).toBeVisible()
})

captureScreen('shoot-takes-unsaved-home', async (page) => {
  await openShootApp(page, TAKE_OPTIONS)
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible()
})
