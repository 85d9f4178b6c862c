import { DEFAULT_PREFERENCES } from '@/domain/preferences'

import { updateTeleprompterPrefs, usePreferencesStore } from './preferencesStore'

describe('updateTeleprompterPrefs', () => {
  it('changes only the given field', () => {
    updateTeleprompterPrefs({ speed: 8 })

    expect(usePreferencesStore.getState()).toEqual({
      ...DEFAULT_PREFERENCES,
      teleprompter: { ...DEFAULT_PREFERENCES.teleprompter, speed: 8 },
    })
  })
})
