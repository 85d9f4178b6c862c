import { deleteBrand } from '@/store/state/brandStore'
import { updateCard } from '@/store/state/cardStore'
import { updatePreferences } from '@/store/state/preferencesStore'
import { createFakeLifecycleService } from '@dev/fakes/lifecycle'
import { BRAND_ID, buildBrand, buildCard, buildClip, buildMessage } from '@test/factories'
import { createFakeStorage } from '@test/fakes/storage'
import { buildStorageEntries } from '@test/storageEntries'

import { flushWrites, loadStores, startPersistence } from './persistence'
import { useStorageStatusStore } from './storageStatusStore'

const card = buildCard()

async function startWithEntries(entries: [string, string][]) {
  const services = {
    storage: createFakeStorage(entries),
    lifecycle: createFakeLifecycleService(),
    reportError: jest.fn(),
  }
  await loadStores(services)
  startPersistence(services)
  await flushWrites()
  return services
}

function renameCard() {
  updateCard(card.id, (storedCard) => ({ ...storedCard, title: 'New title' }))
}

describe('startPersistence', () => {
  it('stores the format version', async () => {
    const { storage } = await startWithEntries([])

    expect(storage.values.get('format-version')).toBe('2')
  })

  it('writes one key for an edit', async () => {
    const { storage } = await startWithEntries(buildStorageEntries({ cards: [card, buildCard()] }))
    const multiSet = jest.spyOn(storage, 'multiSet')

    renameCard()
    await flushWrites()

    expect(multiSet.mock.calls).toEqual([
      [[[`card:${card.id}`, expect.stringContaining('New title')]]],
    ])
  })

  it('writes without delay when the app goes to the background', async () => {
    const { storage, lifecycle } = await startWithEntries(buildStorageEntries({ cards: [card] }))

    renameCard()
    lifecycle.setActive(false)
    await jest.advanceTimersByTimeAsync(0)

    expect(storage.values.get(`card:${card.id}`)).toContain('New title')
  })

  it("removes the keys of a deleted brand's cards, clips and messages", async () => {
    const { storage } = await startWithEntries(
      buildStorageEntries({
        brands: [buildBrand()],
        cards: [card],
        clips: [buildClip(card.id)],
        messages: [buildMessage()],
      }),
    )

    deleteBrand(BRAND_ID)
    await flushWrites()

    expect([...storage.values.keys()]).toEqual(['format-version'])
  })

  it('leaves an unreadable record untouched', async () => {
    const { storage } = await startWithEntries([
      ...buildStorageEntries({ cards: [card] }),
      ['card:corrupt', '{"id":'],
    ])

    renameCard()
    await flushWrites()

    expect(storage.values.get('card:corrupt')).toBe('{"id":')
  })

  describe('with a corrupt value that a change overwrites', () => {
    const corruptText = '{"appearance":"da'

    async function overwriteCorruptPreferences() {
      const { storage } = await startWithEntries([['preferences', corruptText]])
      updatePreferences({ appearance: 'light' })
      await flushWrites()
      return storage
    }

    it('keeps a copy of its text', async () => {
      const storage = await overwriteCorruptPreferences()

      expect(storage.values.get('corrupt:preferences')).toBe(JSON.stringify(corruptText))
    })

    it('stores the change', async () => {
      const storage = await overwriteCorruptPreferences()

      expect(storage.values.get('preferences')).toContain('"appearance":"light"')
    })

    it('no longer reports the key as unreadable', async () => {
      await overwriteCorruptPreferences()

      expect(useStorageStatusStore.getState().unreadableKeys).toEqual([])
    })
  })
})
