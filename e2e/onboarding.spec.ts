import { expect, test } from './support'

test('a second tap on Continue during the scroll animation advances another page', async ({
  page,
}) => {
  await page.goto('/')

  await page.getByRole('button', { name: 'Continue' }).dblclick()

  await expect(page.getByRole('img', { name: 'Page 3 of 3' })).toBeVisible()
})
