import type { Page } from '@playwright/test'

import { buildPlainText } from '@/domain/export/plainText'
import { buildBrand, buildCard } from '@test/factories'

import { captureScreen, expect, openApp, openTab, pressButton, type AppOptions } from '../support'

const FIRST_SCRIPT = `## Script 1: Why blonde goes brassy
**Hook (0-3s):** "Your blonde isn’t fading. It’s your water."
**Body:** Hard water leaves minerals on every strand. Once a week, use a clarifying wash, then a mask.
**Shots:**
- Close-up of brassy ends
- Hold up the bottle
- The result, by the window
**Caption:** Brassy after two weeks? Check your water. #blondecare #hardwater #salontips
**Music:** something calm`

const TWO_SCRIPTS = `${FIRST_SCRIPT}

## Script 2: Three fringe mistakes
**Hook:** Put the kitchen scissors down.
**Body:** Cut it dry, keep it loose and point the scissors up.`

const NEW_USER = { brands: [buildBrand()], cards: [] }

async function openPasteScreen(page: Page, options?: AppOptions) {
  await openApp(page, options)
  await openTab(page, 'Library')
  await pressButton(page, 'Paste a script')
}

async function previewText(page: Page, text: string, options?: AppOptions) {
  await openPasteScreen(page, options)
  await page.getByRole('textbox', { name: 'Your text' }).fill(text)
  await pressButton(page, 'Preview')
}

captureScreen('paste', (page) => openPasteScreen(page, NEW_USER))

captureScreen('paste-preview', (page) => previewText(page, TWO_SCRIPTS, NEW_USER))

captureScreen('paste-left-out', async (page) => {
  await previewText(page, TWO_SCRIPTS)
  await page.getByRole('checkbox', { name: 'Include Why blonde goes brassy' }).click()
  await pressButton(page, 'Show Three fringe mistakes')
})

captureScreen('paste-prose', (page) =>
  previewText(
    page,
    'Hot water lifts the cuticle.\n\n[Turn the tap] So finish with a cool rinse.',
    NEW_USER,
  ),
)

captureScreen('paste-export', async (page) => {
  const text = buildPlainText({
    card: buildCard({ spareHooks: ['Still rinsing with hot water?', 'Three habits fade colour.'] }),
    brandName: 'Studio Luna',
    formatAbsoluteDateTime: (date) => date.toISOString(),
  })
  await previewText(page, text, NEW_USER)
})

captureScreen('paste-limit', (page) =>
  previewText(page, `${FIRST_SCRIPT}\n\n`.repeat(51), NEW_USER),
)

captureScreen('paste-offer', async (page) => {
  await openApp(page, NEW_USER)
  await openTab(page, 'Library')
  await pressButton(page, 'New card')
  await page.getByRole('textbox', { name: 'Script' }).fill(FIRST_SCRIPT)
  const button = page.getByRole('button', { name: 'Sort it' })
  await button.evaluate((element) => element.scrollIntoView({ block: 'center' }))
  await expect(button).toBeInViewport()
})
