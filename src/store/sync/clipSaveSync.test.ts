import { deleteCards, getCards } from '@/store/state/cardStore'
import { setReviewedCardId } from '@/store/state/clipReviewStore'
import { runUndoable, undoLatest } from '@/store/state/undoStore'
import { flushWrites } from '@/store/storage/persistence'
import { discardTake, keepClip } from '@/store/use-cases/chooseTake'
import { finishClip, startClip } from '@/store/use-cases/recordClip'
import { buildFakeFile } from '@dev/fakes/clipFiles'
import { buildBrand, buildCard } from '@test/factories'
import type { FakeServices } from '@test/fakes/services'
import { restartStores, startStores, stopStores } from '@test/startStores'

const card = buildCard()

let services: FakeServices
let clipId: string

beforeEach(async () => {
  services = await startStores({ brands: [buildBrand()], cards: [card] })
  setReviewedCardId(card.id)
  clipId = startClip({ cardId: card.id, stepId: null, startBlockIndex: 0 }).id
  const { uri } = services.clipFiles.writeFile(buildFakeFile('camera', 'recording'))
  finishClip(services, clipId, uri, { durationSec: 5, endBlockIndex: 0 })
  await flushWrites()
})

afterEach(stopStores)

function getSavedUris() {
  return services.mediaLibrary.store.getState().savedUris
}

async function keepAndSaveClip() {
  keepClip(clipId)
  await jest.advanceTimersByTimeAsync(0)
}

describe('termination within the write delay', () => {
  it('does not save a discarded take', async () => {
    discardTake(clipId)

    await restartStores(services)

    expect(getSavedUris()).toEqual([])
  })

  it('does not save a take twice', async () => {
    await keepAndSaveClip()

    await restartStores(services)

    expect(getSavedUris()).toHaveLength(1)
  })

  it('leaves the card of a saved take shot', async () => {
    await keepAndSaveClip()

    await restartStores(services)

    expect(getCards().get(card.id)?.status).toBe('shot')
  })

  it('saves the kept take of a card whose deletion was not stored', async () => {
    services.mediaLibrary.store.setState({ shouldFail: true })
    await keepAndSaveClip()
    await flushWrites()
    services.mediaLibrary.store.setState({ shouldFail: false })
    deleteCards(() => true)

    await restartStores(services)

    expect(getSavedUris()).toHaveLength(1)
  })
})

describe('Undo of a deletion during the save', () => {
  it('does not save the take twice', async () => {
    keepClip(clipId)
    runUndoable('Card deleted', () => deleteCards(() => true))
    await jest.advanceTimersByTimeAsync(0)

    undoLatest()
    await jest.advanceTimersByTimeAsync(0)

    expect(getSavedUris()).toHaveLength(1)
  })
})
