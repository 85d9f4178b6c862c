import { readFile } from 'node:fs/promises'

import type { Page } from '@playwright/test'

import type { VideoCard } from '@/domain/cards/card'
import { buildCardHtml } from '@/features/export/pdf/buildCardHtml'
import { buildCard, buildSteps } from '@test/factories'

import { expect, pressButton, test } from './support'
import { openExportSheet } from './support/export'

async function renderPdfHtml(page: Page, overrides: Partial<VideoCard>) {
  const html = buildCardHtml({
    card: buildCard(overrides),
    brandName: 'Studio Luna',
    formatAbsoluteDateTime: (date) => date.toISOString(),
  })
  await page.setContent(html)
}

test.describe('Export sheet', () => {
  test('exports a UTF-8 text file while offline', async ({ page, context }) => {
    await openExportSheet(page, buildCard({ caption: 'Perché sì ✨' }))
    await context.setOffline(true)

    const downloadPromise = page.waitForEvent('download')
    await pressButton(page, 'Plain text')

    const download = await downloadPromise
    expect(download.suggestedFilename()).toBe('Why your colour fades.txt')
    expect(await readFile(await download.path(), 'utf8')).toContain('Perché sì ✨')
  })

  test('prints the card as a document', async ({ page }) => {
    const card = buildCard()
    await openExportSheet(page, card)

    await pressButton(page, 'PDF')

    await expect(page.frameLocator('#print-frame').locator('body')).toContainText(card.hook)
  })

  test('copies the caption to the clipboard', async ({ page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write'])
    await openExportSheet(page, buildCard({ caption: 'Save this.', hashtags: ['#hair'] }))

    await pressButton(page, 'Copy caption')

    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe('Save this.\n\n#hair')
  })
})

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
