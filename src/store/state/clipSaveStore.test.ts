import { buildCard, buildClip } from '@test/factories'
import { createFakeServices } from '@test/fakes/services'

import { deleteCards, getCards, useCardStore } from './cardStore'
import { finishClip, saveClip, startClip } from './clipSaveStore'
import { countUnsavedClips, useClipStore } from './clipStore'
import { putRecords } from './records'

const card = buildCard()
const RECORDING = { uri: 'file:///cache/recording.mov', durationSec: 12 }

function addClip(services = createFakeServices()) {
  putRecords(useCardStore, [card])
  return { services, clip: finishClip(services, startClip(card.id), RECORDING) }
}

describe('finishClip', () => {
  it('links an unsaved clip to the card', () => {
    addClip()

    expect(countUnsavedClips([card.id])).toBe(1)
  })
})

describe('saveClip', () => {
  it('gives the photo library the durable file', async () => {
    const { services, clip } = addClip()

    await saveClip(services, clip)

    expect(services.mediaLibrary.store.getState().savedUris).toEqual([
      expect.stringContaining(`/documents/clips/${clip.id}`),
    ])
  })

  it('gives the photo library the temporary file when the move failed', async () => {
    const services = createFakeServices()
    jest.spyOn(services.clipFiles, 'moveFile').mockImplementation(() => {
      throw new Error('No space left on device')
    })
    const { clip } = addClip(services)

    await saveClip(services, clip)

    expect(services.mediaLibrary.store.getState().savedUris).toEqual([RECORDING.uri])
  })

  it('stores the asset id', async () => {
    const { services, clip } = addClip()

    await saveClip(services, clip)

    expect(useClipStore.getState().get(clip.id)?.assetId).toBe('ph://asset-1')
  })

  it('leaves the card unshot when the photo library fails', async () => {
    const { services, clip } = addClip()
    services.mediaLibrary.store.setState({ shouldFail: true })

    expect(await saveClip(services, clip)).toBe('failed')
    expect(getCards().get(card.id)?.status).toBe('scripted')
  })

  it('copies once for two concurrent calls', async () => {
    const { services, clip } = addClip()

    await Promise.all([saveClip(services, clip), saveClip(services, clip)])

    expect(services.mediaLibrary.store.getState().savedUris).toHaveLength(1)
  })

  it('does not restore a clip that was deleted during the save', async () => {
    const { services, clip } = addClip()
    const save = saveClip(services, clip)

    deleteCards(() => true)
    await save

    expect(useClipStore.getState().size).toBe(0)
  })

  it('returns permissionDenied when access to the photo library is blocked', async () => {
    const { services, clip } = addClip()
    services.permissions.store.setState({ photoLibrary: 'blocked' })

    expect(await saveClip(services, clip)).toBe('permissionDenied')
  })

  it('returns fileMissing for a clip that was recorded on another phone', async () => {
    const clip = buildClip(card.id, { assetId: null })

    expect(await saveClip(createFakeServices(), clip)).toBe('fileMissing')
  })
})
