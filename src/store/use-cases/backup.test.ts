import fc from 'fast-check'

import type { BackupData } from '@/domain/backup/backup'
import { usePreferencesStore } from '@/store/state/preferencesStore'
import { readStoredData } from '@/store/storage/readStoredData'
import { useStorageStatusStore } from '@/store/storage/storageStatusStore'
import { backupDataArbitrary } from '@test/backupArbitrary'
import { NOW } from '@test/clock'
import {
  buildAccount,
  buildBackupText,
  buildCard,
  buildClip,
  buildCollections,
  buildPreferences,
  buildProEntitlement,
  buildQuota,
  buildReply,
  parseValidBackup,
} from '@test/factories'
import { createFakeServices, type FakeServices } from '@test/fakes/services'
import { startStores, stopStores } from '@test/startStores'

import { createBackupFiles, restoreBackup, shareBackupFile } from './backup'
import { deleteAllData } from './deleteAllData'

afterEach(stopStores)

function exportText() {
  return createBackupFiles()[0].content
}

function restoreData(data: Partial<BackupData>) {
  return restoreBackup(parseValidBackup(buildBackupText(data)))
}

async function readStorage(services: FakeServices) {
  return (await readStoredData(services.storage)).data
}

describe('createBackupFiles', () => {
  it('omits the account, the token, the entitlement and the quota', async () => {
    await startStores({
      account: buildAccount(),
      entitlement: buildProEntitlement(),
      quota: buildQuota(),
    })

    const backup = JSON.parse(exportText())

    expect(Object.keys(backup)).toEqual([
      'format',
      'formatVersion',
      'exportedAt',
      'preferences',
      'brands',
      'cards',
      'messages',
      'clips',
    ])
  })
})

describe('shareBackupFile', () => {
  const file = { fileName: 'backup.json', content: '{}', part: { number: 1, count: 1 } }

  it('does not record an export before its last file', async () => {
    const services = await startStores(buildCollections())

    await shareBackupFile(services, { ...file, part: { number: 1, count: 2 } })

    expect(usePreferencesStore.getState().lastExportedAt).toBeNull()
  })

  it('does not record an export that failed', async () => {
    const services = await startStores(buildCollections())
    services.sharing.shareFile.mockRejectedValue(new Error('ENOSPC'))

    await expect(shareBackupFile(services, file)).rejects.toThrow('ENOSPC')

    expect(usePreferencesStore.getState().lastExportedAt).toBeNull()
  })
})

describe('restoreBackup', () => {
  const card = buildCard()
  const collections = buildCollections({
    cards: [card, buildCard()],
    messages: [buildReply()],
    clips: [buildClip(card.id)],
  })

  it('restores the same data after an export and deleteAllData', async () => {
    const property = fc.asyncProperty(backupDataArbitrary, async (data) => {
      const services = await startStores({
        ...data,
        preferences: buildPreferences(data.preferences),
      })
      const backupText = exportText()
      await deleteAllData(services)

      await restoreBackup(parseValidBackup(backupText))

      expect(await readStorage(services)).toEqual(
        expect.objectContaining({
          ...data,
          preferences: expect.objectContaining(data.preferences),
        }),
      )
    })

    await fc.assert(property.afterEach(stopStores))
  })

  it('writes nothing when the same backup is restored again', async () => {
    const services = await startStores()
    await restoreData(collections)
    const multiSet = jest.spyOn(services.storage, 'multiSet')

    await restoreData(collections)

    expect(multiSet).not.toHaveBeenCalled()
  })

  it('completes a restore that was interrupted after the first card', async () => {
    const services = await startStores(buildCollections({ cards: [card] }))

    await restoreData(collections)

    expect(await readStorage(services)).toMatchObject(collections)
  })

  it('keeps a local card that is not in the backup', async () => {
    const localCard = buildCard()
    const services = await startStores(buildCollections({ cards: [localCard] }))

    await restoreData(collections)

    expect((await readStorage(services)).cards).toContainEqual(localCard)
  })

  it('keeps the preferences of a phone that already has a brand', async () => {
    await startStores({
      ...buildCollections(),
      preferences: buildPreferences({ appearance: 'light' }),
    })

    await restoreData({ preferences: buildPreferences({ appearance: 'dark' }) })

    expect(usePreferencesStore.getState().appearance).toBe('light')
  })

  it('does not restore AI consent on another installation', async () => {
    await startStores()

    await restoreData({ preferences: buildPreferences({ aiConsentAt: NOW.toISOString() }) })

    expect(usePreferencesStore.getState().aiConsentAt).toBeNull()
  })

  describe('with an unreadable record that the backup contains', () => {
    function startWithUnreadableCard() {
      const services = createFakeServices()
      services.storage.values.set(`card:${card.id}`, '{"id":')
      return startStores(buildCollections(), services)
    }

    it('overwrites the stored value', async () => {
      const services = await startWithUnreadableCard()

      await restoreData({ cards: [card] })

      expect((await readStorage(services)).cards).toEqual([card])
    })

    it('removes its key from unreadableKeys', async () => {
      await startWithUnreadableCard()

      await restoreData({ cards: [card] })

      expect(useStorageStatusStore.getState().unreadableKeys).toEqual([])
    })
  })
})
