import { screen, waitFor } from '@testing-library/react-native'

import { MAX_BACKUP_SIZE_BYTES } from '@/domain/backup/backup'
import { getCards } from '@/store/state/cardStore'
import { SYNC_DELAY_MS } from '@/store/sync/debouncedSync'
import { pickFileInOnboarding, pickFileInSettings } from '@test/backupActions'
import {
  buildBackupText,
  buildBrand,
  buildCard,
  buildProEntitlement,
  buildSecondBrand,
} from '@test/factories'
import { buildPickedFile } from '@test/fakes/documentPicker'
import { advanceTime, pressButton } from '@test/renderApp'

const cards = [buildCard(), buildCard(), buildCard({ status: 'idea' })]
const backupText = buildBackupText({ cards })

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

  it('restores the subscription from the preview of several brands', async () => {
    const { billing } = await pickFileInOnboarding(
      buildBackupText({ brands: [buildBrand(), buildSecondBrand()] }),
    )
    billing.store.setState({ restorableEntitlement: buildProEntitlement() })

    await pressButton('Have Pro? Restore purchases')

    expect(await screen.findByText('Pro is restored for every brand.')).toBeOnTheScreen()
  })

  it('says when the file is one of several', async () => {
    const text = JSON.stringify({ ...JSON.parse(backupText), part: { number: 1, count: 2 } })

    await pickFileInSettings(buildPickedFile(text))

    expect(await screen.findByText(/^This is file 1 of 2\./)).toBeOnTheScreen()
  })

  it('goes from Onboarding to Home', async () => {
    await pickFileInOnboarding(backupText)

    await pressButton('Restore')

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected()
  })

  it('schedules a reminder on a phone that has not requested the permission yet', async () => {
    const card = buildCard({
      status: 'scheduled',
      scheduledAt: '2027-01-10T09:00:00.000Z',
      reminderOffsetMin: 60,
    })
    const { notifications } = await pickFileInOnboarding(buildBackupText({ cards: [card] }))

    await pressButton('Restore')
    await advanceTime(SYNC_DELAY_MS)

    expect(notifications.getReminders()).toMatchObject([
      { triggerAt: new Date('2027-01-10T08:00:00.000Z') },
    ])
  })

  it('requests no permission for a backup without reminders', async () => {
    const { permissions } = await pickFileInOnboarding(backupText)

    await pressButton('Restore')
    await screen.findByText('Backup restored')

    expect(await permissions.getStatus('notifications')).toBe('requestable')
  })

  it.each([
    ['a truncated file', backupText.slice(0, -200), /is cut short/],
    ['the JSON of another app', '{"notes":[]}', /isn’t a Hookline backup/],
    [
      'a newer format',
      backupText.replace('"formatVersion": 2', '"formatVersion": 3'),
      /newer version/,
    ],
    ['invalid preferences', backupText.replace('"system"', '"sepia"'), /“preferences.appearance”/],
  ])('rejects %s and names the cause', async (_name, text, expectedMessage) => {
    await pickFileInSettings(buildPickedFile(text))

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
    expect(getCards().size).toBe(0)
  })

  it('rejects a file over 50 MB without reading it', async () => {
    const file = buildPickedFile(backupText, { sizeBytes: MAX_BACKUP_SIZE_BYTES + 1 })

    await pickFileInSettings(file)

    expect(await screen.findByText(/larger than 50 MB/)).toBeOnTheScreen()
    expect(file.readText).not.toHaveBeenCalled()
  })

  it('shows an error when the file cannot be read', async () => {
    const readText = jest.fn().mockRejectedValue(new Error('EIO'))

    await pickFileInSettings(buildPickedFile(backupText, { readText }))

    expect(await screen.findByText(/^Couldn’t open that file/)).toBeOnTheScreen()
  })

  it('releases the temporary copy of the file', async () => {
    const file = buildPickedFile(backupText)

    await pickFileInSettings(file)

    await waitFor(() => expect(file.release).toHaveBeenCalled())
  })
})
