import type { ComponentType, Ref } from 'react'

export type CameraFacing = 'front' | 'back'

export interface RecorderHandle {
  /** Starts a recording, and resolves with the URI of a temporary file however it ends. */
  startRecording: (maxDurationSec: number) => Promise<string>
  /** Has no effect unless the native recording has started, so it is safe to repeat. */
  stopRecording: () => void
}

export interface RecorderViewProps {
  ref: Ref<RecorderHandle>
  /** Must not change during a recording, which the change would end. */
  facing: CameraFacing
  isMuted: boolean
  /** Called once per mount on iOS, and also after each change of `facing` on Android. */
  onReady: () => void
  onError: (error: Error) => void
}

export interface PlayerViewProps {
  uri: string
}

/**
 * The native video views. Each fills its parent. Never mount both at once: on iOS the player sets
 * the audio session to playback, which silences the recorder.
 */
export interface CameraService {
  /** Unmounting it during a recording can lose the file. */
  RecorderView: ComponentType<RecorderViewProps>
  /** Plays a local file in a loop, with its own controls. */
  PlayerView: ComponentType<PlayerViewProps>
}
