import { useClipStore } from '@/store/state/clipStore'
import { buildFakeFile, type FakeClipFile } from '@dev/fakes/clipFiles'
import { buildBrand, buildCard, buildClip } from '@test/factories'
import { createFakeServices } from '@test/fakes/services'
import { startStores, stopStores } from '@test/startStores'

// The records and the file name are written out as format version 1 has them.
const card = buildCard()
const { id, cardId, recordedAt } = buildClip(card.id)
const unfinishedRecord = JSON.stringify({ id, cardId, recordedAt, assetId: null, durationSec: 0 })
const unsavedRecord = JSON.stringify({ id, cardId, recordedAt, assetId: null, durationSec: 45 })
const savedRecord = JSON.stringify({ id, cardId, recordedAt, assetId: 'ph://1', durationSec: 45 })
const movedFile = buildFakeFile('unsaved', `${id}_${cardId}_45000_${Date.parse(recordedAt)}`)

afterEach(stopStores)

function buildCameraFile(secAfterStart: number) {
  const modifiedAtMs = Date.parse(recordedAt) + secAfterStart * 1000
  return { ...buildFakeFile('camera', `recording${secAfterStart}`), modifiedAtMs }
}

async function launchWith(
  record: string | null,
  files: FakeClipFile[],
  cardRecord = JSON.stringify(card),
) {
  const services = createFakeServices()
  services.storage.values.set(`card:${cardId}`, cardRecord)
  if (record !== null) services.storage.values.set(`clip:${id}`, record)
  services.clipFiles.store.setState({ files })
  return startStores({ brands: [buildBrand()] }, services)
}

describe('a launch', () => {
  it.each([
    ['its save had failed', unsavedRecord, movedFile],
    ['its file was never moved', unsavedRecord, buildCameraFile(46)],
    ['only its start was stored', unfinishedRecord, movedFile],
    ['the process ended during its recording', unfinishedRecord, buildCameraFile(45)],
    ['its record was never stored', null, movedFile],
  ])('saves a take when %s', async (_cause, record, file) => {
    await launchWith(record, [file])

    expect(useClipStore.getState().get(id)).toMatchObject({
      cardId,
      recordedAt,
      state: 'saved',
      assetId: 'ph://asset-1',
      durationSec: 45,
    })
  })

  it('moves the remaining file of a saved take to the cache', async () => {
    const { clipFiles } = await launchWith(savedRecord, [movedFile])

    expect(clipFiles.listFiles('cache')).toHaveLength(1)
  })

  it('does not save a saved take again', async () => {
    const { mediaLibrary } = await launchWith(savedRecord, [movedFile])

    expect(mediaLibrary.store.getState().savedUris).toEqual([])
  })

  it('takes the first camera file written after the start of the recording', async () => {
    await launchWith(unfinishedRecord, [90, -5, 30].map(buildCameraFile))

    expect(useClipStore.getState().get(id)?.durationSec).toBe(30)
  })

  it.each([
    ['no file', []],
    ['an empty file', [{ ...buildCameraFile(45), sizeBytes: 0 }]],
    ['less than a second', [buildCameraFile(0.5)]],
  ])('removes a recording that wrote %s', async (_description, files) => {
    await launchWith(unfinishedRecord, files)

    expect(useClipStore.getState().size).toBe(0)
  })

  it.each([
    ['a camera file of no clip', buildCameraFile(45)],
    ['a shared copy', buildFakeFile('shared', id)],
    [
      'a video of a deleted card',
      buildFakeFile('unsaved', `${buildCard().id}_${buildCard().id}_45000_0`),
    ],
  ])('deletes %s', async (_description, file) => {
    const { clipFiles } = await launchWith(savedRecord, [file])

    expect(clipFiles.store.getState().files).toEqual([])
  })

  it('leaves the file of an unreadable clip untouched', async () => {
    const { clipFiles } = await launchWith('{', [movedFile])

    expect(clipFiles.store.getState().files).toEqual([movedFile])
  })

  it('saves a take whose card is unreadable', async () => {
    const { mediaLibrary } = await launchWith(null, [movedFile], '{')

    expect(mediaLibrary.store.getState().savedUris).toEqual([movedFile.uri])
  })
})
