import { Asset } from 'expo-media-library'

import { createDeviceMediaLibraryService } from './mediaLibrary'

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn(async () => ({ id: 'ph://asset' })) },
}))

describe('saveVideo', () => {
  it('creates the asset without an album, which would need read access', async () => {
    await createDeviceMediaLibraryService().saveVideo('file:///clip.mov')

    expect(Asset.create).toHaveBeenCalledWith('file:///clip.mov')
  })

  it('returns the asset id', async () => {
    expect(await createDeviceMediaLibraryService().saveVideo('file:///clip.mov')).toBe('ph://asset')
  })
})
