import type { Page } from '@playwright/test'

import type { VideoCard } from '@/domain/cards/card'
import { buildCardHtml } from '@/features/export/pdf/buildCardHtml'
import { buildCard, buildSteps } from '@test/factories'

import { expect, test } from './support'

async function renderPdfHtml(page: Page, overrides: Partial<VideoCard>) {
  const html = buildCardHtml({
    card: buildCard(overrides),
    brandName: 'Studio Luna',
    formatAbsoluteDateTime: (date) => date.toISOString(),
  })
  await page.setContent(html)
}

test.describe('PDF layout', () => {
  test('shows markup as text', async ({ page }) => {
    const title = '<i>Cut</i> &amp; <script>colour</script>'

    await renderPdfHtml(page, { title })

    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title)
  })

  test('gives each script line the direction of its own text', async ({ page }) => {
    await renderPdfHtml(page, { script: 'Rinse cool.\nاشطفي بماء بارد.' })

    await expect(page.getByText('Rinse cool.')).toHaveCSS('direction', 'ltr')
    await expect(page.getByText('اشطفي بماء بارد.')).toHaveCSS('direction', 'rtl')
  })

  test('does not split a step across pages', async ({ page }) => {
    await renderPdfHtml(page, { steps: buildSteps(['Before shot', 'After shot']) })

    await expect(page.getByText('After shot')).toHaveCSS('break-inside', 'avoid')
  })

  test('wraps text without spaces inside the page width', async ({ page }) => {
    const text = 'W'.repeat(2000)

    await renderPdfHtml(page, {
      title: text,
      hook: text,
      steps: buildSteps([text]),
      script: text,
      caption: text,
      hashtags: [`#${text}`],
    })

    const contentWidth = await page.evaluate(() => document.documentElement.scrollWidth)
    expect(contentWidth).toBe(page.viewportSize()?.width)
  })
})
