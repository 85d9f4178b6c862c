import { screen } from '@testing-library/react-native'

import type { BackupData } from '@/domain/backup/backup'
import { getCards } from '@/store/state/cardStore'
import { usePreferencesStore } from '@/store/state/preferencesStore'
import type { StoredData } from '@/store/storage/readStoredData'
import { pickFileInSettings } from '@test/backupActions'
import {
  BRAND_ID,
  buildBackupText,
  buildBrand,
  buildCard,
  buildPreferences,
  buildSecondBrand,
} from '@test/factories'
import { buildPickedFile } from '@test/fakes/documentPicker'
import { pressButton, pressRadio, pressTwice, user } from '@test/renderApp'

function pickBackup(backup: Partial<BackupData>, local: Partial<StoredData> = {}) {
  return pickFileInSettings(buildPickedFile(buildBackupText(backup)), local)
}

async function confirmRestore() {
  await pressButton('Restore')
  await screen.findByText('Backup restored')
}

function listScripts() {
  return [...getCards().values()].map(({ script, status }) => [status, script])
}

describe('a card whose script was erased after the export', () => {
  const card = buildCard({ title: 'Box dye', script: 'Rinse cool.' })
  const erasedCard = { ...card, script: '', updatedAt: '2027-01-08T09:00:00.000Z' }

  beforeEach(() => pickBackup({ cards: [card] }, { cards: [erasedCard] }))

  it('is named with the field that differs', async () => {
    expect(
      await screen.findByRole('button', { name: 'Box dye, Script, Keep both' }),
    ).toBeOnTheScreen()
  })

  it('shows the text of the backup', async () => {
    await pressButton(/^Box dye, Script/)

    expect(await screen.findByText('Rinse cool.')).toBeOnTheScreen()
  })

  it('gets an archived copy with the script by default', async () => {
    await confirmRestore()

    expect(listScripts()).toEqual([
      ['scripted', ''],
      ['archived', 'Rinse cool.'],
    ])
  })

  it('gets one copy after a double tap', async () => {
    await screen.findByRole('button', { name: 'Restore' })

    await pressTwice('Restore')
    await screen.findByText('Backup restored')

    expect(getCards().size).toBe(2)
  })

  it('gets the script back when the user chooses the backup', async () => {
    await pressButton(/^Box dye, Script/)
    await pressRadio('Backup')
    await pressButton('Done')

    await confirmRestore()

    expect(listScripts()).toEqual([['scripted', 'Rinse cool.']])
  })

  it('is up to date at the second restore', async () => {
    await confirmRestore()

    await pressButton('Restore a backup')

    expect(await screen.findByRole('heading', { name: 'Already up to date' })).toBeOnTheScreen()
  })
})

describe('many cards whose text differs', () => {
  const cards = [1, 2, 3, 4, 5, 6].map((number) =>
    buildCard({ title: `Card ${number}`, script: 'Exported' }),
  )

  beforeEach(() =>
    pickBackup({ cards }, { cards: cards.map((card) => ({ ...card, script: 'Local' })) }),
  )

  it('take one choice for all', async () => {
    await pressRadio('Backup')

    await confirmRestore()

    expect(listScripts()).toEqual(Array(6).fill(['scripted', 'Exported']))
  })

  it('are all named after Show more', async () => {
    await pressButton('Show more, 1')

    expect(screen.getByRole('button', { name: /^Card 6, Script/ })).toBeOnTheScreen()
  })
})

describe('a backup with a card that is too large', () => {
  const card = buildCard()

  beforeEach(() =>
    pickBackup({ cards: [card, buildCard({ title: 'Novel', script: 'a'.repeat(3_000_000) })] }),
  )

  it('names that card', async () => {
    expect(await screen.findByText('The card “Novel” is too large.')).toBeOnTheScreen()
  })

  it('restores the other cards', async () => {
    await confirmRestore()

    expect([...getCards().values()]).toEqual([card])
  })
})

describe('a user who created a brand before restoring', () => {
  const newBrand = buildSecondBrand()

  beforeEach(() =>
    pickBackup(
      { preferences: buildPreferences({ appearance: 'dark' }) },
      { brands: [newBrand], preferences: buildPreferences({ activeBrandId: newBrand.id }) },
    ),
  )

  it('gets the preferences of the backup', async () => {
    await confirmRestore()

    expect(usePreferencesStore.getState().appearance).toBe('dark')
  })

  it('can leave the preferences out', async () => {
    await user.press(await screen.findByRole('checkbox', { name: /^Preferences/ }))

    await confirmRestore()

    expect(usePreferencesStore.getState().appearance).toBe('system')
  })

  it('gets the restored brand as the active one', async () => {
    await confirmRestore()

    expect(usePreferencesStore.getState().activeBrandId).toBe(BRAND_ID)
  })
})

describe('a user who has changed the preferences', () => {
  it('keeps them by default', async () => {
    await pickBackup(
      { preferences: buildPreferences({ appearance: 'dark' }) },
      { preferences: buildPreferences({ appearance: 'light' }) },
    )

    await confirmRestore()

    expect(usePreferencesStore.getState().appearance).toBe('light')
  })
})

describe('a backup that adds no brand', () => {
  it('has no notice about locked brands', async () => {
    const brands = [buildBrand(), buildSecondBrand()]

    await pickBackup({ brands, cards: [buildCard()] }, { brands })

    await screen.findByRole('heading', { name: 'Restore this backup?' })
    expect(screen.queryByText(/AI writes only for/)).not.toBeOnTheScreen()
  })
})
