import { screen } from '@testing-library/react-native'

import { listClips, renderTakes } from '@test/cameraActions'
import { buildCard, buildClip } from '@test/factories'
import type { FakeServices } from '@test/fakes/services'
import { pressButton } from '@test/renderApp'

const card = buildCard()

let services: FakeServices

beforeEach(async () => {
  services = await renderTakes(card, [buildClip(card.id, { state: 'kept' })])
})

describe('Retry', () => {
  it('confirms a save that succeeds', async () => {
    services.mediaLibrary.store.setState({ shouldFail: false })

    await pressButton('Retry')

    expect(await screen.findByText('1 take saved')).toBeOnTheScreen()
  })

  it('says what to do when the save fails again', async () => {
    await pressButton('Retry')

    expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen()
  })

  it('offers Settings when access to the photo library is blocked', async () => {
    services.permissions.store.setState({ photoLibrary: 'blocked' })

    await pressButton('Retry')

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
  })

  it('offers to remove a take whose file is not on this phone', async () => {
    services.clipFiles.deleteAllFiles()

    await pressButton('Retry')
    await pressButton('Remove')

    expect(listClips()).toEqual([])
  })
})
