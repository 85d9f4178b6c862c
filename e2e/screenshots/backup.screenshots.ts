import type { Page } from '@playwright/test'

import { createSampleData } from '@dev/sampleData'
import { buildBackupText, buildCard, buildPreferences } from '@test/factories'

import { captureScreen, openApp, pressButton } from '../support'
import { pickBackupFile } from '../support/backup'

const sampleData = createSampleData(new Date())
const backupText = buildBackupText(sampleData)

async function pickInSettings(page: Page, content: string, localData = sampleData) {
  await openApp(page, localData)
  await pressButton(page, 'Settings')
  await pickBackupFile(page, content)
  await page.getByRole('dialog').waitFor()
}

/** Since the export, one script was extended and its caption erased, and one hook was rewritten. */
function pickWithConflicts(page: Page) {
  const [firstCard, secondCard, ...otherCards] = sampleData.cards
  const cards = [
    { ...firstCard, script: `${firstCard.script} Book a gloss to keep it that way.`, caption: '' },
    { ...secondCard, hook: 'Nobody tells you this before you book.' },
    ...otherCards,
  ]
  return pickInSettings(page, backupText, { ...sampleData, cards })
}

captureScreen('backup-onboarding', async (page) => {
  await page.goto('/')
  await pickBackupFile(page, backupText)
  await page.getByRole('dialog').waitFor()
})

captureScreen('backup-merge', (page) =>
  pickInSettings(page, backupText, { ...sampleData, cards: sampleData.cards.slice(5) }),
)

captureScreen('backup-conflicts', pickWithConflicts)

captureScreen('backup-conflict-versions', async (page) => {
  await pickWithConflicts(page)
  await pressButton(page, /Script · Caption/)
  await page.getByText('Empty').waitFor()
})

captureScreen('backup-skipped-card', (page) => {
  const cards = [
    ...sampleData.cards,
    buildCard({ title: 'Salon tour', script: 'a'.repeat(3_000_000) }),
  ]
  const preferences = buildPreferences({ defaultReminderOffsetMin: 15 })
  const content = buildBackupText({ ...sampleData, cards, preferences })
  return pickInSettings(page, content, { ...sampleData, cards: [] })
})

captureScreen('backup-part', (page) => {
  const partText = JSON.stringify({ ...JSON.parse(backupText), part: { number: 1, count: 2 } })
  return pickInSettings(page, partText, { ...sampleData, cards: [] })
})

captureScreen('backup-nothing-to-restore', async (page) => {
  await page.goto('/')
  await pickBackupFile(page, backupText)
  await pressButton(page, 'Have Pro? Restore purchases')
  await page.getByText('No active subscription found').waitFor()
})

captureScreen('backup-up-to-date', (page) => pickInSettings(page, backupText))

captureScreen('backup-truncated', (page) => pickInSettings(page, backupText.slice(0, 500)))

captureScreen('backup-unreadable-record', async (page) => {
  await openApp(page)
  await page.evaluate(() => localStorage.setItem('card:damaged', '{'))
  await page.reload()
  await pressButton(page, 'Settings')
  await pressButton(page, /^Export all data/)
})
