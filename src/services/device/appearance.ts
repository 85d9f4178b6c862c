import { Appearance } from 'react-native'

import type { AppearanceService } from '@/services/appearance'

export function createDeviceAppearanceService(): AppearanceService {
  return {
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  }
}
