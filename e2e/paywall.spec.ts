import { expect, openApp, pressButton, test } from './support'

test.describe('the Paywall at 320 × 568', () => {
  test.use({ viewport: { width: 320, height: 568 } })

  test.beforeEach(async ({ page }) => {
    await openApp(page)
    await pressButton(page, 'Get more')
  })

  test('shows the purchase button and its terms without scrolling', async ({ page }) => {
    await expect(page.getByRole('button', { name: /free trial/ })).toBeInViewport({ ratio: 1 })
    await expect(page.getByText(/Renews until you cancel/)).toBeInViewport({ ratio: 1 })
  })

  test('shows the annual saving without scrolling', async ({ page }) => {
    await expect(page.getByText('Save 37%')).toBeInViewport({ ratio: 1 })
  })
})
