import { CameraView } from 'expo-camera'
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video'
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react'
import { AppState, StyleSheet } from 'react-native'

import type { CameraService, PlayerViewProps, RecorderViewProps } from '@/services/camera'

/**
 * On iOS a player that stops sets the audio session to playback from another thread, which takes up
 * to 70 ms. A camera that started first could lose its microphone, so it mounts after this delay.
 */
export const CAMERA_MOUNT_DELAY_MS = 300

export function createDeviceCameraService(): CameraService {
  return { RecorderView: DeviceRecorderView, PlayerView: DevicePlayerView }
}

function DeviceRecorderView({
  ref,
  facing,
  isMuted,
  onReady,
  onError,
}: RecorderViewProps): ReactElement | null {
  const cameraRef = useRef<CameraView>(null)
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false)

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), CAMERA_MOUNT_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])

  useImperativeHandle(ref, () => ({
    startRecording: async (maxDurationSec) => {
      const video = await cameraRef.current?.recordAsync({ maxDuration: maxDurationSec })
      if (video === undefined) throw new Error('recordAsync resolved without a file')
      return video.uri
    },
    stopRecording: () => cameraRef.current?.stopRecording(),
  }))

  if (!hasDelayElapsed) return null
  return (
    <CameraView
      ref={cameraRef}
      mode="video"
      facing={facing}
      mute={isMuted}
      ratio="16:9"
      videoQuality="1080p"
      // On Android the default fails every recording on a camera that cannot stabilise.
      videoStabilizationMode="off"
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  )
}

function DevicePlayerView({ uri }: PlayerViewProps): ReactElement {
  const player = useVideoPlayer(uri, startLoop)

  return (
    <VideoView
      player={player}
      nativeControls
      fullscreenOptions={{ enable: false }}
      allowsVideoFrameAnalysis={false}
      // Android's default SurfaceView ignores the parent's rounded corners.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  )
}

function startLoop(player: VideoPlayer): void {
  player.loop = true
  // Leaving the app ends a recording, whose sound must not then play over another app or a call.
  if (AppState.currentState === 'active') player.play()
}
