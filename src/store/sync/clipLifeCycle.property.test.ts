import fc from 'fast-check'

import type { Clip } from '@/domain/clips/clip'
import { deleteCards, getCards } from '@/store/state/cardStore'
import { useClipFileStore } from '@/store/state/clipFileStore'
import { setReviewedCardId } from '@/store/state/clipReviewStore'
import { useClipStore } from '@/store/state/clipStore'
import { listRecords } from '@/store/state/records'
import { runUndoable, undoLatest, UNDO_TIMEOUT_MS } from '@/store/state/undoStore'
import { flushWrites } from '@/store/storage/persistence'
import { acceptTake, discardTake, keepClip } from '@/store/use-cases/chooseTake'
import { finishClip, startClip } from '@/store/use-cases/recordClip'
import { recoverClip } from '@/store/use-cases/recoverClip'
import { saveClip } from '@/store/use-cases/saveClip'
import { buildFakeFile } from '@dev/fakes/clipFiles'
import { buildBrand, buildCard } from '@test/factories'
import { createFakeServices, type FakeServices } from '@test/fakes/services'
import { restartStores, startStores, stopStores } from '@test/startStores'
import { resetStores } from '@test/zustandMock'

import { SYNC_DELAY_MS } from './debouncedSync'

const cards = [buildCard(), buildCard()]
const cardIdArbitrary = fc.constantFrom(...cards.map(({ id }) => id))

const recordingArbitrary = fc.record({
  cardId: cardIdArbitrary,
  durationSec: fc.constantFrom(0.5, 2, 30),
  ending: fc.constantFrom('file', 'failedMove', 'rejection', 'noFile', 'timeout', 'termination'),
})
const actionArbitrary = fc.constantFrom(
  'keep',
  'retake',
  'discard',
  'undo',
  'closeCamera',
  'background',
  'deliverLateFile',
  'toggleSaveFailure',
  'retry',
  'deleteCard',
  'wait',
  'restart',
)
const sequenceArbitrary = fc.array(fc.oneof(recordingArbitrary, actionArbitrary, actionArbitrary), {
  maxLength: 40,
  size: 'max',
})

type ValueOf<T> = T extends fc.Arbitrary<infer Value> ? Value : never

/** What the user filmed. Each video has its own size, which identifies it in every directory. */
interface Video {
  clip: Clip
  uri: string
  sizeBytes: number
  durationSec: number
  isDiscarded: boolean
}

let services: FakeServices
let videos: Video[]
let lateVideos: Video[]
let librarySizes: (number | undefined)[]

function getSize(uri = '') {
  return services.clipFiles.getFileInfo(uri)?.sizeBytes
}

function deliverFile({ clip, uri, durationSec }: Video) {
  finishClip(services, clip.id, uri, { durationSec, endBlockIndex: 0 })
}

async function restartProcess() {
  lateVideos = []
  await restartStores(services)
}

async function recordVideo({ cardId, durationSec, ending }: ValueOf<typeof recordingArbitrary>) {
  if (!getCards().has(cardId)) return
  setReviewedCardId(cardId)
  const clip = startClip({ cardId, stepId: null, startBlockIndex: 0 })
  await jest.advanceTimersByTimeAsync(durationSec * 1000)
  if (ending === 'noFile') return recoverClip(services, clip)

  const sizeBytes = videos.length + 1
  const { uri } = services.clipFiles.writeFile({
    ...buildFakeFile('camera', `${sizeBytes}`),
    sizeBytes,
  })
  const video = { clip, uri, sizeBytes, durationSec, isDiscarded: durationSec < 1 }
  videos.push(video)

  if (ending === 'file') deliverFile(video)
  if (ending === 'rejection') recoverClip(services, clip)
  if (ending === 'timeout') lateVideos.push(video)
  if (ending === 'termination') await restartProcess()
  if (ending === 'failedMove') {
    const moveVideo = jest.spyOn(services.clipFiles, 'moveVideo').mockImplementation(() => {
      throw new Error('No space left on device')
    })
    deliverFile(video)
    moveVideo.mockRestore()
  }
}

