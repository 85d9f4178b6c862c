import type { Page } from '@playwright/test'

import { expect, pressButton, test } from './support'
import { openTeleprompter } from './support/shoot'
import { dragByTouch, startTouchDrag } from './support/touch'

function getScript(page: Page) {
  return page.getByRole('region', { name: 'Script' })
}

function getTop(page: Page, testId: string) {
  return page.getByTestId(testId).evaluate((element) => element.getBoundingClientRect().top)
}

/** Returns how far the text has moved up, in points. */
async function getScrollOffset(page: Page) {
  return (await getTop(page, 'reading-line')) - (await getTop(page, 'script-text'))
}

async function getSentenceOnReadingLine(page: Page) {
  return page
    .getByTestId('script-text')
    .evaluate(
      (text, top) =>
        [...text.children].find((block) => block.getBoundingClientRect().bottom > top)?.textContent,
      await getTop(page, 'reading-line'),
    )
}

test('the script scrolls under Reduce Motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await openTeleprompter(page)

  await pressButton(page, 'Play')

  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(20)
  await expect(page.getByRole('heading', { name: 'End of script' })).toBeHidden()
})

test('a tap pauses the script and shows the faded controls', async ({ page }) => {
  await openTeleprompter(page)
  await pressButton(page, 'Play')
  await expect(page.getByTestId('playback-panel')).toHaveCSS('opacity', '0')

  await getScript(page).tap()

  await expect(page.getByTestId('playback-panel')).toHaveCSS('opacity', '1')
  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible()
})

test('playback continues from where a drag left the script', async ({ page }) => {
  await openTeleprompter(page, { teleprompter: { speed: 1 } })
  await pressButton(page, 'Play')
  const endTouch = await startTouchDrag(getScript(page), { x: 0, y: -300 })
  const draggedOffset = await getScrollOffset(page)

  await endTouch()

  expect(draggedOffset).toBeGreaterThan(240)
  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(draggedOffset + 30)
})

test('a change of text size keeps the sentence on the reading line', async ({ page }) => {
  await openTeleprompter(page, { teleprompter: { speed: 1 } })
  await pressButton(page, 'Play')
  await dragByTouch(getScript(page), { x: 0, y: -220 })
  await getScript(page).tap()
  await page.getByRole('switch', { name: 'Adjust text size' }).click()
  const sentence = await getSentenceOnReadingLine(page)

  await dragByTouch(page.getByRole('slider', { name: 'Text size' }), { x: 120, y: 0 })

  await expect(page.getByText('72 pt')).toBeVisible()
  await expect.poll(() => getSentenceOnReadingLine(page)).toBe(sentence)
})
