import type { Page } from '@playwright/test'

import { captureScreen, expect, pressButton } from '../support'
import { openTeleprompter, SHOOT_CARD } from '../support/shoot'
import { rotateToLandscape } from '../support/teleprompter'
import { startTouchDrag } from '../support/touch'

/** Moves the script and keeps the finger down, so that the screenshot is stable. */
async function holdScript(page: Page, distance: number) {
  await startTouchDrag(page.getByRole('region', { name: 'Script' }), { x: 0, y: -distance })
}

captureScreen('teleprompter', (page) => openTeleprompter(page))

captureScreen('teleprompter-countdown', async (page) => {
  await openTeleprompter(page, { teleprompter: { countdownSec: 10 } })
  await pressButton(page, 'Play')
  await expect(page.getByRole('button', { name: 'Cancel countdown' })).toBeVisible()
})

captureScreen('teleprompter-playing', async (page) => {
  await openTeleprompter(page)
  await pressButton(page, 'Play')
  await holdScript(page, 130)
  await expect(page.getByTestId('playback-panel')).toHaveCSS('opacity', '0')
})

captureScreen('teleprompter-mirrored-large', async (page) => {
  await openTeleprompter(page, { teleprompter: { mirror: true, fontSize: 72 } })
  await page.getByRole('switch', { name: 'Adjust text size' }).click()
  await expect(page.getByText('72 pt')).toBeVisible()
})

captureScreen('teleprompter-long-words', (page) =>
  openTeleprompter(page, {
    card: { ...SHOOT_CARD, hook: 'Book an appointment. Welcome. Shampoo.' },
    teleprompter: { fontSize: 72 },
  }),
)

captureScreen('teleprompter-blanks', (page) =>
  openTeleprompter(page, {
    card: { ...SHOOT_CARD, hook: '{Number} hours ago, this was {the starting point}.' },
  }),
)

captureScreen('teleprompter-edit', async (page) => {
  await openTeleprompter(page)
  await pressButton(page, 'Edit script')
  await expect(page.getByRole('dialog').getByLabel('Hook')).toBeFocused()
})

captureScreen('teleprompter-landscape', async (page) => {
  await openTeleprompter(page)
  await rotateToLandscape(page)
})

captureScreen('teleprompter-right-to-left', (page) =>
  openTeleprompter(page, {
    card: {
      ...SHOOT_CARD,
      hook: 'Studio Luna يحمي لون شعرك.',
      script: 'انتظري يومين قبل الغسلة الأولى. [أظهري الأطراف] ثم اشطفي شعرك بالماء البارد.',
    },
  }),
)

captureScreen('teleprompter-timing', async (page) => {
  await openTeleprompter(page)
  await pressButton(page, 'Timing')
  await page.getByRole('radio', { name: '0:30' }).click()
})

captureScreen('teleprompter-steps', async (page) => {
  await openTeleprompter(page)
  await pressButton(page, /^Steps/)
  await expect(page.getByRole('dialog')).toBeVisible()
})

captureScreen('teleprompter-steps-done', async (page) => {
  await openTeleprompter(page)
  await pressButton(page, /^Steps/)
  await page.getByRole('checkbox', { name: 'You, by the window' }).click()
  await page.getByRole('checkbox', { name: 'Hands turning' }).click()
  await expect(page.getByRole('button', { name: 'Mark as shot' })).toBeVisible()
})

captureScreen('teleprompter-steps-empty', async (page) => {
  await openTeleprompter(page, { card: { ...SHOOT_CARD, steps: [] } })
  await pressButton(page, 'Steps')
  await expect(page.getByRole('heading', { name: 'No steps yet' })).toBeVisible()
})

captureScreen('teleprompter-end', async (page) => {
  await openTeleprompter(page, { card: { ...SHOOT_CARD, script: 'Finish with a cool rinse.' } })
  await pressButton(page, 'Play')
  await expect(page.getByRole('heading', { name: 'End of script' })).toBeVisible()
})

captureScreen('teleprompter-no-script', (page) =>
  openTeleprompter(page, { card: { ...SHOOT_CARD, script: '' } }),
)
