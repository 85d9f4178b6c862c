import { screen, waitFor } from '@testing-library/react-native'

import { MAX_BACKUP_SIZE_BYTES } from '@/domain/backup/backup'
import { buildCard } from '@test/factories'
import { createFakeServices } from '@test/fakes/services'
import { navigateTo, pressButton, renderApp } from '@test/renderApp'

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

  it('shares data over 50 MB as several JSON files', async () => {
    const caption = 'a'.repeat(MAX_BACKUP_SIZE_BYTES / 2)
    const { sharing } = await renderApp({ cards: [buildCard({ caption }), buildCard({ caption })] })
    await navigateTo('Settings')

    await pressButton(/^Export all data/)
    await pressButton('Export file 1 of 2')
    await pressButton('Export file 2 of 2')

    expect(sharing.shareFile.mock.calls.map(([file]) => [file.fileName, file.mimeType])).toEqual([
      ['hookline-backup-2027-01-09-file-1-of-2.json', 'application/json'],
      ['hookline-backup-2027-01-09-file-2-of-2.json', 'application/json'],
    ])
  })

  it('shows an error when the file cannot be written', async () => {
    const { sharing } = await renderApp()
    sharing.shareFile.mockRejectedValue(new Error('ENOSPC'))
    await navigateTo('Settings')

    await pressButton(/^Export all data/)

    expect(await screen.findByText(/^Couldn’t export your data/)).toBeOnTheScreen()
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
