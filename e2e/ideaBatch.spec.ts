import type { Page } from '@playwright/test'

import { expect, openApp, openTab, pressButton, PRO_ENTITLEMENT, test } from './support'

const MAX_TAP_COUNT = 16

/** Counts in `sessionStorage`, which survives a reload. */
async function countTaps(page: Page) {
  await page.addInitScript(() => {
    addEventListener(
      'pointerdown',
      () => (sessionStorage.tapCount = Number(sessionStorage.tapCount ?? 0) + 1),
      true,
    )
  })
}

async function startWriting(page: Page) {
  await openTab(page, 'Chat')
  await pressButton(page, 'Ideas')
  await pressButton(page, 'Send')
  await pressButton(page, 'Select all')
  await pressButton(page, 'Write 12 AI cards')
  await pressButton(page, 'Start writing')
}

/** Resolves once the server has charged the third request for topics, whose response is withheld. */
function loseThirdResponse(page: Page) {
  let requestCount = 0
  return new Promise((resolve) =>
    page.route('**/generate', async (route) => {
      const isLost = route.request().postDataJSON().topics && ++requestCount === 3
      return isLost ? resolve(await route.fetch()) : route.continue()
    }),
  )
}

async function planCards(page: Page) {
  await pressButton(page, 'Plan 12 videos')
  await pressButton(page, 'Save plan')
}

function readStoredCards(page: Page) {
  return page.evaluate(() =>
    Object.entries(localStorage).flatMap(([key, value]) =>
      key.startsWith('card:') ? JSON.parse(value) : [],
    ),
  )
}

async function expectPlannedMonth(page: Page) {
  const plannedCard = expect.objectContaining({
    script: expect.stringMatching(/\S/),
    scheduledAt: expect.any(String),
    postAt: expect.any(String),
  })
  await expect.poll(() => readStoredCards(page)).toEqual(Array(12).fill(plannedCard))
  await expect(page.getByText('· 38 AI cards left')).toBeVisible()
  expect(await page.evaluate(() => Number(sessionStorage.tapCount))).toBeLessThanOrEqual(
    MAX_TAP_COUNT,
  )
}

test.beforeEach(async ({ page }) => {
  await countTaps(page)
  await openApp(page, {
    isSignedIn: true,
    entitlement: PRO_ENTITLEMENT,
    cards: [],
    clips: [],
    messages: [],
  })
})

test('an empty Library gets 12 planned cards for 12 units', async ({ page }) => {
  await startWriting(page)
  await planCards(page)

  await expectPlannedMonth(page)
})

test('a restart that loses a charged response adds no charge', async ({ page }) => {
  const responseLoss = loseThirdResponse(page)
  await startWriting(page)
  await responseLoss

  await page.reload()
  await openTab(page, 'Chat')
  await expect(page.getByText('6 of 12 cards written')).toBeVisible()
  await pressButton(page, 'Resume')
  await planCards(page)

  await expectPlannedMonth(page)
})
