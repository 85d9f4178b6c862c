import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type {
  CameraFacing,
  CameraService,
  PlayerViewProps,
  RecorderViewProps,
} from '@/services/camera'

import { CameraScene } from './CameraScene'
import { FakePlayer } from './FakePlayer'

interface FakeCameraState {
  /** The operation that fails. With `stop`, `stopRecording` is ignored, as on iOS before the start. */
  failure: 'none' | 'mount' | 'record' | 'stop'
  /** The settings of each recording that was started. */
  recordings: { facing: CameraFacing; isMuted: boolean }[]
}

export interface FakeCameraService extends CameraService {
  store: StoreApi<FakeCameraState>
  /** Ends the recording without a request from the app, as a phone call can. */
  endRecording: () => void
}

export function createFakeCameraService(): FakeCameraService {
  const store = createStore<FakeCameraState>(() => ({ failure: 'none', recordings: [] }))
  let settleRecording: (() => void) | undefined

  function startRecording(maxDurationSec: number): Promise<string> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(endRecording, maxDurationSec * 1000)
      settleRecording = () => {
        clearTimeout(timer)
        const { failure, recordings } = store.getState()
        if (failure === 'record') {
          reject(new Error('Recording rejected because failure is "record"'))
        } else {
          resolve(`file:///cache/recording-${recordings.length}.mov`)
        }
      }
    })
  }

  function endRecording(): void {
    settleRecording?.()
  }

  function RecorderView({
    ref,
    facing,
    isMuted,
    onReady,
    onError,
  }: RecorderViewProps): ReactElement {
    const reportMount = useEffectEvent(() => {
      if (store.getState().failure !== 'mount') onReady()
      else onError(new Error('Camera did not start because failure is "mount"'))
    })
    useEffect(() => reportMount(), [])

    useImperativeHandle(ref, () => ({
      startRecording: (maxDurationSec) => {
        store.setState(({ recordings }) => ({ recordings: [...recordings, { facing, isMuted }] }))
        return startRecording(maxDurationSec)
      },
      stopRecording: () => {
        if (store.getState().failure !== 'stop') endRecording()
      },
    }))

    return <CameraScene facing={facing} />
  }

  function PlayerView({ uri }: PlayerViewProps): ReactElement {
    return <FakePlayer uri={uri} facing={store.getState().recordings.at(-1)?.facing ?? 'front'} />
  }

  return { store, endRecording, RecorderView, PlayerView }
}
