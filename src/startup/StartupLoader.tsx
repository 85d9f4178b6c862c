import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect, type ReactNode } from 'react'

import { EmptyState } from '@/components/ui'
import { Screen } from '@/components/layout'
import { fontAssets } from '@/theme'

import { useStoreLoader } from './useStoreLoader'

void SplashScreen.preventAutoHideAsync()

/** Keeps the splash screen up until the fonts and the stored data are loaded. */
export function StartupLoader({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets)
  const { status, retry } = useStoreLoader()
  const isLoading = status === 'loading' || (!areFontsLoaded && fontError === null)

  useEffect(() => {
    if (!isLoading) SplashScreen.hide()
  }, [isLoading])

  if (isLoading) return null
  if (status === 'loaded') return children

  return (
    <Screen>
      {status === 'newerFormat' ? (
        <EmptyState
          icon="download"
          title="Update Hookline"
          message="Your cards were saved by a newer version. Update the app to open them."
        />
      ) : (
        <EmptyState
          icon="hard-drive"
          title="Your cards could not be opened"
          message="Nothing has been changed or deleted. If this keeps happening, restart your phone."
          primaryAction={{ label: 'Try again', onPress: retry }}
        />
      )}
    </Screen>
  )
}
