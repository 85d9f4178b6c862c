import type { Page } from '@playwright/test'

import type { VideoCard } from '@/domain/cards/card'

import { openTab, pressButton } from './actions'
import { expect } from './fixtures'
import { openApp } from './openApp'

/** Opens the app with `card` as its only card, and then that card's Export sheet. */
export async function openExportSheet(page: Page, card: VideoCard): Promise<void> {
  await openApp(page, { cards: [card], clips: [] })
  await openTab(page, 'Library')
  await page.getByRole('button', { name: card.title }).click()
  await pressButton(page, 'Export')
  await expect(page.getByRole('dialog', { name: 'Export' })).toBeVisible()
}
