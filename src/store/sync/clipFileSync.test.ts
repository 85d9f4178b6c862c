import type { Clip } from '@/domain/clips/clip'
import { MAX_CACHE_SIZE_BYTES } from '@/domain/clips/eviction'
import { deleteBrand } from '@/store/state/brandStore'
import { deleteCards } from '@/store/state/cardStore'
import { runUndoable, undoLatest, UNDO_TIMEOUT_MS } from '@/store/state/undoStore'
import { buildFakeVideo } from '@dev/fakes/clipFiles'
import { BRAND_ID, buildBrand, buildCard, buildClip } from '@test/factories'
import { createFakeServices, type FakeServices } from '@test/fakes/services'
import { startStores, stopStores } from '@test/startStores'

import { SYNC_DELAY_MS } from './debouncedSync'

const card = buildCard()
const savedClip = buildClip(card.id)
const keptClip = buildClip(card.id, { state: 'kept' })

let services: FakeServices

beforeEach(() => {
  services = createFakeServices()
})

afterEach(stopStores)

async function startSync(clips: Clip[], files = clips.map(buildFakeVideo)) {
  services.clipFiles.store.setState({ files })
  await startStores({ brands: [buildBrand()], cards: [card], clips }, services)
}

/** Returns the directory of each file, in alphabetical order. */
function listDirectories() {
  return services.clipFiles.store
    .getState()
    .files.map(({ directory }) => directory)
    .sort()
}

function waitForDelay(delayMs: number) {
  return new Promise((resolve) => setTimeout(resolve, delayMs))
}

function deleteCardWithUndo() {
  runUndoable('Card deleted', () => deleteCards(({ id }) => id === card.id))
}

describe('startClipFileSync', () => {
  it('moves a video to the cache once the photo library has it', async () => {
    await startSync([keptClip])

    expect(listDirectories()).toEqual(['cache', 'thumbnails'])
  })

  it('keeps a video out of the cache while its save fails', async () => {
    services.mediaLibrary.store.setState({ shouldFail: true })

    await startSync([keptClip])

    expect(listDirectories()).toEqual(['thumbnails', 'unsaved'])
  })

  it('creates the thumbnail of a video that moved during the first attempt', async () => {
    const { createThumbnail } = services.clipFiles
    const { saveVideo } = services.mediaLibrary
    services.mediaLibrary.saveVideo = (uri) => waitForDelay(10).then(() => saveVideo(uri))
    services.clipFiles.createThumbnail = (uri, name) =>
      waitForDelay(20).then(() => createThumbnail(uri, name))

    await startSync([keptClip])
    await jest.advanceTimersByTimeAsync(2 * SYNC_DELAY_MS)

    expect(listDirectories()).toEqual(['cache', 'thumbnails'])
  })

  it('keeps the thumbnail of an evicted video', async () => {
    await startSync(
      [savedClip],
      [{ ...buildFakeVideo(savedClip), sizeBytes: MAX_CACHE_SIZE_BYTES + 1 }],
    )

    expect(listDirectories()).toEqual(['thumbnails'])
  })

  it('never evicts an unsaved video', async () => {
    services.mediaLibrary.store.setState({ shouldFail: true })

    await startSync(
      [keptClip],
      [{ ...buildFakeVideo(keptClip), sizeBytes: MAX_CACHE_SIZE_BYTES + 1 }],
    )

    expect(listDirectories()).toContain('unsaved')
  })

  it('deletes every file of a deleted card once Undo has expired', async () => {
    await startSync([savedClip])
    await services.clipFiles.copyForSharing(buildFakeVideo(savedClip).uri, savedClip.id, 'Take.mov')

    deleteCardWithUndo()
    await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS + SYNC_DELAY_MS)

    expect(listDirectories()).toEqual([])
  })

  it('restores the files of a deleted card on Undo', async () => {
    services.mediaLibrary.store.setState({ shouldFail: true })
    await startSync([keptClip])
    deleteCardWithUndo()
    await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS - 1)

    undoLatest()

    expect(listDirectories()).toEqual(['thumbnails', 'unsaved'])
  })

  it('deletes the files of a deleted brand', async () => {
    await startSync([savedClip])

    deleteBrand(BRAND_ID)
    await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS)

    expect(listDirectories()).toEqual([])
  })
})
