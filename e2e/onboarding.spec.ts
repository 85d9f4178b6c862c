import { expect, test } from './support'
import { doubleTap } from './support/touch'

test('a second tap on Continue during the scroll animation advances another page', async ({
  page,
}) => {
  await page.goto('/')

  await doubleTap(page.getByRole('button', { name: 'Continue' }))

  await expect(page.getByRole('img', { name: 'Page 3 of 3' })).toBeVisible()
})
