import { Appearance } from 'react-native'

import { createDeviceAppearanceService } from '@/services/device/appearance'
import { updatePreferences } from '@/store/state/preferencesStore'

import { startAppearanceSync } from './appearanceSync'

describe('startAppearanceSync', () => {
  let stopSync: () => void

  beforeEach(() => {
    jest.spyOn(Appearance, 'setColorScheme').mockImplementation()
    updatePreferences({ appearance: 'dark' })
    stopSync = startAppearanceSync({ appearance: createDeviceAppearanceService() })
  })

  afterEach(() => stopSync())

  it('applies the stored appearance', () => {
    expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('dark')
  })

  it('removes the override when the appearance changes to system', () => {
    updatePreferences({ appearance: 'system' })

    expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('unspecified')
  })
})
