import type { Page } from '@playwright/test'

import { NOW } from '@test/clock'
import { buildBrand, buildCard, buildScheduledCard, buildSteps } from '@test/factories'

import {
  captureScreen,
  expect,
  openApp,
  openTab,
  pressButton,
  PRO_ENTITLEMENT,
  type AppOptions,
} from '../support'

const SAMPLE_TITLE = 'Why your colour fades'

const longCard = buildCard({
  title: 'Everything that we wish clients knew before their first colour appointment with us',
  hook: 'Read this before you book. '.repeat(6),
  steps: buildSteps(
    Array(13).fill('Film the consultation from behind the chair, by the window'),
    2,
  ),
  script: 'Hot water lifts the cuticle, and the colour goes down the drain. '.repeat(32),
  status: 'scheduled',
  scheduledAt: '2025-09-24T08:30:00.000Z',
})
const LONG_CARD_OPTIONS = { brands: [buildBrand()], cards: [longCard] }

async function openCard(page: Page, title: string, options?: AppOptions) {
  await openApp(page, options)
  await openTab(page, 'Library')
  if (options?.cards?.length !== 1) await page.getByRole('searchbox').fill(title)
  await page.getByRole('button', { name: `${title},` }).click()
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible()
}

async function scrollToHeading(page: Page, name: string) {
  await page
    .getByRole('heading', { name: new RegExp(`^${name}`) })
    .evaluate((heading) => heading.scrollIntoView())
}

captureScreen('card-detail', (page) => openCard(page, SAMPLE_TITLE))

captureScreen('card-detail-new', async (page) => {
  await openApp(page, { brands: [buildBrand()], cards: [] })
  await openTab(page, 'Library')
  await pressButton(page, 'New card')
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused()
})

captureScreen('card-detail-steps', async (page) => {
  await openCard(page, SAMPLE_TITLE)
  await page.getByRole('textbox', { name: 'Step 2' }).click()
  await scrollToHeading(page, 'Film')
})

captureScreen('card-detail-takes', async (page) => {
  await openCard(page, 'Three fringe mistakes', { entitlement: PRO_ENTITLEMENT })
  await scrollToHeading(page, 'Film')
})

captureScreen('card-detail-post', async (page) => {
  await openCard(page, 'Three fringe mistakes', { entitlement: PRO_ENTITLEMENT })
  await scrollToHeading(page, 'Post')
})

captureScreen('card-detail-status', async (page) => {
  await openCard(page, SAMPLE_TITLE)
  await pressButton(page, /^Status,/)
})

captureScreen('card-detail-brand', async (page) => {
  await openCard(page, SAMPLE_TITLE)
  await pressButton(page, 'More')
  await pressButton(page, 'Move to another brand')
})

captureScreen('card-detail-menu', async (page) => {
  await openCard(page, SAMPLE_TITLE)
  await pressButton(page, 'More')
})

captureScreen('card-detail-long-hook', (page) => openCard(page, longCard.title, LONG_CARD_OPTIONS))

captureScreen('card-detail-long-script', async (page) => {
  await openCard(page, longCard.title, LONG_CARD_OPTIONS)
  await page.getByRole('textbox', { name: 'Script' }).fill(longCard.script.repeat(10))
  await scrollToHeading(page, 'Script')
})

captureScreen('card-detail-hashtag-limit', async (page) => {
  await openCard(page, SAMPLE_TITLE)
  const input = page.getByRole('textbox', { name: 'Add hashtags' })
  await input.fill(Array.from({ length: 30 }, (_, index) => `day${index + 1}`).join(', '))
  await input.press('Enter')
  await input.evaluate((element) => element.scrollIntoView())
})

// The reminder is delivered first, and opened after its card has been deleted.
captureScreen('card-detail-deleted', async (page) => {
  const card = buildScheduledCard('2027-01-10T10:00', { reminderOffsetMin: 0 })
  const fakes = { permissions: { notifications: 'granted' } }
  await page.clock.install({ time: NOW })
  await openCard(page, card.title, { cards: [card], clips: [], fakes })
  await page.clock.fastForward('25:00:00')
  await pressButton(page, 'More')
  await pressButton(page, 'Delete')
  await pressButton(page, 'Open')
  await expect(page.getByRole('heading', { name: 'This card was deleted' })).toBeVisible()
})
