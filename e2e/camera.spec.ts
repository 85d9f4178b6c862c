import { expect, openTab, pressButton, test } from './support'
import { openCamera, openShootCard } from './support/shoot'

test('the step and the script cover the top third of a 9:16 preview', async ({ page }) => {
  await openCamera(page)

  await expect
    .poll(() => page.getByTestId('script-panel').boundingBox())
    .toMatchObject({ width: expect.closeTo(390, 0), height: expect.closeTo(231, 0) })
})

test('the footer has its final position before the preview is measured', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await openShootCard(page)
  await page.evaluate(() => {
    new MutationObserver(() => {
      window.initialTimerBox ??= document.querySelector('[role=timer]')?.getBoundingClientRect()
    }).observe(document.body, { childList: true, subtree: true })
  })

  await pressButton(page, 'Record')

  await page.getByRole('button', { name: 'Start recording' }).click({ trial: true })
  const finalBox = await page.getByRole('timer').boundingBox()
  expect(await page.evaluate(() => window.initialTimerBox.y)).toBeCloseTo(finalBox.y, 0)
})

test('a take that a reload interrupted is listed on its card', async ({ page }) => {
  await openCamera(page)
  await pressButton(page, 'Start recording')
  await expect(page.getByRole('timer')).not.toContainText(/0:0[01]/)

  await page.reload()
  await openTab(page, 'Library')

  await expect(page.getByRole('button', { name: /1 of 3 steps filmed/ })).toBeVisible()
})
