import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import { OverlayProvider } from '@/components/ui'
import { useTheme } from '@/theme'

import { navigationRef } from './navigationRef'
import { RootStack } from './RootStack'
import { StorageBannerLayout } from './StorageBannerLayout'
import { useDeepLinks } from './useDeepLinks'

export function Navigation(): ReactElement {
  const { colors, colorScheme } = useTheme()
  const [isReady, setIsReady] = useState(false)
  useDeepLinks(isReady)

  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <OverlayProvider>
        <StorageBannerLayout>
          <RootStack />
        </StorageBannerLayout>
      </OverlayProvider>
    </NavigationContainer>
  )
}
