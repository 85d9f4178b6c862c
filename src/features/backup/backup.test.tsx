import { screen, waitFor } from '@testing-library/react-native'

import { MAX_BACKUP_SIZE_BYTES } from '@/domain/backup/parseBackup'
import type { PickedFile } from '@/services/documentPicker'
import { getCards } from '@/store/cardStore'
import type { StoredData } from '@/store/storage/readStoredData'
import { buildBackupText } from '@test/backupFactories'
import { buildBrand, buildCard, buildSecondBrand } from '@test/factories'
import { buildPickedFile } from '@test/fakes/documentPicker'
import { createFakeServices } from '@test/fakes/services'
import { launchApp, navigateTo, pressButton, renderApp } from '@test/renderApp'

const cards = [buildCard(), buildCard(), buildCard({ status: 'idea' })]
const backupText = buildBackupText({ cards })

async function pickFileInSettings(file: PickedFile | null, data: Partial<StoredData> = {}) {
  const services = await renderApp(data)
  services.documentPicker.pickJsonFile.mockResolvedValue(file)
  await navigateTo('Settings')
  await pressButton('Restore a backup')
  return services
}

describe('Export all data', () => {
  async function exportWithUnreadableCard() {
    const services = createFakeServices()
    services.storage.values.set('card:damaged', '{"id":')
    await renderApp({}, services)
    await navigateTo('Settings')
    await pressButton(/^Export all data/)
    return services
  }

  it('shows the date of the last export', async () => {
    await renderApp()
    await navigateTo('Settings')

    await pressButton('Export all data, Never exported')

    expect(await screen.findByText('Last export: 9 Jan')).toBeOnTheScreen()
  })

  it('shows an error when the file cannot be written', async () => {
    const { sharing } = await renderApp()
    sharing.shareFile.mockRejectedValue(new Error('ENOSPC'))
    await navigateTo('Settings')

    await pressButton(/^Export all data/)

    expect(await screen.findByText(/^Your data couldn’t be exported/)).toBeOnTheScreen()
  })

  it('reports an unreadable record before the export', async () => {
    await exportWithUnreadableCard()

    expect(await screen.findByText(/^The backup will be missing 1 card\./)).toBeOnTheScreen()
  })

  it('exports the readable records on confirmation', async () => {
    const { sharing } = await exportWithUnreadableCard()

    await pressButton('Export the rest')

    await waitFor(() => expect(sharing.shareFile).toHaveBeenCalledTimes(1))
  })
})

describe('Restore a backup', () => {
  it('shows the date of the backup and how many cards it would restore', async () => {
    await pickFileInSettings(buildPickedFile(backupText), { cards: cards.slice(0, 1) })

    expect(await screen.findByText('Exported on Saturday 2 January 2027, 10:00.')).toBeOnTheScreen()
    expect(screen.getByText('2 to restore')).toBeOnTheScreen()
  })

  it('adds the cards on confirmation', async () => {
    await pickFileInSettings(buildPickedFile(backupText))

    await pressButton('Restore')

    expect(await screen.findByText('Backup restored')).toBeOnTheScreen()
    expect([...getCards().values()]).toEqual(cards)
  })

  it('changes nothing when the preview is cancelled', async () => {
    await pickFileInSettings(buildPickedFile(backupText))

    await pressButton('Cancel')

    expect(getCards().size).toBe(0)
  })

  it('stays available when the picker is cancelled', async () => {
    await pickFileInSettings(null)

    expect(
      await screen.findByRole('button', { name: 'Restore a backup', disabled: false }),
    ).toBeOnTheScreen()
  })

  it('says when the phone already has everything in the backup', async () => {
    await pickFileInSettings(buildPickedFile(backupText), { cards })

    expect(await screen.findByRole('heading', { name: 'Already up to date' })).toBeOnTheScreen()
  })

  it('names the one brand that keeps AI on the free tier', async () => {
    const text = buildBackupText({ brands: [buildSecondBrand(), buildBrand()] })

    await pickFileInSettings(buildPickedFile(text))

    expect(await screen.findByText(/AI writes only for Studio Luna\./)).toBeOnTheScreen()
  })

  it('goes from Onboarding to Home', async () => {
    const { documentPicker } = await launchApp()
    documentPicker.pickJsonFile.mockResolvedValue(buildPickedFile(backupText))

    await pressButton('Restore a backup')
    await pressButton('Restore')

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected()
  })

  it('shows an error when the restored records cannot be written', async () => {
    const { storage } = await pickFileInSettings(buildPickedFile(backupText))
    jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('ENOSPC'))

    await pressButton('Restore')

    expect(await screen.findByText(/^The backup isn’t saved yet/)).toBeOnTheScreen()
  })

  it.each([
    ['a truncated file', backupText.slice(0, -200), /is cut short/],
    ['the JSON of another app', '{"notes":[]}', /isn’t a Hookline backup/],
    [
      'a newer format',
      backupText.replace('"formatVersion": 1', '"formatVersion": 2'),
      /newer version/,
    ],
    ['an invalid card', backupText.replace('"idea"', '"draft"'), /“status” in card 3/],
  ])('rejects %s and names the cause', async (_name, text, expectedMessage) => {
    await pickFileInSettings(buildPickedFile(text))

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
    expect(getCards().size).toBe(0)
  })

  it('rejects a file over 50 MB without reading it', async () => {
    const file = buildPickedFile(backupText, { sizeBytes: MAX_BACKUP_SIZE_BYTES + 1 })

    await pickFileInSettings(file)

    expect(await screen.findByText(/larger than 50 MB/)).toBeOnTheScreen()
    expect(file.readBytes).not.toHaveBeenCalled()
  })

  it('shows an error when the file cannot be read', async () => {
    const readBytes = jest.fn().mockRejectedValue(new Error('EIO'))

    await pickFileInSettings(buildPickedFile(backupText, { readBytes }))

    expect(await screen.findByText(/^That file couldn’t be opened/)).toBeOnTheScreen()
  })

  it('releases the temporary copy of the file', async () => {
    const file = buildPickedFile(backupText)

    await pickFileInSettings(file)

    await waitFor(() => expect(file.release).toHaveBeenCalled())
  })
})
