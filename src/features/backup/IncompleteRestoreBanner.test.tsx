import { screen } from '@testing-library/react-native'

import { getCards } from '@/store/state/cardStore'
import { RETRY_DELAY_MS } from '@/store/storage/writeQueue'
import { pickFileInSettings } from '@test/backupActions'
import { buildBackupText, buildCard } from '@test/factories'
import { buildPickedFile } from '@test/fakes/documentPicker'
import type { FakeStorage } from '@test/fakes/storage'
import { advanceTime, pressButton, restartApp } from '@test/renderApp'

const WARNING_TITLE = 'Your restore didn’t finish'
const backupText = buildBackupText({ cards: [buildCard(), buildCard(), buildCard()] })

/** Like iOS, stores the entries that fit and rejects the rest. Returns a function that frees space. */
function limitStorage(storage: FakeStorage, freeKeyCount: number) {
  const maxKeyCount = storage.values.size + freeKeyCount
  const multiSet = jest.spyOn(storage, 'multiSet').mockImplementation(async (entries) => {
    for (const [key, value] of entries) {
      if (!storage.values.has(key) && storage.values.size >= maxKeyCount) throw new Error('ENOSPC')
      storage.values.set(key, value)
    }
  })
  return () => multiSet.mockRestore()
}

async function restoreWithFreeKeys(freeKeyCount: number) {
  const services = await pickFileInSettings(buildPickedFile(backupText))
  await advanceTime(RETRY_DELAY_MS)
  const freeSpace = limitStorage(services.storage, freeKeyCount)
  await pressButton('Restore')
  await advanceTime(0)
  return { services, freeSpace }
}

describe('a restore on a phone without free storage', () => {
  it('says that it changed nothing', async () => {
    await restoreWithFreeKeys(0)

    expect(await screen.findByText(/^Nothing was restored/)).toBeOnTheScreen()
    expect(getCards().size).toBe(0)
  })
})

describe('a restore that runs out of storage', () => {
  it('says that the backup is not saved', async () => {
    await restoreWithFreeKeys(2)

    expect(await screen.findByText(/^The backup isn’t saved yet/)).toBeOnTheScreen()
  })

  it('is still reported after two restarts', async () => {
    const { services } = await restoreWithFreeKeys(2)

    await restartApp(services)
    await restartApp(services)

    expect(screen.getByText(WARNING_TITLE)).toBeOnTheScreen()
  })

  it('is not reported when a retried write stores the rest', async () => {
    const { services, freeSpace } = await restoreWithFreeKeys(2)
    freeSpace()
    await advanceTime(RETRY_DELAY_MS)

    await restartApp(services)

    expect(screen.queryByText(WARNING_TITLE)).not.toBeOnTheScreen()
  })

  it('is not reported after the file is restored again', async () => {
    const { services, freeSpace } = await restoreWithFreeKeys(2)
    await restartApp(services)
    freeSpace()

    await pressButton('Restore again')
    await pressButton('Restore')
    await screen.findByText('Backup restored')
    await restartApp(services)

    expect(screen.queryByText(WARNING_TITLE)).not.toBeOnTheScreen()
  })

  it('is not reported after the user confirms leaving it unfinished', async () => {
    const { services } = await restoreWithFreeKeys(2)
    await restartApp(services)

    await pressButton('Dismiss')
    await pressButton('Leave unfinished')

    expect(screen.queryByText(WARNING_TITLE)).not.toBeOnTheScreen()
  })
})
