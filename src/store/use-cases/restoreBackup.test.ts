import fc from 'fast-check'

import type { BackupData } from '@/domain/backup/backup'
import { updateBrand } from '@/store/state/brandStore'
import { usePreferencesStore } from '@/store/state/preferencesStore'
import { readStoredData } from '@/store/storage/readStoredData'
import { useStorageStatusStore } from '@/store/storage/storageStatusStore'
import { backupDataArbitrary } from '@test/backupArbitrary'
import { NOW } from '@test/clock'
import {
  BRAND_ID,
  buildBackupText,
  buildBrand,
  buildCard,
  buildClip,
  buildCollections,
  buildPreferences,
  buildReply,
  parseValidBackup,
} from '@test/factories'
import { createFakeServices, type FakeServices } from '@test/fakes/services'
import { startStores, stopStores } from '@test/startStores'

import { createBackupFiles, getCollections } from './backup'
import { deleteAllData } from './deleteAllData'
import { restoreBackup } from './restoreBackup'

afterEach(stopStores)

function restoreData(data: Partial<BackupData>) {
  return restoreBackup(parseValidBackup(buildBackupText(data)), { includePreferences: true })
}

/** Gives each record a parent that exists, as the app's own records have. */
function linkRecords(data: BackupData) {
  const parentCard = buildCard()
  return {
    preferences: { ...data.preferences, activeBrandId: BRAND_ID },
    brands: [buildBrand(), ...data.brands],
    cards: [parentCard, ...data.cards].map((card) => ({ ...card, brandId: BRAND_ID })),
    messages: data.messages.map((message) => ({ ...message, brandId: BRAND_ID })),
    clips: data.clips.map((clip) => ({ ...clip, cardId: parentCard.id })),
  }
}

async function readStorage(services: FakeServices) {
  return (await readStoredData(services.storage)).data
}

describe('restoreBackup', () => {
  const card = buildCard()
  const collections = buildCollections({
    cards: [card, buildCard()],
    messages: [buildReply()],
    clips: [buildClip(card.id)],
  })

  it('keeps the edited text of a brand whose posting schedule the backup set later', async () => {
    const brand = buildBrand()
    const postingSchedule = { weekdays: [1], hours: 18, minutes: 0 }
    await startStores({ brands: [brand] })
    updateBrand(brand, { ...brand, businessDetails: 'Cuts from €40' })

    await restoreData({
      brands: [{ ...brand, postingSchedule, updatedAt: '2027-01-10T09:00:00.000Z' }],
    })

    expect(getCollections().brands).toMatchObject([
      { businessDetails: 'Cuts from €40', postingSchedule },
    ])
  })

  it('restores the same data after an export and deleteAllData', async () => {
    const property = fc.asyncProperty(backupDataArbitrary.map(linkRecords), async (data) => {
      const services = await startStores({
        ...data,
        preferences: buildPreferences(data.preferences),
      })
      // Startup removes blank steps and empty cards, so the stores can differ from `data`.
      const expectedCollections = getCollections()
      const backupText = createBackupFiles()[0].content
      await deleteAllData(services)

      await restoreBackup(parseValidBackup(backupText), { includePreferences: true })

      expect(await readStorage(services)).toEqual(
        expect.objectContaining({
          ...expectedCollections,
          preferences: expect.objectContaining(data.preferences),
        }),
      )
    })

    await fc.assert(property.afterEach(stopStores))
  })

  it('changes nothing in storage when the same backup is restored again', async () => {
    const services = await startStores()
    await restoreData(collections)
    const expectedValues = new Map(services.storage.values)

    await restoreData(collections)

    expect(services.storage.values).toEqual(expectedValues)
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
