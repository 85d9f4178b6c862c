import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { CameraView } from 'expo-camera'
import { createRef } from 'react'
import { AppState } from 'react-native'

import type { RecorderHandle } from '@/services/camera'

import { CAMERA_MOUNT_DELAY_MS, createDeviceCameraService } from './camera'

const mockPlayer = { loop: false, play: jest.fn() }

jest.mock('expo-video', () => ({
  useVideoPlayer: jest.fn((_uri, setUp: (player: object) => void) => setUp(mockPlayer)),
  VideoView: () => null,
}))

const { RecorderView, PlayerView } = createDeviceCameraService()

function renderRecorder(elapsedMs = CAMERA_MOUNT_DELAY_MS) {
  const ref = createRef<RecorderHandle>()
  const onError = jest.fn()
  render(
    <RecorderView ref={ref} facing="front" isMuted={false} onReady={jest.fn()} onError={onError} />,
  )
  act(() => jest.advanceTimersByTime(elapsedMs))
  return { handle: ref.current, onError }
}

describe('RecorderView', () => {
  it('does not mount the camera while a player can still change the audio session', () => {
    renderRecorder(CAMERA_MOUNT_DELAY_MS - 1)

    expect(screen.UNSAFE_queryByType(CameraView)).toBeNull()
  })

  it('does not request stabilisation, which some Android cameras lack', () => {
    renderRecorder()

    expect(screen.UNSAFE_getByType(CameraView).props.videoStabilizationMode).toBe('off')
  })

  it('returns the URI of the recording', async () => {
    const recordAsync = jest.spyOn(CameraView.prototype, 'recordAsync')
    recordAsync.mockResolvedValue({ uri: 'file:///cache/video.mov' })

    const uri = await renderRecorder().handle?.startRecording(180)

    expect(uri).toBe('file:///cache/video.mov')
  })

  it('rejects when the camera returns no file', async () => {
    jest.spyOn(CameraView.prototype, 'recordAsync').mockResolvedValue(undefined)

    await expect(renderRecorder().handle?.startRecording(180)).rejects.toThrow('without a file')
  })

  it('reports a mount error', () => {
    const { onError } = renderRecorder()

    fireEvent(screen.root, 'mountError', { nativeEvent: { message: 'Camera is in use' } })

    expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'))
  })
})

describe('PlayerView', () => {
  beforeEach(() => mockPlayer.play.mockClear())

  it('does not play when it mounts in the background', () => {
    AppState.currentState = 'background'

    render(<PlayerView uri="file:///clips/clip.mov" />)

    expect(mockPlayer.play).not.toHaveBeenCalled()
  })

  it('plays in a loop when it mounts in the foreground', () => {
    AppState.currentState = 'active'

    render(<PlayerView uri="file:///clips/clip.mov" />)

    expect(mockPlayer.loop).toBe(true)
    expect(mockPlayer.play).toHaveBeenCalled()
  })
})
