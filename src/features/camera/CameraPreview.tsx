import { useIsFocused } from '@react-navigation/native'
import type { ReactElement, RefObject } from 'react'

import { isCapturing, type RecorderEvent, type RecorderState } from '@/domain/recording/recorder'
import type { RecorderHandle, RecorderViewProps } from '@/services/camera'
import { useServices } from '@/services/ServicesContext'

interface CameraPreviewProps extends Pick<RecorderViewProps, 'facing' | 'isMuted'> {
  ref: RefObject<RecorderHandle | null>
  state: RecorderState
  dispatch: (event: RecorderEvent) => void
}

/** The camera view. It is released while another screen covers it, once its file is written. */
export function CameraPreview({
  ref,
  state,
  dispatch,
  ...props
}: CameraPreviewProps): ReactElement | null {
  const { camera, reportError } = useServices()
  const isFocused = useIsFocused()

  function handleError(error: Error): void {
    reportError(error)
    // Closes the file of a running recording, which Retry would otherwise lose.
    ref.current?.stopRecording()
    dispatch({ type: 'failed', failure: 'camera' })
  }

  if (!isFocused && !isCapturing(state)) return null
  return (
    <camera.RecorderView
      ref={ref}
      onReady={() => dispatch({ type: 'cameraReady' })}
      onError={handleError}
      {...props}
    />
  )
}
