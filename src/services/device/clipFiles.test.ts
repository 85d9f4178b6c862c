import { Directory, File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'

import { createDeviceClipFileService } from './clipFiles'

function moveRecording() {
  const recording = new File(Paths.cache, 'recording')
  recording.create({ overwrite: true })
  const clipFiles = createDeviceClipFileService()
  clipFiles.moveFile(recording.uri, 'clip')
  return clipFiles
}

afterEach(() => new Directory(Paths.document).list().forEach((entry) => entry.delete()))

describe('createDeviceClipFileService', () => {
  it('moves a recording to the document directory with the platform’s extension', () => {
    const extension = Platform.select({ ios: 'mov', android: 'mp4' })

    expect(moveRecording().findUri('clip')).toBe(`${Paths.document.uri}clips/clip.${extension}`)
  })

  it('lists file names without their extension', () => {
    expect(moveRecording().listFileNames()).toEqual(['clip'])
  })

  it('lists nothing before the directory exists', () => {
    expect(createDeviceClipFileService().listFileNames()).toEqual([])
  })

  it('finds no URI for a deleted file', () => {
    const clipFiles = moveRecording()

    clipFiles.deleteFile('clip')

    expect(clipFiles.findUri('clip')).toBeNull()
  })
})

describe('deleteAllFiles', () => {
  it('deletes the clip files', () => {
    const clipFiles = moveRecording()

    clipFiles.deleteAllFiles()

    expect(clipFiles.listFileNames()).toEqual([])
  })

  it('deletes a recording that was never moved', () => {
    const recording = new File(Paths.cache, 'Camera', 'recording.mov')
    recording.create({ intermediates: true })

    createDeviceClipFileService().deleteAllFiles()

    expect(recording.exists).toBe(false)
  })
})
