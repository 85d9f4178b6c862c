import { screen } from '@testing-library/react-native'

import type { Clip } from '@/domain/clips/clip'
import { getClipFileName } from '@/domain/clips/clipFileName'
import { useClipStore } from '@/store/state/clipStore'
import { NOW } from '@test/clock'
import { buildCard, buildClip } from '@test/factories'
import { navigateTo, pressButton, renderApp } from '@test/renderApp'

const card = buildCard()
const savedClip = buildClip(card.id)
const unsavedClip = buildClip(card.id, { assetId: null, recordedAt: NOW.toISOString() })

async function renderCard(clips: Clip[]) {
  const services = await renderApp({ cards: [card], clips })
  services.clipFiles.store.setState({ fileNames: clips.map(getClipFileName) })
  await navigateTo('CardDetail', { cardId: card.id })
  return services
}

describe('ClipList', () => {
  it('is absent for a card without clips', async () => {
    await renderCard([])

    expect(screen.queryByRole('heading', { name: /^Takes/ })).not.toBeOnTheScreen()
  })

  it('shows the time and duration of a clip', async () => {
    await renderCard([savedClip])

    expect(screen.getByText('Yesterday, 16:30')).toBeOnTheScreen()
    expect(screen.getByText('0:32')).toBeOnTheScreen()
  })

  it('unlinks the oldest clip as take 1', async () => {
    await renderCard([unsavedClip, savedClip])

    await pressButton('Unlink take 1')
    await pressButton('Unlink')

    expect([...useClipStore.getState().values()]).toEqual([unsavedClip])
  })

  it('warns before it deletes an unsaved clip', async () => {
    await renderCard([unsavedClip])

    await pressButton('Unlink take 1')

    expect(screen.getByText(/the video will be lost/)).toBeOnTheScreen()
  })
})

describe('Retry', () => {
  it('says what to do when the save fails again', async () => {
    const { mediaLibrary } = await renderCard([unsavedClip])
    mediaLibrary.store.setState({ shouldFail: true })

    await pressButton('Retry')

    expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen()
  })

  it('offers Settings when access to the photo library is blocked', async () => {
    const { permissions } = await renderCard([unsavedClip])
    permissions.store.setState({ photoLibrary: 'blocked' })

    await pressButton('Retry')

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
  })

  it('offers to remove a clip whose file is not on this phone', async () => {
    const { clipFiles } = await renderCard([unsavedClip])
    clipFiles.store.setState({ fileNames: [] })

    await pressButton('Retry')
    await pressButton('Remove')

    expect(useClipStore.getState().size).toBe(0)
  })
})
