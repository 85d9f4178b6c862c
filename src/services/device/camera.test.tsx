import { fireEvent, render, screen } from '@testing-library/react-native'
import { CameraView } from 'expo-camera'
import { useVideoPlayer } from 'expo-video'
import { createRef } from 'react'

import type { RecorderHandle } from '@/services/camera'

import { createDeviceCameraService } from './camera'

const mockPlayer = { loop: false, play: jest.fn() }

jest.mock('expo-video', () => ({
  useVideoPlayer: jest.fn((_uri, setUp: (player: object) => void) => setUp(mockPlayer)),
  VideoView: () => null,
}))

const { RecorderView, PlayerView } = createDeviceCameraService()

function renderRecorder() {
  const ref = createRef<RecorderHandle>()
  const onError = jest.fn()
  render(
    <RecorderView ref={ref} facing="front" isMuted={false} onReady={jest.fn()} onError={onError} />,
  )
  return { handle: ref.current, onError }
}

describe('RecorderView', () => {
  it('configures the camera for 1080p video with sound', () => {
    renderRecorder()

    expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
      mode: 'video',
      facing: 'front',
      mute: false,
      ratio: '16:9',
      videoQuality: '1080p',
    })
  })

  it('passes the time limit in seconds and returns the URI', async () => {
    const recordAsync = jest.spyOn(CameraView.prototype, 'recordAsync')
    recordAsync.mockResolvedValue({ uri: 'file:///cache/video.mov' })

    const uri = await renderRecorder().handle?.startRecording(180)

    expect(recordAsync).toHaveBeenCalledWith({ maxDuration: 180 })
    expect(uri).toBe('file:///cache/video.mov')
  })

  it('rejects when the camera returns no file', async () => {
    jest.spyOn(CameraView.prototype, 'recordAsync').mockResolvedValue(undefined)

    await expect(renderRecorder().handle?.startRecording(180)).rejects.toThrow('without a file')
  })

  it('stops the native recording', () => {
    const stopRecording = jest.spyOn(CameraView.prototype, 'stopRecording').mockReturnValue()

    renderRecorder().handle?.stopRecording()

    expect(stopRecording).toHaveBeenCalledTimes(1)
  })

  it('reports a mount error', () => {
    const { onError } = renderRecorder()

    fireEvent(screen.root, 'mountError', { nativeEvent: { message: 'Camera is in use' } })

    expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'))
  })
})

describe('PlayerView', () => {
  it('plays the local file in a loop', () => {
    render(<PlayerView uri="file:///clips/clip.mov" />)

    expect(useVideoPlayer).toHaveBeenCalledWith('file:///clips/clip.mov', expect.any(Function))
    expect(mockPlayer.loop).toBe(true)
    expect(mockPlayer.play).toHaveBeenCalled()
  })
})
