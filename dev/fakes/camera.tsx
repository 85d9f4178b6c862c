import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type {
  CameraFacing,
  CameraService,
  PlayerViewProps,
  RecorderViewProps,
} from '@/services/camera'

import { CameraScene } from './CameraScene'
import { buildFakeFile, type FakeClipFileService } from './clipFiles'
import { FakePlayer } from './FakePlayer'

const WRITE_INTERVAL_MS = 1000

interface FakeCameraState {
  /**
   * The operation that fails. `record` leaves no file, and `storage` leaves the video so far. With
   * `stop`, `stopRecording` is ignored, as on iOS before the start.
   */
  failure: 'none' | 'mount' | 'record' | 'storage' | 'stop'
  /** The settings of each recording that was started. */
  recordings: { facing: CameraFacing; isMuted: boolean }[]
}

interface FakeRecording {
  fileName: string
  writeTimer: ReturnType<typeof setInterval>
  resolve: (uri: string) => void
  reject: (error: Error) => void
}

export interface FakeCameraService extends CameraService {
  store: StoreApi<FakeCameraState>
  /** Ends the oldest pending recording without a request from the app, as a phone call can. */
  endRecording: () => void
}

/** A recording writes its file as it runs, so a page reload is like the end of the process. */
export function createFakeCameraService(clipFiles: FakeClipFileService): FakeCameraService {
  const store = createStore<FakeCameraState>(() => ({ failure: 'none', recordings: [] }))
  const pendingRecordings = new Set<FakeRecording>()

  function writeVideo(fileName: string): string {
    return clipFiles.writeFile(buildFakeFile('camera', fileName)).uri
  }

  function settleRecording(recording: FakeRecording | undefined): void {
    if (recording === undefined || !pendingRecordings.delete(recording)) return
    clearInterval(recording.writeTimer)
    const { failure } = store.getState()
    const uri = writeVideo(recording.fileName)
    if (failure === 'record') clipFiles.deleteFile({ directory: 'camera', uri })
    if (failure === 'record' || failure === 'storage') {
      recording.reject(new Error(`Recording rejected because failure is "${failure}"`))
    } else {
      recording.resolve(uri)
    }
  }

  function RecorderView({
    ref,
    facing,
    isMuted,
    onReady,
    onError,
  }: RecorderViewProps): ReactElement {
    const recordingRef = useRef<FakeRecording>(undefined)

    const reportMount = useEffectEvent(() => {
      if (store.getState().failure !== 'mount') onReady()
      else onError(new Error('Camera did not start because failure is "mount"'))
    })
    useEffect(() => {
      reportMount()
      return () => clearInterval(recordingRef.current?.writeTimer)
    }, [])

    useImperativeHandle(ref, () => ({
      startRecording: () =>
        new Promise((resolve, reject) => {
          store.setState(({ recordings }) => ({ recordings: [...recordings, { facing, isMuted }] }))
          const fileName = `recording-${store.getState().recordings.length}`
          const writeTimer = setInterval(() => writeVideo(fileName), WRITE_INTERVAL_MS)
          recordingRef.current = { fileName, writeTimer, resolve, reject }
          pendingRecordings.add(recordingRef.current)
        }),
      stopRecording: () => {
        if (store.getState().failure !== 'stop') settleRecording(recordingRef.current)
      },
    }))

    return <CameraScene facing={facing} />
  }

  function PlayerView({ uri }: PlayerViewProps): ReactElement {
    return <FakePlayer uri={uri} facing={store.getState().recordings.at(-1)?.facing ?? 'front'} />
  }

  return {
    store,
    endRecording: () => settleRecording([...pendingRecordings][0]),
    RecorderView,
    PlayerView,
  }
}
