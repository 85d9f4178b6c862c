import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect, type ReactNode } from 'react'

import { useServices } from '@/services/ServicesContext'
import { fontAssets } from '@/theme'

import { ErrorScreen } from './ErrorScreen'
import { useStoreLoader } from './useStoreLoader'

void SplashScreen.preventAutoHideAsync()

/** Keeps the splash screen up until the fonts and the stored data are loaded. */
export function StartupLoader({ children }: { children: ReactNode }): ReactNode {
  const { reportError } = useServices()
  const [areFontsLoaded, fontError] = useFonts(fontAssets)
  const { status, retry } = useStoreLoader()
  const isLoading = status === 'loading' || (!areFontsLoaded && fontError === null)

  useEffect(() => {
    if (!isLoading) SplashScreen.hide()
  }, [isLoading])

  // Without its fonts the app still works, in the system font.
  useEffect(() => {
    if (fontError) reportError(fontError)
  }, [fontError, reportError])

  if (isLoading) return null
  if (status === 'loaded') return children

  if (status === 'newerFormat') {
    return (
      <ErrorScreen
        icon="download"
        title="Update Hookline"
        message="Your cards were saved by a newer version. Update the app to open them."
      />
    )
  }
  return (
    <ErrorScreen
      icon="hard-drive"
      title="Your cards couldn’t be opened"
      message="Nothing has been changed or deleted. If this keeps happening, restart your phone."
      primaryAction={{ label: 'Retry', onPress: retry }}
    />
  )
}
