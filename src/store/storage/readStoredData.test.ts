import { DEFAULT_PREFERENCES } from '@/domain/preferences'
import { buildCard } from '@test/factories'
import { createFakeStorage } from '@test/fakes/storage'
import { buildStorageEntries } from '@test/storageEntries'

import { MAX_KEYS_PER_READ } from './readEntries'
import { NewerStorageFormatError, readStoredData } from './readStoredData'

const card = buildCard()
const cardEntries = buildStorageEntries({ cards: [card] })

describe('readStoredData', () => {
  it('returns defaults for empty storage', async () => {
    const { data } = await readStoredData(createFakeStorage())

    expect(data).toMatchObject({
      brands: [],
      cards: [],
      account: null,
      preferences: DEFAULT_PREFERENCES,
    })
  })

  it.each([
    ['truncated JSON', '{"id":'],
    ['a record that fails validation', JSON.stringify({ ...card, status: 'unknown' })],
  ])('reports %s and loads the other records', async (_description, value) => {
    const storage = createFakeStorage([...cardEntries, ['card:corrupt', value]])

    const result = await readStoredData(storage)

    expect(result).toMatchObject({
      data: { cards: [card] },
      unreadableEntries: [['card:corrupt', value]],
    })
  })

  it('loads the other records when one row cannot be read', async () => {
    const storage = createFakeStorage([...cardEntries, ['card:oversized', '{}']])
    jest.spyOn(storage, 'multiGet').mockRejectedValue(new Error('Row too big'))
    jest.spyOn(storage, 'getItem').mockImplementation(async (key) => {
      if (key === 'card:oversized') throw new Error('Row too big')
      return storage.values.get(key) ?? null
    })

    const result = await readStoredData(storage)

    expect(result).toMatchObject({
      data: { cards: [card] },
      unreadableEntries: [['card:oversized', null]],
    })
  })

  it('reads many keys in chunks', async () => {
    const cards = Array.from({ length: MAX_KEYS_PER_READ + 1 }, () => buildCard())
    const storage = createFakeStorage(buildStorageEntries({ cards }))
    const multiGet = jest.spyOn(storage, 'multiGet')

    const { data } = await readStoredData(storage)

    expect(multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([MAX_KEYS_PER_READ, 1])
    expect(data.cards).toEqual(cards)
  })

  it('rejects when the keys cannot be listed', async () => {
    const storage = createFakeStorage(cardEntries)
    jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('Database is locked'))

    await expect(readStoredData(storage)).rejects.toThrow('Database is locked')
  })

  it('rejects when no key can be read', async () => {
    const storage = createFakeStorage(cardEntries)
    const error = new Error('Database is locked')
    jest.spyOn(storage, 'multiGet').mockRejectedValue(error)
    jest.spyOn(storage, 'getItem').mockResolvedValueOnce('1').mockRejectedValue(error)

    await expect(readStoredData(storage)).rejects.toThrow('Database is locked')
  })

  it('rejects a newer format version', async () => {
    const storage = createFakeStorage([['format-version', '3']])

    await expect(readStoredData(storage)).rejects.toThrow(NewerStorageFormatError)
  })
})
