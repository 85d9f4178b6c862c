import { QueryClientProvider } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import { SystemBars } from '@/components/layout'
import { FootageProvider } from '@/features/clips'
import { Navigation } from '@/navigation/Navigation'
import type { Services } from '@/services/services'
import { ServicesContext } from '@/services/ServicesContext'
import { createQueryClient } from '@/startup/createQueryClient'
import { StartupLoader } from '@/startup/StartupLoader'
import { usePreferredColorScheme } from '@/startup/usePreferredColorScheme'
import { ThemeProvider } from '@/theme'

export function App({ services }: { services: Services }): ReactElement {
  const [queryClient] = useState(createQueryClient)
  const colorScheme = usePreferredColorScheme()

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider colorScheme={colorScheme}>
                <SystemBars />
                <StartupLoader>
                  <FootageProvider>
                    <Navigation />
                  </FootageProvider>
                </StartupLoader>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  )
}