async function applyAction(action: ValueOf<typeof actionArbitrary>) {
  const clips = useClipStore.getState()
  const reviewedVideo = videos.findLast(({ clip }) => clips.get(clip.id)?.state === 'review')

  switch (action) {
    case 'keep':
      return reviewedVideo && acceptTake(reviewedVideo.clip, null)
    case 'retake':
      return reviewedVideo && keepClip(reviewedVideo.clip.id)
    case 'discard':
      if (reviewedVideo === undefined) return
      reviewedVideo.isDiscarded = true
      return discardTake(reviewedVideo.clip.id)
    case 'undo':
      undoLatest()
      for (const video of videos) {
        const isRestored = !clips.has(video.clip.id) && useClipStore.getState().has(video.clip.id)
        if (isRestored) video.isDiscarded = video.durationSec < 1
      }
      return
    case 'closeCamera':
      return setReviewedCardId(null)
    case 'background':
      return services.lifecycle.simulateForeground()
    case 'deliverLateFile':
      return lateVideos.splice(0, 1).forEach(deliverFile)
    case 'toggleSaveFailure':
      return services.mediaLibrary.store.setState(({ shouldFail }) => ({ shouldFail: !shouldFail }))
    case 'retry': {
      const keptClips = [...clips.values()].filter(({ state }) => state === 'kept')
      return Promise.all(keptClips.map((clip) => saveClip(services, clip)))
    }
    case 'deleteCard':
      // The Camera cannot delete a card, and leaving it takes longer than the write delay.
      setReviewedCardId(null)
      await flushWrites()
      return runUndoable('Card deleted', () => deleteCards(({ id }) => id === cards[0]?.id))
    case 'wait':
      return jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS + SYNC_DELAY_MS)
    case 'restart':
      return restartProcess()
  }
}

/** Checks `assertResult` after each of many random sequences. */
function checkSequences(assertResult: () => Promise<void>) {
  const property = fc.asyncProperty(sequenceArbitrary, async (sequence) => {
    resetStores()
    videos = []
    lateVideos = []
    librarySizes = []
    services = createFakeServices()
    services.mediaLibrary.store.subscribe(({ savedUris }, previous) => {
      if (savedUris !== previous.savedUris) librarySizes.push(getSize(savedUris.at(-1)))
    })
    await startStores({ brands: [buildBrand()], cards }, services)

    for (const operation of sequence) {
      await (typeof operation === 'string' ? applyAction(operation) : recordVideo(operation))
      await jest.advanceTimersByTimeAsync(100)
    }
    await assertResult()
  })
  return fc.assert(property.afterEach(stopStores))
}

describe('after any sequence of recordings, choices, failures and restarts', () => {
  it('each remaining take is in the photo library once, or can be retried', () =>
    checkSequences(async () => {
      await restartProcess()

      const retryableSizes = listRecords(useClipStore)
        .filter(({ state }) => state === 'kept')
        .map(({ id }) => getSize(useClipFileStore.getState().videos.get(id)?.uri))
      const sizes = [...librarySizes, ...retryableSizes]
      const lostOrDuplicatedVideos = videos
        .filter(({ clip, isDiscarded }) => !isDiscarded && getCards().has(clip.cardId))
        .filter(({ sizeBytes }) => sizes.filter((size) => size === sizeBytes).length !== 1)
      expect(lostOrDuplicatedVideos).toEqual([])
    }))

  it('no discarded take is in the photo library', () =>
    checkSequences(async () => {
      await restartProcess()

      const discardedVideos = videos.filter(({ isDiscarded }) => isDiscarded)
      expect(discardedVideos.filter(({ sizeBytes }) => librarySizes.includes(sizeBytes))).toEqual(
        [],
      )
    }))

  it('no file outlives its clip', () =>
    checkSequences(async () => {
      lateVideos.forEach(deliverFile)
      await applyAction('wait')

      const clipSizes = videos
        .filter(({ clip }) => useClipStore.getState().has(clip.id))
        .map(({ sizeBytes }) => sizeBytes)
      const { files } = services.clipFiles.store.getState()
      expect(files.filter(({ sizeBytes }) => !clipSizes.includes(sizeBytes))).toEqual([])
    }))
})
