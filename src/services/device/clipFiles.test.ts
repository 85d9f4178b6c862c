import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'

import { createDeviceClipFileService } from './clipFiles'

function moveRecording() {
  const recording = new File(Paths.cache, 'recording')
  recording.create({ overwrite: true })
  const clipFiles = createDeviceClipFileService()
  clipFiles.moveFile(recording.uri, 'clip')
  return clipFiles
}

function writeTemporaryFile(content: string) {
  const recording = new File(Paths.cache, 'Camera', 'recording.mov')
  recording.create({ intermediates: true })
  recording.write(content)
  return recording
}

afterEach(() => createDeviceClipFileService().deleteAllFiles())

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

describe('listTemporaryFiles', () => {
  it('lists a recording that was never moved', () => {
    const recording = writeTemporaryFile('video')

    expect(createDeviceClipFileService().listTemporaryFiles()).toEqual([
      { uri: recording.uri, modifiedAtMs: recording.lastModified },
    ])
  })

  it('omits an empty file', () => {
    writeTemporaryFile('')

    expect(createDeviceClipFileService().listTemporaryFiles()).toEqual([])
  })
})

describe('deleteAllFiles', () => {
  it('deletes the clip files', () => {
    const clipFiles = moveRecording()

    clipFiles.deleteAllFiles()

    expect(clipFiles.listFileNames()).toEqual([])
  })

  it('deletes a recording that was never moved', () => {
    const recording = writeTemporaryFile('video')

    createDeviceClipFileService().deleteAllFiles()

    expect(recording.exists).toBe(false)
  })
})
