import type { Page } from '@playwright/test'

import { pressButton } from './actions'

/** Presses "Restore a backup" and picks a file with this content. */
export async function pickBackupFile(page: Page, content: string): Promise<void> {
  const fileChooserPromise = page.waitForEvent('filechooser')
  await pressButton(page, 'Restore a backup')
  const fileChooser = await fileChooserPromise
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  })
}
