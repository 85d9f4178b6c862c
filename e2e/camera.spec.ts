import { expect, openTab, pressButton, test } from './support'
import { openCamera } from './support/shoot'

test('the step and the script cover the top third of a 9:16 preview', async ({ page }) => {
  await openCamera(page)

  await expect
    .poll(() => page.getByTestId('script-panel').boundingBox())
    .toMatchObject({ width: expect.closeTo(390, 0), height: expect.closeTo(231, 0) })
})

test('a take that a reload interrupted is listed on its card', async ({ page }) => {
  await openCamera(page)
  await pressButton(page, 'Start recording')
  await expect(page.getByRole('timer')).not.toContainText(/0:0[01]/)

  await page.reload()
  await openTab(page, 'Library')

  await expect(page.getByRole('button', { name: /1 of 3 steps filmed/ })).toBeVisible()
})
