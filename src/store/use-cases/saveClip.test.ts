import { deleteCards, getCards, useCardStore } from '@/store/state/cardStore'
import { setClipFile } from '@/store/state/clipFileStore'
import { putClip, updateClip, useClipStore } from '@/store/state/clipStore'
import { putRecords } from '@/store/state/records'
import { buildFakeVideo } from '@dev/fakes/clipFiles'
import { buildCard, buildClip } from '@test/factories'
import { createFakeServices, type FakeServices } from '@test/fakes/services'

import { saveClip } from './saveClip'

const card = buildCard()
const clip = buildClip(card.id, { state: 'kept' })

let services: FakeServices

beforeEach(() => {
  services = createFakeServices()
  putRecords(useCardStore, [card])
  putClip(clip)
  setClipFile('videos', clip.id, services.clipFiles.writeFile(buildFakeVideo(clip)))
})

describe('saveClip', () => {
  it('stores the asset id', async () => {
    await saveClip(services, clip)

    expect(useClipStore.getState().get(clip.id)).toMatchObject({
      state: 'saved',
      assetId: 'ph://asset-1',
    })
  })

  it('keeps a star that was set during the save', async () => {
    const save = saveClip(services, clip)

    updateClip(clip.id, { isStarred: true })
    await save

    expect(useClipStore.getState().get(clip.id)?.isStarred).toBe(true)
  })

  it('leaves the card unshot when the photo library fails', async () => {
    services.mediaLibrary.store.setState({ shouldFail: true })

    await saveClip(services, clip)

    expect(getCards().get(card.id)?.status).toBe('scripted')
  })

  it('copies once for two concurrent calls', async () => {
    await Promise.all([saveClip(services, clip), saveClip(services, clip)])

    expect(services.mediaLibrary.store.getState().savedUris).toHaveLength(1)
  })

  it('does not restore a clip that was deleted during the save', async () => {
    const save = saveClip(services, clip)

    deleteCards(() => true)
    await save

    expect(useClipStore.getState().size).toBe(0)
  })

  it('returns permissionDenied when access to the photo library is blocked', async () => {
    services.permissions.store.setState({ photoLibrary: 'blocked' })

    expect(await saveClip(services, clip)).toBe('permissionDenied')
  })

  it('returns fileMissing when the video no longer exists', async () => {
    services.clipFiles.deleteAllFiles()

    expect(await saveClip(services, clip)).toBe('fileMissing')
  })
})
