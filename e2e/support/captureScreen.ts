import AxeBuilder from '@axe-core/playwright'
import type { Page } from '@playwright/test'

import { expect, test } from './fixtures'

const MAX_SCREENSHOT_ATTEMPTS = 8
/** These concern a browser's Tab order, which VoiceOver and TalkBack do not use. */
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable']

/**
 * Declares one screenshot. `arrange` brings the app to the state and waits for it to be visible.
 * The file is written to screenshots/<project>/<name>.png, and the page is scanned for accessibility.
 */
export function captureScreen(name: string, arrange: (page: Page) => Promise<void>): void {
  test(name, async ({ page }, testInfo) => {
    await emulatePhone(page)
    await arrange(page)

    await saveStableScreenshot(page, `screenshots/${testInfo.project.name}/${name}.png`)

    expect(await findSeriousViolations(page)).toEqual([])
  })
}

/** Applies an iPhone's safe area and hides the developer menu's bar. */
async function emulatePhone(page: Page): Promise<void> {
  const hasNotch = page.viewportSize()?.width !== 320
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 },
  })
  await page.addInitScript(() => {
    const styleSheet = new CSSStyleSheet()
    styleSheet.insertRule('#developer-bar { display: none }')
    document.adoptedStyleSheets.push(styleSheet)
  })
}

/** Repeats the screenshot until two in a row are equal, so that transitions have ended. */
async function saveStableScreenshot(page: Page, path: string): Promise<void> {
  let previousImage = await page.screenshot()
  for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
    const image = await page.screenshot({ path })
    if (image.equals(previousImage)) return
    previousImage = image
  }
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`))
}
