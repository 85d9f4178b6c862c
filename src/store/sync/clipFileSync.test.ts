import type { Clip } from '@/domain/clips/clip'
import { getClipFileName } from '@/domain/clips/clipFileName'
import type { TemporaryFile } from '@/domain/clips/temporaryFile'
import { useBrandStore } from '@/store/state/brandStore'
import { deleteCards, useCardStore } from '@/store/state/cardStore'
import { putClip, unlinkClip, useClipStore } from '@/store/state/clipStore'
import { putRecords } from '@/store/state/records'
import { runUndoable, UNDO_TIMEOUT_MS, undoLatest } from '@/store/state/undoStore'
import { useStorageStatusStore } from '@/store/storage/storageStatusStore'
import { createFakeClipFileService } from '@dev/fakes/clipFiles'
import { buildBrand, buildCard, buildClip } from '@test/factories'

import { FILE_CLEANUP_DELAY_MS, startClipFileSync } from './clipFileSync'

const card = buildCard()
const unsavedClip = buildClip(card.id, { assetId: null })
const unfinishedClip = { ...unsavedClip, durationSec: 0 }
const temporaryFile = {
  uri: 'file:///cache/recording.mov',
  modifiedAtMs: Date.parse(unsavedClip.recordedAt) + 45_000,
}

/** Starts the sync with `clips` in the store and a file for each of `fileClips`. */
function startSync(clips: Clip[], fileClips = clips, temporaryFiles: TemporaryFile[] = []) {
  putRecords(useBrandStore, [buildBrand()])
  putRecords(useCardStore, [card])
  putRecords(useClipStore, clips)
  const clipFiles = createFakeClipFileService()
  clipFiles.store.setState({ fileNames: fileClips.map(getClipFileName) })
  jest.spyOn(clipFiles, 'listTemporaryFiles').mockReturnValue(temporaryFiles)
  startClipFileSync({ clipFiles, reportError: jest.fn() })
  return clipFiles
}

describe('startClipFileSync at launch', () => {
  it('keeps the file of an unsaved clip', () => {
    expect(startSync([unsavedClip]).listFileNames()).toHaveLength(1)
  })

  it('deletes the file of a clip that the photo library has', () => {
    expect(startSync([buildClip(card.id)]).listFileNames()).toEqual([])
  })

  it('links a file whose clip was never written to storage', () => {
    startSync([], [unsavedClip])

    expect(useClipStore.getState().get(unsavedClip.id)).toEqual(unsavedClip)
  })

  it('takes the duration from the file name when only the start of the clip was stored', () => {
    startSync([unfinishedClip], [unsavedClip])

    expect(useClipStore.getState().get(unsavedClip.id)).toEqual(unsavedClip)
  })

  it('retries a move that failed', () => {
    const clipFiles = startSync([unsavedClip], [], [temporaryFile])

    expect(clipFiles.listFileNames()).toEqual([getClipFileName(unsavedClip)])
  })

  it('finishes a clip whose process ended during the recording', () => {
    startSync([unfinishedClip], [], [temporaryFile])

    expect(useClipStore.getState().get(unfinishedClip.id)?.durationSec).toBe(45)
  })

  it('removes an unfinished clip that has no video', () => {
    startSync([unfinishedClip], [])

    expect(useClipStore.getState().size).toBe(0)
  })

  it('deletes a file whose card no longer exists', () => {
    expect(startSync([], [buildClip(buildCard().id)]).listFileNames()).toEqual([])
  })

  it('keeps a file whose card could not be read', () => {
    const unreadableCard = buildCard()
    useStorageStatusStore.setState({ unreadableKeys: [`card:${unreadableCard.id}`] })

    expect(startSync([], [buildClip(unreadableCard.id)]).listFileNames()).toHaveLength(1)
  })
})

describe('startClipFileSync after a change', () => {
  function deleteCardWithUndo(cardId: string) {
    const label = { singular: 'Card deleted', plural: 'cards deleted' }
    runUndoable(label, () => deleteCards(({ id }) => id === cardId))
  }

  it('keeps only the newest saved clip’s file, for playback', () => {
    const newestClip = buildClip(card.id, { assetId: null, recordedAt: new Date().toISOString() })
    const clipFiles = startSync([newestClip, unsavedClip])

    putClip({ ...newestClip, assetId: 'ph://2' })
    putClip({ ...unsavedClip, assetId: 'ph://1' })
    jest.advanceTimersByTime(FILE_CLEANUP_DELAY_MS)

    expect(clipFiles.listFileNames()).toEqual([getClipFileName(newestClip)])
  })

  it('deletes the file of a deleted card after Undo has expired', () => {
    const clipFiles = startSync([unsavedClip])

    deleteCardWithUndo(card.id)
    jest.advanceTimersByTime(UNDO_TIMEOUT_MS + FILE_CLEANUP_DELAY_MS)

    expect(clipFiles.listFileNames()).toEqual([])
  })

  it('keeps the file for an Undo that further deletions have extended', () => {
    const clipFiles = startSync([unsavedClip])
    const otherCards = [buildCard(), buildCard(), buildCard()]
    putRecords(useCardStore, otherCards)

    for (const { id } of [card, ...otherCards]) {
      deleteCardWithUndo(id)
      jest.advanceTimersByTime(UNDO_TIMEOUT_MS - 1)
    }
    undoLatest()
    jest.advanceTimersByTime(FILE_CLEANUP_DELAY_MS)

    expect(clipFiles.listFileNames()).toHaveLength(1)
  })

  it('leaves no file of an unlinked clip for the next launch to link', () => {
    const clipFiles = startSync([unsavedClip])

    unlinkClip({ clipFiles }, unsavedClip)

    expect(clipFiles.listFileNames()).toEqual([])
  })
})
