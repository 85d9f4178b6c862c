import type { Page } from '@playwright/test'

import { captureScreen, expect, pressButton } from '../support'
import { openTeleprompter, SHOOT_CARD } from '../support/shoot'
import { rotateToLandscape } from '../support/teleprompter'

const SHORT_CARD = { ...SHOOT_CARD, script: 'Finish with a cool rinse.' }
const READING_TIMEOUT_MS = 30_000

function openInVoiceMode(page: Page, fakes = {}, card = SHOOT_CARD) {
  return openTeleprompter(page, { card, fakes, teleprompter: { scrollMode: 'voice' } })
}

async function readToTheEnd(page: Page) {
  await openInVoiceMode(page, {}, SHORT_CARD)
  await pressButton(page, 'Play')
  await expect(page.getByText(/^Your time/)).toBeVisible({ timeout: READING_TIMEOUT_MS })
}

captureScreen('voice-ready', (page) => openInVoiceMode(page))

captureScreen('voice-listening', async (page) => {
  await openInVoiceMode(page)
  await pressButton(page, 'Play')
  await expect(page.getByRole('progressbar', { name: 'Script progress' })).toHaveAttribute(
    'aria-valuenow',
    /^\d\d$/,
    { timeout: READING_TIMEOUT_MS },
  )
})

captureScreen('voice-end', readToTheEnd)

captureScreen('voice-pace-saved-landscape', async (page) => {
  await readToTheEnd(page)
  await pressButton(page, 'Use this pace')
  await rotateToLandscape(page)
})

const FAILURE_FAKES = {
  'microphone-denied': { permissions: { microphone: 'blocked' } },
  unsupported: { speechRecognition: { support: 'unsupported' } },
  'language-missing': { speechRecognition: { support: 'languageMissing' } },
  download: { speechRecognition: { support: 'downloadable' } },
}

for (const [name, fakes] of Object.entries(FAILURE_FAKES)) {
  captureScreen(`voice-${name}`, async (page) => {
    await openInVoiceMode(page, fakes)
    await expect(page.getByText('Using a fixed speed')).toBeVisible()
  })
}

captureScreen('voice-stopped', async (page) => {
  await openInVoiceMode(page, { speechRecognition: { endReason: 'stopped' } })
  await pressButton(page, 'Play')
  await expect(page.getByText('Using a fixed speed')).toBeVisible({ timeout: READING_TIMEOUT_MS })
  // Pauses, because the controls and the banner fade during playback.
  await page.getByRole('region', { name: 'Script' }).click({ position: { x: 100, y: 20 } })
})
