import { expect, openApp, pressButton, test } from './support'
import { dragByTouch } from './support/touch'

test.beforeEach(async ({ page }) => {
  await openApp(page)
  await pressButton(page, /switch brand/)
})

test('a sheet closes when it is dragged down', async ({ page }) => {
  await page.getByRole('heading', { name: 'Your brands' }).hover()

  await page.mouse.down()
  await page.mouse.move(180, 800, { steps: 10 })
  await page.mouse.up()

  await expect(page.getByRole('dialog')).toBeHidden()
})

test('a sheet closes on a tap outside it', async ({ page }) => {
  await expect(page.getByRole('dialog')).toBeVisible()

  await page.mouse.click(180, 200)

  await expect(page.getByRole('dialog')).toBeHidden()
})

test('a long sheet scrolls by touch', async ({ page }) => {
  await pressButton(page, 'Edit brand')
  await pressButton(page, /Write cards in/)

  await dragByTouch(page.getByRole('radio', { name: /Chinese/ }), { x: 0, y: -400 })

  await expect(page.getByRole('radio', { name: /Afrikaans/ })).not.toBeInViewport()
})
