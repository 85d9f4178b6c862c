import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import { OverlayProvider } from '@/components/ui'
import { useAccountDeletedToast } from '@/features/auth'
import { UndoToast } from '@/features/undo'
import { useServices } from '@/services/ServicesContext'
import { ErrorBoundary } from '@/startup/ErrorBoundary'
import { useTheme } from '@/theme'

import { navigationRef } from './navigationRef'
import { RootStack } from './RootStack'
import { StorageBannerLayout } from './StorageBannerLayout'
import { useDeepLinks } from './useDeepLinks'
import { useResumeSignIn } from './useResumeSignIn'

export function Navigation(): ReactElement {
  const { colors, colorScheme } = useTheme()
  const { reportError } = useServices()
  const [isReady, setIsReady] = useState(false)
  useAccountDeletedToast()
  useResumeSignIn(isReady)
  // Outside `ErrorBoundary`, so that recovery does not reopen the link that launched the app.
  useDeepLinks(isReady)

  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  }

  return (
    <ErrorBoundary onError={reportError}>
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        onReady={() => setIsReady(true)}
      >
        <OverlayProvider>
          <StorageBannerLayout>
            <RootStack />
          </StorageBannerLayout>
          <UndoToast />
        </OverlayProvider>
      </NavigationContainer>
    </ErrorBoundary>
  )
}
