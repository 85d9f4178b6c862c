import { useColorScheme } from 'react-native'

import { usePreferencesStore } from '@/store/state/preferencesStore'
import type { ColorScheme } from '@/theme'

export function usePreferredColorScheme(): ColorScheme {
  const systemColorScheme = useColorScheme()
  const appearance = usePreferencesStore((state) => state.appearance)

  if (appearance !== 'system') return appearance
  return systemColorScheme === 'dark' ? 'dark' : 'light'
}
