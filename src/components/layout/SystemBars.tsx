import { NavigationBar } from 'expo-navigation-bar'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement } from 'react'

import { useTheme } from '@/theme'

/**
 * Colours the icons of the status bar and of Android's navigation bar for the nearest theme. The
 * instance that mounted last applies.
 */
export function SystemBars(): ReactElement {
  const { colorScheme } = useTheme()
  const iconStyle = colorScheme === 'dark' ? 'light' : 'dark'

  return (
    <>
      <StatusBar style={iconStyle} />
      <NavigationBar style={iconStyle} />
    </>
  )
}
