import type { Page } from '@playwright/test'

/**
 * Playwright can click one position twice within the interval in which the app ignores a second
 * tap. This covers the position of each mouse click for that interval, so that Playwright's
 * actionability check delays the next click there. Touches are not affected.
 */
export async function separateClicks(page: Page): Promise<void> {
  await page.addInitScript(() => {
    addEventListener(
      'click',
      ({ pointerType, clientX, clientY }) => {
        if (pointerType !== 'mouse') return
        const cover = document.body.appendChild(document.createElement('div'))
        cover.style.cssText = `position: fixed; left: ${clientX - 28}px; top: ${clientY - 28}px; width: 56px; height: 56px`
        // An animation ends in real time, also while the page's clock is paused.
        cover.animate([], 400).onfinish = () => cover.remove()
      },
      { capture: true },
    )
  })
}
