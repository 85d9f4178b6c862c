import { NavigationContext, NavigationRouteContext } from '@react-navigation/native'
import { use, useLayoutEffect, type ReactElement } from 'react'
import { Keyboard } from 'react-native'

import { ThemeProvider, useTheme } from '@/theme'

import { Portal } from './OverlayProvider'
import { SheetPanel, type SheetProps } from './SheetPanel'
import { useIsScreenFocused } from './useIsScreenFocused'

/**
 * A bottom sheet, open for as long as it is mounted. It renders in `OverlayProvider`, with the
 * caller's theme, navigation and route but no other context of the screen. Props reach it one
 * render late, so keep a text input's state in a component inside the sheet.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const { colorScheme } = useTheme()
  const navigation = use(NavigationContext)
  const route = use(NavigationRouteContext)
  const isScreenFocused = useIsScreenFocused()

  // Runs before the content mounts, so an input with `autoFocus` in the sheet keeps its focus.
  useLayoutEffect(() => {
    Keyboard.dismiss()
  }, [])

  if (!isScreenFocused) return null
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ThemeProvider colorScheme={colorScheme}>
            <SheetPanel {...props} />
          </ThemeProvider>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  )
}
