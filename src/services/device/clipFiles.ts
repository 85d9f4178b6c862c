import { Directory, File, Paths } from 'expo-file-system'
import { getThumbnailAsync } from 'expo-video-thumbnails'
import { Platform } from 'react-native'

import type { ClipDirectory, ClipFile, ClipFileService } from '@/services/clipFiles'

/** The photo library and the share sheet derive the media type from it. */
const VIDEO_EXTENSION = Platform.OS === 'ios' ? 'mov' : 'mp4'

/** `time` is in ms: within the shortest clip, and after the exposure has settled. */
const THUMBNAIL_OPTIONS = { time: 500, quality: 0.4 }

export function createDeviceClipFileService(): ClipFileService {
  const directories: Record<ClipDirectory, Directory> = {
    // expo-camera records into this directory on both platforms.
    camera: new Directory(Paths.cache, 'Camera'),
    unsaved: new Directory(Paths.document, 'clips'),
    cache: new Directory(Paths.cache, 'Takes'),
    deleted: new Directory(Paths.cache, 'DeletedTakes'),
    shared: new Directory(Paths.cache, 'SharedTakes'),
    thumbnails: new Directory(Paths.document, 'thumbnails'),
  }
  const thumbnailOutputDirectory = new Directory(Paths.cache, 'VideoThumbnails')

  function listFiles(directory: ClipDirectory): ClipFile[] {
    const directoryUri = directories[directory].uri.replace(/\/$/, '')
    // `info` is one native call. `list` makes several for each of thousands of thumbnails.
    const fileNames = directories[directory].info().files ?? []
    return fileNames.map((fileName) => ({
      directory,
      name: fileName.replace(/\.\w+$/, ''),
      uri: `${directoryUri}/${encodeURIComponent(fileName)}`,
    }))
  }

  function moveFile(
    uri: string,
    directory: ClipDirectory,
    name: string,
    extension: string,
  ): ClipFile {
    directories[directory].create({ idempotent: true })
    const destination = new File(directories[directory], `${name}.${extension}`)
    // The directories are on one volume, so this is a rename whatever the file's size.
    new File(uri).moveSync(destination, { overwrite: true })
    return { directory, name, uri: destination.uri }
  }

  return {
    videoExtension: VIDEO_EXTENSION,
    listFiles,
    getDirectorySizeBytes: (directory) => directories[directory].info().size ?? 0,
    getFileInfo: (uri) => {
      const file = new File(uri)
      return file.exists ? { sizeBytes: file.size, modifiedAtMs: file.lastModified ?? 0 } : null
    },
    moveVideo: (uri, directory, name) => moveFile(uri, directory, name, VIDEO_EXTENSION),
    createThumbnail: async (videoUri, name) => {
      const { uri } = await getThumbnailAsync(videoUri, THUMBNAIL_OPTIONS)
      return moveFile(uri, 'thumbnails', name, 'jpg')
    },
    copyForSharing: async (videoUri, name, fileName) => {
      const directory = new Directory(directories.shared, name)
      directory.create({ idempotent: true, intermediates: true })
      const copy = new File(directory, fileName)
      await new File(videoUri).copy(copy, { overwrite: true })
      return copy.uri
    },
    deleteFile: ({ directory, uri }) =>
      deleteEntry(directory === 'shared' ? new Directory(uri) : new File(uri)),
    deleteAllFiles: () =>
      [...Object.values(directories), thumbnailOutputDirectory].forEach(deleteEntry),
  }
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete()
}
