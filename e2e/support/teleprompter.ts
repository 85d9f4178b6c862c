import type { Page } from '@playwright/test'

import { pressButton } from './actions'

/** Presses Rotate, and turns the viewport and its safe area as the phone would. */
export async function rotateToLandscape(page: Page): Promise<void> {
  await pressButton(page, 'Rotate')
  const { width = 0, height = 0 } = page.viewportSize() ?? {}
  const sideInset = width > 320 ? 47 : 0
  await page.setViewportSize({ width: height, height: width })
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 0, bottom: 0, left: sideInset, right: sideInset },
  })
}
