import { createStore, type StoreApi } from 'zustand/vanilla'

import { isUnsaved, type Clip } from '@/domain/clips/clip'
import { getClipFileName } from '@/domain/clips/clipFileName'
import type { ClipDirectory, ClipFile, ClipFileInfo, ClipFileService } from '@/services/clipFiles'

import { buildSceneSvg } from './sceneSvg'

const VIDEO_SIZE_BYTES = 20_000_000

/** Successive thumbnails use these in turn, so that takes look different. */
const THUMBNAIL_SCENES = [
  { facing: 'front', viewBox: '45 160 270 480' },
  { facing: 'front', viewBox: '90 220 180 320' },
  { facing: 'back', viewBox: '45 160 270 480' },
  { facing: 'front' },
] as const

export type FakeClipFile = ClipFile & ClipFileInfo

export interface FakeClipFileService extends ClipFileService {
  store: StoreApi<{ files: FakeClipFile[] }>
  /** Adds `file`, or replaces the one with the same URI. */
  writeFile: (file: FakeClipFile) => FakeClipFile
}

export function buildFakeFile(directory: ClipDirectory, name: string): FakeClipFile {
  const uri = `file:///${directory}/${name}`
  return { directory, name, uri, sizeBytes: VIDEO_SIZE_BYTES, modifiedAtMs: Date.now() }
}

/** Returns the file that the app keeps for a recorded clip. */
export function buildFakeVideo(clip: Clip): FakeClipFile {
  return buildFakeFile(isUnsaved(clip) ? 'unsaved' : 'cache', getClipFileName(clip))
}

export function createFakeClipFileService(): FakeClipFileService {
  const store = createStore<{ files: FakeClipFile[] }>(() => ({ files: [] }))

  function findFile(uri: string): FakeClipFile | null {
    return store.getState().files.find((file) => file.uri === uri) ?? null
  }

  function readFile(uri: string): FakeClipFile {
    const file = findFile(uri)
    if (file === null) throw new Error(`File does not exist: ${uri}`)
    return file
  }

  function deleteFile({ uri }: { uri: string }): void {
    store.setState(({ files }) => ({ files: files.filter((file) => file.uri !== uri) }))
  }

  function writeFile(file: FakeClipFile): FakeClipFile {
    deleteFile(file)
    store.setState(({ files }) => ({ files: [...files, file] }))
    return file
  }

  function copyFile(uri: string, directory: ClipDirectory, name: string): FakeClipFile {
    const { sizeBytes, modifiedAtMs } = readFile(uri)
    return writeFile({ ...buildFakeFile(directory, name), sizeBytes, modifiedAtMs })
  }

  function listFiles(directory: ClipDirectory): FakeClipFile[] {
    return store.getState().files.filter((file) => file.directory === directory)
  }

  return {
    store,
    writeFile,
    videoExtension: 'mov',
    listFiles,
    getDirectorySizeBytes: (directory) =>
      listFiles(directory).reduce((total, { sizeBytes }) => total + sizeBytes, 0),
    getFileInfo: findFile,
    moveVideo: (uri, directory, name) => {
      const file = copyFile(uri, directory, name)
      deleteFile({ uri })
      return file
    },
    createThumbnail: async (videoUri, name) => {
      const scene = THUMBNAIL_SCENES[listFiles('thumbnails').length % THUMBNAIL_SCENES.length]
      const svg = buildSceneSvg({ id: name, facing: 'front', ...scene })
      const uri = `data:image/svg+xml;base64,${btoa(svg)}`
      return writeFile({ ...readFile(videoUri), directory: 'thumbnails', name, uri })
    },
    copyForSharing: async (videoUri, name, fileName) => {
      const uri = `file:///shared/${name}/${fileName}`
      return writeFile({ ...readFile(videoUri), directory: 'shared', name, uri }).uri
    },
    deleteFile,
    deleteAllFiles: () => store.setState({ files: [] }),
  }
}
