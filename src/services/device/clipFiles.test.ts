import { File, Paths } from 'expo-file-system'
import { getThumbnailAsync } from 'expo-video-thumbnails'
import { Platform } from 'react-native'

import { createDeviceClipFileService } from './clipFiles'

jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }))

const clipFiles = createDeviceClipFileService()
const extension = Platform.select({ ios: 'mov', android: 'mp4' })

function writeCacheFile(path = 'Camera/recording.mov') {
  const file = new File(Paths.cache, path)
  file.create({ intermediates: true })
  file.write('video')
  return file.uri
}

afterEach(clipFiles.deleteAllFiles)

describe('createDeviceClipFileService', () => {
  it.each([
    ['unsaved', `${Paths.document.uri}clips`],
    ['cache', `${Paths.cache.uri}Takes`],
  ] as const)('lists a video that was moved to %s', (directory, directoryUri) => {
    clipFiles.moveVideo(writeCacheFile(), directory, 'clip')

    expect(clipFiles.listFiles(directory)).toEqual([
      { directory, name: 'clip', uri: `${directoryUri}/clip.${extension}` },
    ])
  })

  it('lists nothing before a directory exists', () => {
    expect(clipFiles.listFiles('unsaved')).toEqual([])
  })

  it('reads the size of a file', () => {
    expect(clipFiles.getFileInfo(writeCacheFile())?.sizeBytes).toBe(5)
  })

  it('reads the size of a directory', () => {
    writeCacheFile('Takes/first.mov')
    writeCacheFile('Takes/second.mov')

    expect(clipFiles.getDirectorySizeBytes('cache')).toBe(10)
  })

  it('has no information about a deleted file', () => {
    const uri = writeCacheFile()

    clipFiles.deleteFile({ directory: 'camera', uri })

    expect(clipFiles.getFileInfo(uri)).toBeNull()
  })

  it('moves a thumbnail out of the cache', async () => {
    const uri = writeCacheFile('VideoThumbnails/random.jpg')
    jest.mocked(getThumbnailAsync).mockResolvedValue({ uri, width: 1080, height: 1920 })

    await clipFiles.createThumbnail(writeCacheFile(), 'clip')

    expect(new File(Paths.document, 'thumbnails/clip.jpg').exists).toBe(true)
  })

  it('copies a video under the name that the recipient sees', async () => {
    await clipFiles.copyForSharing(writeCacheFile(), 'clip', 'Fringe.mov')

    expect(new File(Paths.cache, 'SharedTakes/clip/Fringe.mov').exists).toBe(true)
  })

  it('deletes a shared copy with its directory', async () => {
    await clipFiles.copyForSharing(writeCacheFile(), 'clip', 'Fringe.mov')

    clipFiles.listFiles('shared').forEach(clipFiles.deleteFile)

    expect(clipFiles.listFiles('shared')).toEqual([])
  })
})

describe('deleteAllFiles', () => {
  it.each(['Camera', 'Takes', 'DeletedTakes', 'SharedTakes', 'VideoThumbnails'])(
    'empties cache/%s',
    (name) => {
      const uri = writeCacheFile(`${name}/file`)

      clipFiles.deleteAllFiles()

      expect(clipFiles.getFileInfo(uri)).toBeNull()
    },
  )

  it('deletes the unsaved videos', () => {
    clipFiles.moveVideo(writeCacheFile(), 'unsaved', 'clip')

    clipFiles.deleteAllFiles()

    expect(clipFiles.listFiles('unsaved')).toEqual([])
  })
})
