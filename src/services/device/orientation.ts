import { lockAsync, OrientationLock } from 'expo-screen-orientation'
import { Dimensions } from 'react-native'

import type { OrientationService } from '@/services/orientation'

/** Android 16 ignores an orientation lock on a display of this size in dp. */
const MIN_TABLET_WIDTH = 600

export function createDeviceOrientationService(): OrientationService {
  return {
    canLock: () => {
      const { width, height } = Dimensions.get('screen')
      return Math.min(width, height) < MIN_TABLET_WIDTH
    },
    lock: (orientation) =>
      lockAsync(
        orientation === 'landscape' ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP,
      ),
  }
}
