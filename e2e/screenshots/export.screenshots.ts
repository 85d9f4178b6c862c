import { buildCard } from '@test/factories'

import { captureScreen, expect, keepConfirmationsVisible, pressButton } from '../support'
import { openExportSheet } from '../support/export'

/** The id selects the cover gradient, so a fixed one keeps the screenshots comparable. */
const CARD_ID = '00000000-0000-4000-8007-000000000002'

const card = buildCard({
  id: CARD_ID,
  caption: 'Three habits that make your colour last twice as long. Save this for wash day.',
  hashtags: ['#haircolour', '#balayage', '#hairtips'],
})

captureScreen('export-instagram', (page) => openExportSheet(page, card))

captureScreen('export-youtube-shorts', async (page) => {
  await openExportSheet(page, card)
  await page.getByRole('radio', { name: 'YouTube Shorts' }).click()
  await expect(page.getByRole('button', { name: 'Copy title' })).toBeVisible()
})

captureScreen('export-over-limit', (page) =>
  openExportSheet(page, {
    ...card,
    caption: `${card.caption} `.repeat(28),
    hashtags: [...card.hashtags, '#salon', '#washday', '#colourist', '#shinyhair'],
  }),
)

captureScreen('export-placeholder', (page) =>
  openExportSheet(page, {
    ...card,
    templateId: 'hairdresser-before-after',
    caption: 'From box dye to balayage in {number} hours.',
  }),
)

captureScreen('export-no-caption', (page) =>
  openExportSheet(page, { ...card, caption: '', hashtags: [] }),
)

captureScreen('export-shot-copied', async (page) => {
  await page.context().grantPermissions(['clipboard-write'])
  await openExportSheet(page, { ...card, status: 'shot' })
  await keepConfirmationsVisible(page)
  await pressButton(page, 'Copy caption')
  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible()
})
