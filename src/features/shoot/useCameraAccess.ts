import { useNavigation } from '@react-navigation/native'

import { useAccess } from '@/hooks/useAccess'
import type { RootStackParamList } from '@/navigation/routes'

interface CameraAccess {
  isCameraLocked: boolean
  /** Opens the Camera, after a purchase in the Paywall if it is locked. */
  openCamera: (params: RootStackParamList['Camera']) => void
}

export function useCameraAccess(): CameraAccess {
  const navigation = useNavigation()
  const { isAllowed, runWithAccess } = useAccess()

  return {
    isCameraLocked: !isAllowed({ feature: 'camera' }),
    openCamera: (params) =>
      runWithAccess({ feature: 'camera' }, () => navigation.navigate('Camera', params)),
  }
}
