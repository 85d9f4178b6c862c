import { CameraView } from 'expo-camera'
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video'
import { useImperativeHandle, useRef, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import type { CameraService, PlayerViewProps, RecorderViewProps } from '@/services/camera'

export function createDeviceCameraService(): CameraService {
  return { RecorderView: DeviceRecorderView, PlayerView: DevicePlayerView }
}

function DeviceRecorderView({
  ref,
  facing,
  isMuted,
  onReady,
  onError,
}: RecorderViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null)

  useImperativeHandle(ref, () => ({
    startRecording: async (maxDurationSec) => {
      const video = await cameraRef.current?.recordAsync({ maxDuration: maxDurationSec })
      if (video === undefined) throw new Error('recordAsync resolved without a file')
      return video.uri
    },
    stopRecording: () => cameraRef.current?.stopRecording(),
  }))

  return (
    <CameraView
      ref={cameraRef}
      mode="video"
      facing={facing}
      mute={isMuted}
      ratio="16:9"
      videoQuality="1080p"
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
  player.play()
}
