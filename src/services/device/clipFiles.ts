import { Directory, File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'

import type { ClipFileService } from '@/services/clipFiles'

/** The container that expo-camera writes. The photo library derives the media type from it. */
const FILE_EXTENSION = Platform.OS === 'ios' ? '.mov' : '.mp4'

export function createDeviceClipFileService(): ClipFileService {
  const directory = new Directory(Paths.document, 'clips')
  // expo-camera records into this directory on both platforms.
  const recordingDirectory = new Directory(Paths.cache, 'Camera')

  function getFile(fileName: string): File {
    return new File(directory, fileName + FILE_EXTENSION)
  }

  return {
    moveFile: (sourceUri, fileName) => {
      directory.create({ idempotent: true })
      // The cache is on the same volume, so this is a rename whatever the file's size.
      new File(sourceUri).moveSync(getFile(fileName))
    },
    findUri: (fileName) => {
      const file = getFile(fileName)
      return file.exists ? file.uri : null
    },
    listFileNames: () =>
      directory.exists ? directory.list().map(({ name }) => name.replace(FILE_EXTENSION, '')) : [],
    listTemporaryFiles: () =>
      (recordingDirectory.exists ? recordingDirectory.list() : [])
        .filter((entry) => entry instanceof File)
        .filter((file) => file.size > 0)
        .map((file) => ({ uri: file.uri, modifiedAtMs: file.lastModified ?? 0 })),
    deleteFile: (fileName) => getFile(fileName).delete(),
    deleteAllFiles: () => {
      if (directory.exists) directory.delete()
      if (recordingDirectory.exists) recordingDirectory.delete()
    },
  }
}
