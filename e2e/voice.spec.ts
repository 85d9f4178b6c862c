import type { Page } from '@playwright/test'

import { expect, pressButton, test } from './support'
import { openTeleprompter, SHOOT_CARD } from './support/shoot'
import { dragByTouch } from './support/touch'

const SPOKEN_COLOR = 'rgb(138, 134, 128)'
const CARD = { ...SHOOT_CARD, hook: 'Stop scrolling.' }

async function startListening(page: Page, speechRecognition = {}) {
  await openTeleprompter(page, {
    card: CARD,
    teleprompter: { scrollMode: 'voice' },
    fakes: { speechRecognition },
  })
  await pressButton(page, 'Play')
}

function getHook(page: Page) {
  return page.getByTestId('script-text').getByText(CARD.hook)
}

test('the script scrolls with the speaker under Reduce Motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' })

  await startListening(page)

  await expect(getHook(page)).toHaveCSS('color', SPOKEN_COLOR)
  await expect(getHook(page)).not.toBeInViewport({ timeout: 20_000 })
})

test('a drag moves the point that the script follows from', async ({ page }) => {
  await startListening(page, { isSpeakerPaused: true })

  await dragByTouch(page.getByRole('region', { name: 'Script' }), { x: 0, y: -200 })

  await expect(getHook(page)).toHaveCSS('color', SPOKEN_COLOR)
})

test.describe('the developer menu on a desktop', () => {
  test.use({ hasTouch: false, viewport: { width: 1400, height: 900 } })

  // One block, which takes longer to read than the timeout of an assertion.
  const LONG_SENTENCE = `Here ${'come very many more words and '.repeat(6)}that is all.`
  const LAST_SENTENCE = 'Finish every shower with a really cool rinse for lasting colour.'

  test('Skip a sentence moves the script past that sentence', async ({ page }) => {
    await openTeleprompter(page, {
      card: { ...CARD, script: `${LONG_SENTENCE} ${LAST_SENTENCE}` },
      teleprompter: { scrollMode: 'voice' },
    })
    await pressButton(page, 'Play')
    await expect(getHook(page)).toHaveCSS('color', SPOKEN_COLOR)

    await pressButton(page, 'Skip a sentence')

    await expect(page.getByRole('heading', { name: 'End of script' })).toBeVisible()
  })

  test('Rotate turns the phone frame', async ({ page }) => {
    await openTeleprompter(page)

    await pressButton(page, 'Rotate')

    await expect(page.getByRole('region', { name: 'Script' })).toHaveCSS('width', '844px')
  })
})
